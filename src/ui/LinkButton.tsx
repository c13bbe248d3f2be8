import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly color?: string;
  readonly isCompact?: boolean;
  readonly accessibilityLabel?: string;
  /** Positions a label that is narrower than the touch target. */
  readonly alignment?: 'flex-start' | 'center' | 'flex-end';
}

export function LinkButton({
  label,
  onPress,
  icon,
  color,
  isCompact,
  accessibilityLabel,
  alignment = 'center',
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      actionKey={label}
      onPress={onPress}
      style={[styles.link, { justifyContent: alignment }]}
    >
      {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={color ?? palette.primary} />}
      <Text variant={isCompact ? 'badge' : 'strong'} color={color ?? palette.primary}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
