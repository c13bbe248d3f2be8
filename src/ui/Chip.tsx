import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  /** `radio` is one choice of several, `checkbox` is switched on and off, and `button` has no selected state. */
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly isSelected?: boolean;
  readonly icon?: IconName;
  readonly accessibilityLabel?: string;
}

/** A small choice. A selected chip is filled and has a tick, so that its state does not depend on colour. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel,
}: Props): ReactElement {
  const palette = usePalette();
  const color = isSelected ? palette.onPrimary : palette.text;
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      actionKey={label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: palette.primary, borderColor: palette.primary }
            : { backgroundColor: palette.surface, borderColor: palette.outline },
        ]}
      >
        {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
        <Text variant="strong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  readonly label: string;
  readonly role?: 'group' | 'radiogroup';
  readonly children: ReactNode;
}

/** Chips that wrap onto further lines. */
export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
