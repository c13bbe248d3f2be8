import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../theme/CompactContext';
import { RADII, SPACING, type TextVariant } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface FigureProps {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly color?: string;
  readonly variant?: Extract<TextVariant, 'hero' | 'display' | 'value'>;
}

/** An uppercase label over a heavy number. A screen reader reads it as one phrase. */
export function Figure({ label, value, unit = '', color, variant = 'value' }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label} ${value} ${unit}`.trim()} style={styles.figure}>
      <Text variant="label">{label}</Text>
      <Text variant={variant} color={color}>
        {value}
        {unit !== '' && <Text variant={variant === 'value' ? 'strong' : 'value'} isSecondary>{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}

export function StatTile(props: Omit<FigureProps, 'variant'>): ReactElement {
  return (
    <Card style={[styles.tile, useIsCompact() && styles.compactTile]}>
      <Figure {...props} />
    </Card>
  );
}

export function StatRow({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    minWidth: '26%',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: RADII.control,
  },
  compactTile: { paddingHorizontal: 7, paddingVertical: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
