import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/tokens';
import { useIsCovered } from './ModalLayer';
import { useTapGuard } from './useTapGuard';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  readonly onPress: () => void;
  /** Names what a tap does. After it changes, the control ignores taps briefly, as it does after it appears. */
  readonly actionKey?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, thumb-sized, visibly pressed or disabled, and safe from double taps. */
export function Touchable({ onPress, actionKey, style, ...pressableProps }: Props): ReactElement {
  const isCovered = useIsCovered();
  const { recordTouch, acceptTap } = useTapGuard(actionKey, Boolean(pressableProps.disabled));
  return (
    <Pressable
      role="button"
      aria-hidden={isCovered}
      {...pressableProps}
      onPressIn={recordTouch}
      onPress={() => {
        if (acceptTap()) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
