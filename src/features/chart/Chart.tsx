import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { LatLon } from '../../lib/geo/geodesy';
import { usePalette } from '../../theme/ThemeContext';
import type { Size } from './camera/mercator';
import { ChartContent } from './ChartContent';
import { ChartErrorBoundary } from './ChartErrorBoundary';
import type { ChartScene } from './chartScene';

export interface ChartProps {
  readonly scene: ChartScene;
  /** Lets the user drag the anchor marker, or move it with a tap. */
  readonly onMoveCentre?: (position: LatLon) => void;
  readonly onPressAnchorage?: (id: string) => void;
  /** Each change fits the camera to the scene again, also after a pan or zoom. */
  readonly fitRequestCount?: number;
  /** False passes all touches to the parent, such as a scroll view. */
  readonly isInteractive?: boolean;
  /** Height of the strip at the top that controls cover. */
  readonly topInset?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** Fills its parent. */
export function Chart(props: ChartProps): ReactElement {
  const { topInset = 0, style } = props;
  const { t } = useTranslator();
  const [size, setSize] = useState<Size | null>(null);
  const viewport = useMemo(() => size && { ...size, topInset }, [size, topInset]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden or collapsed chart has no area, and keeps its camera.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View testID="chart" onLayout={onLayout} style={[styles.chart, { backgroundColor: usePalette().water }, style]}>
      {/* A sibling, because a labelled parent would hide the map's attribution button from screen readers. */}
      <View accessible role="img" aria-label={t('chart.description')} style={StyleSheet.absoluteFill} />
      <ChartErrorBoundary>{viewport && <ChartContent {...props} viewport={viewport} />}</ChartErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
});
