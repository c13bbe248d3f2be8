import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsCompact } from '../theme/CompactContext';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type Variant = 'primary' | 'secondary' | 'danger' | 'destructive';

interface ButtonColors {
  readonly background: string;
  readonly border: string;
  readonly text: string;
}

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  /** `danger` has red text and `destructive` a red fill. Colours are for a coloured background. */
  readonly variant?: Variant | ButtonColors;
  readonly icon?: IconName;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
}

function getColors(palette: Palette, variant: Variant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { background: palette.primary, border: palette.primary, text: palette.onPrimary };
    case 'secondary':
      return { background: palette.surface, border: palette.border, text: palette.text };
    case 'danger':
      return { background: palette.surface, border: palette.border, text: palette.danger };
    case 'destructive':
      return { background: palette.danger, border: palette.danger, text: palette.onPrimary };
  }
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel,
  isDisabled,
  isBusy,
}: Props): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const colors = typeof variant === 'string' ? getColors(palette, variant) : variant;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      actionKey={label}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        icon && !isCompact && <Icon name={icon} size={20} color={colors.text} />
      )}
      <Text variant="action" color={colors.text} isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

/** Two buttons share a line equally; three share it by the length of their labels. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children);
  const isStacked = useIsLargeText();
  const cellStyle = buttons.length > 2 ? styles.fittedCell : styles.equalCell;
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {buttons.map((button, index) => (
        <View key={index} style={!isStacked && cellStyle}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 6, paddingVertical: SPACING.xs },
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1, flexShrink: 1 },
});
