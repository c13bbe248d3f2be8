import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { isDarkTheme } from '../theme/palettes';
import { usePalette, useThemeName } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_STYLES } from '../theme/tokens';

export function ThemedTextInput({ style, ...inputProps }: Omit<TextInputProps, 'onFocus' | 'onBlur'>): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const borderColor = isFocused ? palette.primary : palette.outline;
  return (
    <TextInput
      keyboardAppearance={isDarkTheme(useThemeName()) ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondaryText}
      selectionColor={palette.primary}
      {...inputProps}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.input, { color: palette.text, backgroundColor: palette.surface, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it shifts the text of a single-line input.
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.action.fontSize,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
