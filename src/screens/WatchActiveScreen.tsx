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
import { WatchActions } from '../features/watch/WatchActions';
import { WatchChart } from '../features/watch/WatchChart';
import { WatchInstruments } from '../features/watch/WatchInstruments';
import { WatchMenuSheet } from '../features/watch/WatchMenuSheet';
import { WatchNotice } from '../features/watch/WatchNotice';
import { WatchStatusPill } from '../features/watch/WatchStatusPill';
import { WeighAnchorDock } from '../features/watch/WeighAnchorDock';
import { useTranslator } from '../i18n/TranslatorContext';
import { useWatch } from '../store/hooks';
import { IconButton } from '../ui/IconButton';

export function WatchActiveScreen(): ReactElement {
  const { t } = useTranslator();
  const sendCommand = useSendCommand();
  const { requestChange, confirmationSheet } = useCircleChange();
  const isWeighing = useWatch((watch) => watch.pause?.reason === 'weighAnchor');
  const previousCircle = useWatch((watch) => watch.anchoring.undo?.circle);
  const [openSheet, setOpenSheet] = useState<'menu' | 'readiness' | 'stop' | 'finish' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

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
      actions={<WatchActions onStop={() => setOpenSheet('stop')} onFinishWeighing={() => setOpenSheet('finish')} />}
    >
      {openSheet === 'menu' && <WatchMenuSheet onUndo={previousCircle ? undoChange : undefined} onClose={closeSheet} />}
      {openSheet === 'readiness' && <ReadinessSheet onClose={closeSheet} />}
      {openSheet === 'stop' && <StopSheet onClose={closeSheet} />}
      {openSheet === 'finish' && <FinishWeighingSheet onClose={closeSheet} />}
      {confirmationSheet}
    </ChartLayout>
  );
}
