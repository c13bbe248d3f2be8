import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/ThemeContext';
import type { Size } from './camera/mercator';
import { ChartContent } from './ChartContent';
import { ChartErrorBoundary } from './ChartErrorBoundary';
import type { ChartProps } from './chartProps';

export type { ChartProps };

/** Fills its parent. */
export function Chart(props: ChartProps): ReactElement {
  const { topInset = 0, cornerInset, style } = props;
  const { t } = useTranslator();
  const [size, setSize] = useState<Size | null>(null);
  const viewport = useMemo(() => size && { ...size, topInset, cornerInset }, [size, topInset, cornerInset]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden or collapsed chart has no area, and keeps its camera.
    const { width, height } = layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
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
