import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

export const PANEL_COLORS = {
  background: '#22272e',
  chip: '#373e47',
  selected: '#f0b429',
  text: '#e6edf3',
  secondaryText: '#adbac7',
};

interface Props {
  readonly label: string;
  readonly role?: 'button' | 'radio' | 'checkbox' | 'switch';
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function Chip({ label, role = 'button', isSelected, onPress }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && styles.pressed]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.chip,
  },
  selected: { backgroundColor: PANEL_COLORS.selected },
  pressed: { opacity: 0.7 },
  label: { color: PANEL_COLORS.text, fontSize: 13, fontWeight: '600' },
  selectedLabel: { color: PANEL_COLORS.background },
});
