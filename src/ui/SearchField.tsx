import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './ThemedTextInput';

interface Props {
  readonly label: string;
  readonly clearLabel: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function SearchField({ label, clearLabel, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color={palette.secondaryText} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" label={clearLabel} isPlain onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 42 },
  clearableInput: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
