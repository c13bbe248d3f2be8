import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Links at both ends of a line. The negative margin offsets the empty part of their touch targets. */
export function LinkRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>{Children.map(children, (link) => link && <View style={styles.link}>{link}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md, marginVertical: -SPACING.sm },
  link: { flexShrink: 1 },
});
