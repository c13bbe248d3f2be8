import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Chart } from '../chart/Chart';
import type { ChartScene } from '../chart/chartScene';

/** The button, its margin and the radius of a marker beside it. */
const BUTTON_INSET_PX = MIN_TARGET_SIZE + SPACING.sm + SPACING.md;
const BUTTON_INSET = { width: BUTTON_INSET_PX, height: BUTTON_INSET_PX };

interface Props {
  readonly scene: ChartScene;
  readonly aspectRatio: number;
  readonly enlargeLabel: string;
  readonly onEnlarge: () => void;
}

/** A chart inside a scroll view, to which it leaves all touches. */
export function ChartCard({ scene, aspectRatio, enlargeLabel, onEnlarge }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.card, { aspectRatio, borderColor: palette.border }]}>
      <Chart scene={scene} isInteractive={false} cornerInset={BUTTON_INSET} />
      <View style={styles.button}>
        <IconButton icon="arrow-expand" label={enlargeLabel} onPress={onEnlarge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  button: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
