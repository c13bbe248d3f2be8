import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { addNoBreakSpaces, formatPosition } from '../../lib/geo/formatPosition';
import type { LatLon } from '../../lib/geo/geodesy';
import { useServices } from '../../store/ServicesContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { useRunAction } from '../../ui/useRunAction';

interface Props {
  readonly position: LatLon;
  /** Replaces "Position". */
  readonly label?: string;
  readonly color?: string;
}

/** The position in degrees and decimal minutes. A tap copies it. */
export function PositionButton({ position, label, color }: Props): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const { system } = useServices().devices;
  const showToast = useToast();
  const runAction = useRunAction();
  const positionText = formatPosition(position);
  const labelText = label ?? t('position.label');

  async function copyPosition(): Promise<void> {
    await system.copyText(positionText);
    showToast(t('position.copied'));
  }

  return (
    <Touchable
      aria-label={`${labelText} ${positionText}`}
      accessibilityHint={t('position.copyHint')}
      onPress={() => runAction(copyPosition())}
      style={styles.button}
    >
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {labelText}
        </Text>
        <Text variant="heading" color={color} style={styles.digits}>
          {addNoBreakSpaces(positionText)}
        </Text>
      </View>
      <Icon name="content-copy" size={18} color={color ?? palette.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1, gap: 2 },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -0.3 },
});
