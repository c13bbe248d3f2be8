import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { useIsCompact } from '../theme/CompactContext';
import { usePalette, useThemeName } from '../theme/ThemeContext';
import { isDarkTheme } from '../theme/palettes';
import { RADII, SPACING, TEXT_STYLES } from '../theme/tokens';
import { Text } from './Text';
import type { NumberInput } from './useNumberInput';

const MAX_FONT_SCALE = 1.6;
/** The width of a tabular digit of Inter Bold, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.65;
/** On a small phone, three fields in a row hold this many digits at the full font size. */
const MAX_COMPACT_DIGIT_COUNT = 3;
/** Longer text scrolls inside the field. */
const MAX_VISIBLE_DIGIT_COUNT = 8;

interface Props {
  readonly input: NumberInput;
  /** Replaces the unit of `input`. */
  readonly unitLabel?: string;
  /** The value that applies while the field is empty. */
  readonly placeholder?: string;
}

/** Render a `FieldError` for the same input below it. */
export function NumberField({ input, unitLabel, placeholder = '–' }: Props): ReactElement {
  const palette = usePalette();
  const keyboardAppearance = isDarkTheme(useThemeName()) ? 'dark' : 'light';
  const validBorderColor = input.isFocused ? palette.primary : palette.outline;
  const borderColor = input.error ? palette.danger : validBorderColor;
  const textInputRef = useRef<TextInput>(null);

  const isCompact = useIsCompact();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A decimal separator is half as wide as a digit.
  const shownText = input.text || placeholder;
  const digitCount = Math.min(shownText.length - (/[.,]/.test(shownText) ? 0.5 : 0), MAX_VISIBLE_DIGIT_COUNT);
  const { fontSize } = TEXT_STYLES[isCompact && digitCount > MAX_COMPACT_DIGIT_COUNT ? 'action' : 'value'];
  const width = Math.max(digitCount, MAX_COMPACT_DIGIT_COUNT) * DIGIT_WIDTH_RATIO * fontSize * fontScale;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => textInputRef.current?.focus()}
      style={[styles.field, isCompact && styles.compactField, { backgroundColor: palette.surface, borderColor }]}
    >
      <Text variant="label" aria-hidden>
        {input.label}
      </Text>
      <View style={styles.valueRow}>
        <TextInput
          ref={textInputRef}
          aria-label={input.label}
          accessibilityHint={input.error ?? unitLabel ?? input.unit}
          value={input.text}
          onChangeText={input.setText}
          onFocus={() => input.setFocused(true)}
          onBlur={() => input.setFocused(false)}
          inputMode="decimal"
          returnKeyType="done"
          keyboardAppearance={keyboardAppearance}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          selectionColor={palette.primary}
          placeholder={placeholder}
          placeholderTextColor={palette.secondaryText}
          style={[styles.input, { color: palette.text, fontSize, width }]}
        />
        <Text variant={isCompact ? 'badge' : 'strong'} isSecondary aria-hidden style={styles.unit}>
          {unitLabel ?? input.unit}
        </Text>
      </View>
    </Pressable>
  );
}

export function FieldError({ input }: Pick<Props, 'input'>): ReactElement | null {
  const palette = usePalette();
  if (!input.error) return null;
  return (
    <Text variant="caption" role="alert" color={palette.danger}>
      {input.error}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    minWidth: '26%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
  },
  compactField: { paddingHorizontal: 7, paddingVertical: SPACING.xs },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  input: {
    ...TEXT_STYLES.value,
    fontVariant: ['tabular-nums'],
    flexGrow: 1,
    minHeight: 32,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
});
