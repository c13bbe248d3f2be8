import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { isDarkTheme } from '../theme/palettes';
import { usePalette, useThemeName } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_STYLES } from '../theme/tokens';

export function ThemedTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={isDarkTheme(useThemeName()) ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondaryText}
      selectionColor={palette.primary}
      {...inputProps}
      style={[
        styles.input,
        { color: palette.text, backgroundColor: palette.surface, borderColor: palette.outline },
        style,
      ]}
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
    borderWidth: 1,
  },
});
