import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, type Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly tone: Tone;
  /** A tag in a list: smaller, and without the dot. */
  readonly isCompact?: boolean;
}

export function StatusPill({ label, tone, isCompact }: Props): ReactElement {
  const { foreground, background } = getToneColors(usePalette(), tone);
  return (
    <View
      style={[
        styles.pill,
        isCompact && styles.compact,
        { backgroundColor: background, borderColor: `${foreground}40` },
      ]}
    >
      {!isCompact && <View style={[styles.dot, { backgroundColor: foreground }]} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: 10, paddingVertical: 2, borderWidth: 0 },
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
