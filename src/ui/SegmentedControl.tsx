import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Palette, ThemeName } from '../theme/palettes';
import { usePalette, useThemeName } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
}

interface Props<Value> {
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

interface SegmentColors {
  readonly track: ViewStyle;
  readonly selected: ViewStyle;
  readonly selectedText: string;
}

/** A raised segment reads as selected only if it is lighter than the track, which holds in the light theme alone. */
function getColors(palette: Palette, themeName: ThemeName): SegmentColors {
  if (themeName === 'light') {
    return {
      track: { backgroundColor: `${palette.outline}33` },
      selected: { backgroundColor: palette.surface, borderColor: palette.outline },
      selectedText: palette.text,
    };
  }
  return {
    track: { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 },
    selected: { backgroundColor: palette.primary, borderColor: palette.primary },
    selectedText: palette.onPrimary,
  };
}

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const { track, selected, selectedText } = getColors(palette, useThemeName());
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, track]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && selected]}
          >
            <Text variant="strong" color={isSelected ? selectedText : palette.text} isCentred>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADII.control },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
