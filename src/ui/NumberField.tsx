import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { usePalette, useThemeName } from '../theme/ThemeContext';
import { isDarkTheme } from '../theme/palettes';
import { RADII, SPACING, TEXT_STYLES } from '../theme/tokens';
import { Text } from './Text';
import type { NumberInput } from './useNumberInput';

interface Props {
  readonly input: NumberInput;
  /** Replaces the unit of `input`. */
  readonly unitLabel?: string;
}

/** Render a `FieldError` for the same input below it. */
export function NumberField({ input, unitLabel }: Props): ReactElement {
  const palette = usePalette();
  const keyboardAppearance = isDarkTheme(useThemeName()) ? 'dark' : 'light';
  const validBorderColor = input.isFocused ? palette.primary : palette.outline;
  const borderColor = input.error ? palette.danger : validBorderColor;
  const textInputRef = useRef<TextInput>(null);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => textInputRef.current?.focus()}
      style={[styles.field, { backgroundColor: palette.surface, borderColor }]}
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
          maxFontSizeMultiplier={1.6}
          selectionColor={palette.primary}
          placeholder="–"
          placeholderTextColor={palette.secondaryText}
          style={[styles.input, { color: palette.text }]}
        />
        <Text variant="strong" isSecondary aria-hidden style={styles.unit}>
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
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  input: {
    ...TEXT_STYLES.value,
    fontVariant: ['tabular-nums'],
    flexGrow: 1,
    width: 44,
    minHeight: 32,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
});
