import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { computeMetresPerPixel, type Camera } from './camera/mercator';
import { computeScaleBar } from './scaleBar';

/** A view puts its own logo and attribution button above this strip. */
export const FOOTER_HEIGHT = 36;
/** The height up to the top of that button, which no other control may cover. */
export const CREDITS_HEIGHT = FOOTER_HEIGHT + 28;
/** Below this zoom the scale differs too much across the view for one bar to describe it. */
const MIN_SCALE_ZOOM = 5;
const ATTRIBUTION = '© OpenSeaMap, OpenStreetMap';
const MAX_FONT_SCALE = 1.3;

interface Props {
  readonly camera: Camera;
  readonly hasAttribution: boolean;
  readonly isOverImagery: boolean;
}

export function ChartFooter({ camera, hasAttribution, isOverImagery }: Props): ReactElement {
  const { t, formatNumber, lengthUnit, units } = useTranslator();
  const palette = usePalette();
  const color = isOverImagery ? palette.text : palette.secondaryText;
  const backing = isOverImagery && [styles.backing, { backgroundColor: `${palette.water}b3` }];
  const { value, widthPx, isNautical } = computeScaleBar(computeMetresPerPixel(camera), units);
  return (
    <View style={styles.footer}>
      {camera.zoom >= MIN_SCALE_ZOOM && (
        <View testID="chart-scale" style={backing}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.scaleText, { color }]}>
            {`${formatNumber(value)} ${isNautical ? t('chart.nauticalMiles') : lengthUnit}`}
          </Text>
          <View style={[styles.bar, { width: widthPx, borderColor: color }]} />
        </View>
      )}
      {hasAttribution && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.attribution, { color }, backing]}>
          {ATTRIBUTION}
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
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  scaleText: { ...TEXT_STYLES.credit, marginLeft: 6, marginBottom: -2 },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0 },
  attribution: { ...TEXT_STYLES.credit, flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
  backing: { borderRadius: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: 2 },
});
