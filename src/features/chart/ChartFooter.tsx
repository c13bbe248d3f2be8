import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { usePalette } from '../../theme/ThemeContext';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { computeMetresPerPixel, type Camera } from './camera/mercator';
import { computeScaleBar, type ChartUnits } from './scaleBar';

/** A view puts its own logo and attribution button above this strip. */
export const FOOTER_HEIGHT = 36;
/** Below this zoom the scale differs too much across the view for one bar to describe it. */
const MIN_SCALE_ZOOM = 5;
const MAX_FONT_SCALE = 1.3;

interface Props {
  readonly camera: Camera;
  readonly units: ChartUnits;
  readonly formatScale: (value: number) => string;
  readonly attribution: string | null;
}

export function ChartFooter({ camera, units, formatScale, attribution }: Props): ReactElement {
  const color = usePalette().secondaryText;
  const { value, widthPx } = computeScaleBar(computeMetresPerPixel(camera), units);
  return (
    <View style={styles.footer}>
      {camera.zoom >= MIN_SCALE_ZOOM && (
        <View testID="chart-scale">
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.scaleText, { color }]}>
            {formatScale(value)}
          </Text>
          <View style={[styles.bar, { width: widthPx, borderColor: color }]} />
        </View>
      )}
      {attribution !== null && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.attribution, { color }]}>
          {attribution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  scaleText: { ...TEXT_STYLES.credit, marginLeft: 6, marginBottom: -2 },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0 },
  attribution: { ...TEXT_STYLES.credit, flex: 1, textAlign: 'right' },
});
