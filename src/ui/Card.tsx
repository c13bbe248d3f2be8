import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.border }, style]}
    />
  );
}

/** Rows with a line between each two. */
export function DividedList({ children }: { readonly children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows under an uppercase label. */
export function Section({ title, children }: { readonly title?: string; readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="label" role="heading">
          {title}
        </Text>
      )}
      <Card style={styles.rows}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.lg },
  rows: { paddingVertical: 0 },
  divider: { height: 1 },
  section: { gap: SPACING.sm },
});
