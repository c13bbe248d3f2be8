import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  /** Without the square background, for headers. */
  readonly isPlain?: boolean;
  readonly isDisabled?: boolean;
  readonly color?: string;
}

export function IconButton({ icon, label, onPress, isPlain, isDisabled, color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      actionKey={icon}
      onPress={onPress}
      style={[
        styles.button,
        !isPlain && { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 },
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
