import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BackHeader } from '../features/layout/BackHeader';
import { ChartLayout } from '../features/layout/ChartLayout';
import { RadiusControl } from '../features/setup/RadiusControl';
import { useCircleChange } from '../features/watch/useCircleChange';
import { useSendCommand } from '../features/watch/useSendCommand';
import { WatchChart } from '../features/watch/WatchChart';
import { useTranslator } from '../i18n/TranslatorContext';
import { computeAlarmRadiusM } from '../lib/watch/boundary';
import type { Circle } from '../lib/watch/types';
import { useWatch } from '../store/hooks';
import { Button, ButtonRow } from '../ui/Button';
import { Text } from '../ui/Text';

export function EditCircleScreen(): ReactElement | null {
  const { t, formatLength } = useTranslator();
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const { requestChange, confirmationSheet } = useCircleChange();
  const watch = useWatch(({ circle, fix, settings }) => ({
    armedCircle: circle,
    accuracyM: fix.accuracyM,
    boatLengthM: settings.boatLengthM,
  }));
  // Only what the user changed is held here, so a reset from the Alarm screen meanwhile is not undone by Apply.
  const [changes, setChanges] = useState<Partial<Circle> | null>(null);
  if (!watch) return null;

  const circle = { ...watch.armedCircle, ...changes };
  const alarmRadiusM = computeAlarmRadiusM(circle.radiusM, watch.boatLengthM, watch.accuracyM);

  function applyCircle(): void {
    sendCommand({ type: 'editCircle', circle });
    navigation.goBack();
  }

  return (
    <ChartLayout
      renderChart={(frame) => (
        <WatchChart
          {...frame}
          overrides={{ circle, alarmRadiusM, armedCircle: changes ? watch.armedCircle : undefined }}
          onMoveCentre={(centre) => setChanges((current) => ({ ...current, centre }))}
        />
      )}
      header={<BackHeader hint={t('setup.dragHint')} onBack={navigation.goBack} />}
      dock={
        <>
          <RadiusControl
            radiusM={circle.radiusM}
            onChange={(radiusM) => setChanges((current) => ({ ...current, radiusM }))}
          />
          <Text variant="caption" isSecondary>
            {`${t('setup.alarmAt', { distance: formatLength(alarmRadiusM) })}\n${t('edit.armedHint')}`}
          </Text>
        </>
      }
      actions={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={navigation.goBack} />
          <Button
            label={t('edit.apply')}
            variant="primary"
            isDisabled={!changes}
            onPress={() => requestChange(circle, applyCircle)}
          />
        </ButtonRow>
      }
    >
      {confirmationSheet}
    </ChartLayout>
  );
}
