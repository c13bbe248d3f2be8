import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../ui/IconBadge';

/** The placeholder of a chart without a position. */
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
