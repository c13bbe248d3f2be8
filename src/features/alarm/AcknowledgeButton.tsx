import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Alarm } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { useIsCompact } from '../../theme/CompactContext';
import { RADII, SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useSendCommand } from '../watch/useSendCommand';
import { describeAcknowledgement } from './describeAcknowledgement';
import type { AlarmColors } from './useAlarmColors';

interface Props {
  /** The alarms that the screen names. No other is acknowledged. */
  readonly alarms: readonly Alarm[];
  readonly colors: AlarmColors;
}

/** The largest target in the app, in the inverse of the Alarm screen's colours. */
export function AcknowledgeButton({ alarms, colors }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const isCompact = useIsCompact();
  const sendCommand = useSendCommand();
  const hint = useWatch((watch) => describeAcknowledgement(watch, translator)) ?? undefined;
  const kinds = alarms.map(({ kind }) => kind);
  return (
    <Touchable
      aria-label={t('alarm.acknowledge')}
      accessibilityHint={hint}
      actionKey={alarms.map(({ id, sound }) => `${id} ${sound}`).join()}
      onPress={() => sendCommand({ type: 'acknowledge', kinds })}
      style={[styles.button, { backgroundColor: colors.foreground, minHeight: isCompact ? 80 : 100 }]}
    >
      <Text variant="headline" color={colors.background} isCentred>
        {t('alarm.acknowledge')}
      </Text>
      <Text variant="strong" color={colors.background} isCentred>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.sheet,
  },
});
