import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../ui/IconBadge';

/** Stands in the middle of a chart that has no boat to show yet. */
export function NoPositionBadge(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <IconBadge name="crosshairs-question" />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
