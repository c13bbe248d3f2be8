import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** One link at each end of a line. The negative margin offsets the empty part of their touch targets. */
export function LinkRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (link, index) => link && <View style={index === 0 ? styles.firstLink : styles.lastLink}>{link}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md, marginVertical: -SPACING.sm },
  firstLink: { flexShrink: 1 },
  lastLink: { maxWidth: '60%' },
});
