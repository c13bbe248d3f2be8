import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { AlarmKind } from '../../lib/watch/types';
import { useIsCompact } from '../../theme/CompactContext';
import { RADII, SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useSendCommand } from '../watch/useSendCommand';
import type { AlarmColors } from './useAlarmColors';

interface Props {
  readonly kinds: readonly AlarmKind[];
  readonly hint: string;
  readonly colors: AlarmColors;
}

/** The largest target in the app, in the inverse of the Alarm screen's colours. */
export function AcknowledgeButton({ kinds, hint, colors }: Props): ReactElement {
  const { t } = useTranslator();
  const isCompact = useIsCompact();
  const sendCommand = useSendCommand();
  return (
    <Touchable
      aria-label={t('alarm.acknowledge')}
      accessibilityHint={hint}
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
