import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Range } from '../lib/limits';
import { usePalette } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { useIsTouchBlocked } from './useTapGuard';

interface Props {
  readonly label: string;
  readonly value: number;
  /** `value` as a screen reader says it. */
  readonly valueText: string;
  readonly range: Range;
  readonly step: number;
  readonly onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, range, step, onChange }: Props): ReactElement {
  const palette = usePalette();
  const isTouchBlocked = useIsTouchBlocked();
  return (
    <NativeSlider
      // A native component that is no `View` ignores the `aria-*` spellings.
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={`${palette.outline}66`}
      thumbTintColor={palette.primary}
      thumbSize={26}
      // The library applies `style` to a `View` around the native control.
      style={[styles.slider, isTouchBlocked && styles.blocked]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, flexGrow: 1 },
  blocked: { pointerEvents: 'none' },
});
