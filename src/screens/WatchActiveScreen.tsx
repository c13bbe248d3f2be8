import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ChartLayout } from '../features/layout/ChartLayout';
import { ReadinessSheet } from '../features/readiness/ReadinessSheet';
import { AlarmMargin } from '../features/watch/AlarmMargin';
import { EstimateLine } from '../features/watch/EstimateLine';
import { FinishWeighingSheet } from '../features/watch/FinishWeighingSheet';
import { StopSheet } from '../features/watch/StopSheet';
import { UndoBanner } from '../features/watch/UndoBanner';
import { useCircleChange } from '../features/watch/useCircleChange';
import { useSendCommand } from '../features/watch/useSendCommand';
import { WatchChart } from '../features/watch/WatchChart';
import { WatchInstruments } from '../features/watch/WatchInstruments';
import { WatchMenuSheet } from '../features/watch/WatchMenuSheet';
import { WatchNotice } from '../features/watch/WatchNotice';
import { WatchStatusPill } from '../features/watch/WatchStatusPill';
import { WeighAnchorDock } from '../features/watch/WeighAnchorDock';
import { useTranslator } from '../i18n/TranslatorContext';
import { useWatch } from '../store/hooks';
import { Button, ButtonRow } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function WatchActiveScreen(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const { requestChange, confirmationSheet } = useCircleChange();
  const pauseReason = useWatch((watch) => watch.pause?.reason);
  const previousCircle = useWatch((watch) => watch.previousCircle);
  const [openSheet, setOpenSheet] = useState<'menu' | 'readiness' | 'stop' | 'finish' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isWeighing = pauseReason === 'weighAnchor';

  function undoChange(): void {
    if (previousCircle) requestChange(previousCircle, () => sendCommand({ type: 'undoCircleChange' }));
  }

  return (
    <ChartLayout
      renderChart={(frame) => <WatchChart {...frame} />}
      header={
        <>
          <WatchStatusPill />
          <UndoBanner onUndo={undoChange} />
        </>
      }
      menuButton={<IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />}
      dock={
        <>
          <WatchNotice />
          {isWeighing ? (
            <WeighAnchorDock />
          ) : (
            <>
              <AlarmMargin onOpenReadiness={() => setOpenSheet('readiness')} />
              <WatchInstruments />
              <EstimateLine />
            </>
          )}
        </>
      }
      actions={
        isWeighing ? (
          <ButtonRow>
            <Button label={t('stop.keep')} onPress={() => sendCommand({ type: 'resume' })} />
            <Button label={t('weigh.finish')} variant="primary" onPress={() => setOpenSheet('finish')} />
          </ButtonRow>
        ) : (
          <ButtonRow>
            {pauseReason ? (
              <Button
                label={t('watch.resume')}
                icon="play"
                variant="primary"
                onPress={() => sendCommand({ type: 'resume' })}
              />
            ) : (
              <Button
                label={t('watch.pause')}
                icon="pause"
                onPress={() => sendCommand({ type: 'pause', reason: 'pause' })}
              />
            )}
            <Button
              label={t('watch.radius')}
              accessibilityLabel={t('watch.editRadius')}
              icon="radius-outline"
              onPress={() => navigation.navigate('EditCircle')}
            />
            <Button label={t('watch.stop')} icon="stop" variant="danger" onPress={() => setOpenSheet('stop')} />
          </ButtonRow>
        )
      }
    >
      {openSheet === 'menu' && <WatchMenuSheet onUndo={previousCircle ? undoChange : undefined} onClose={closeSheet} />}
      {openSheet === 'readiness' && <ReadinessSheet onClose={closeSheet} />}
      {openSheet === 'stop' && <StopSheet onClose={closeSheet} />}
      {openSheet === 'finish' && <FinishWeighingSheet onClose={closeSheet} />}
      {confirmationSheet}
    </ChartLayout>
  );
}
