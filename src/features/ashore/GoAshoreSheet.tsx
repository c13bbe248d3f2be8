import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWatchTime } from '../../i18n/describeTime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MINUTE_MS } from '../../lib/time';
import { DEFAULT_AWAY_MS, MAX_AWAY_MS } from '../../lib/watch/rules/away';
import { useWatch } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { Button, ButtonRow } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Figure } from '../../ui/StatTile';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useSendCommand } from '../watch/useSendCommand';

const DURATION_STEP_MS = 30 * MINUTE_MS;

export function GoAshoreSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t, formatDuration } = translator;
  const sendCommand = useSendCommand();
  const [durationMs, setDurationMs] = useState(DEFAULT_AWAY_MS);
  const returnTime = useWatch((watch) => formatWatchTime(watch, watch.nowMs + durationMs, translator));

  function goAshore(): void {
    onClose();
    sendCommand({ type: 'goAshore', durationMs });
  }

  return (
    <Sheet
      title={t('away.title')}
      body={t('away.body')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button label={t('away.confirm')} variant="primary" onPress={goAshore} />
        </ButtonRow>
      }
    >
      <View style={styles.row}>
        <View style={styles.reading} aria-live="polite">
          <Figure variant="display" label={t('away.backBy')} value={returnTime ?? ''} />
          <Text variant="caption" isSecondary>
            {t('away.inDuration', { duration: formatDuration(durationMs) })}
          </Text>
        </View>
        <Stepper
          label={t('away.duration')}
          value={durationMs}
          range={{ min: DURATION_STEP_MS, max: MAX_AWAY_MS }}
          step={DURATION_STEP_MS}
          onChange={setDurationMs}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  reading: { flexShrink: 1 },
});
