import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/ThemeContext';
import { RADII } from '../theme/tokens';

export function ProgressBar({ label, valuePct }: { readonly label: string; readonly valuePct: number }): ReactElement {
  const { outline, primary } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={valuePct}
      style={[styles.track, { backgroundColor: `${outline}40` }]}
    >
      <View style={[styles.track, { width: `${valuePct}%`, backgroundColor: primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill },
});
