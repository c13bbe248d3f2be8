import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ChainPlan } from '../../../lib/setup/chainPlan';
import { usePalette } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';

const HEIGHT = 140;
const HIGH_WATER_Y = 46;
const SEABED_Y = 122;
const ANCHOR_X = 64;
const ANCHOR_SIZE = 22;
const BOAT_WIDTH = 76;
const BOW_Y = HIGH_WATER_Y - 11;
const LABEL_HEIGHT = 20;
/** Hull, keel and sail, with the origin at the waterline below the bow. */
const HULL_PATH = 'M0 -11 L76 -8 L70 5 L48 6 L46 16 L37 16 L33 6 L13 4 Z';
const SAIL_PATH = 'M32 -39 L32 -14 L60 -14 Z M29 -37 L29 -14 L7 -14 Z';

/** A side view of the boat at high water. The two water levels are to scale; the boat and the chain are not. */
export function ChainDiagram({ plan }: { readonly plan: ChainPlan | null }): ReactElement {
  const { t, formatExactLength } = useTranslator();
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const lowWaterRatio = plan ? plan.lowWaterDepthM / plan.highWaterDepthM : 1;
  const lowWaterY = SEABED_Y - (SEABED_Y - HIGH_WATER_Y) * lowWaterRatio;
  const hasTide = lowWaterRatio < 1;
  const bowX = width - BOAT_WIDTH - SPACING.lg;
  const chainPath = `M${ANCHOR_X + ANCHOR_SIZE} ${SEABED_Y - 3} Q${bowX - 36} ${SEABED_Y - 3} ${bowX} ${BOW_Y}`;
  // The low-water label stays below the high-water line and above the anchor.
  const lowLabelY = Math.min(
    Math.max(lowWaterY - LABEL_HEIGHT, HIGH_WATER_Y + 2),
    SEABED_Y - ANCHOR_SIZE - LABEL_HEIGHT,
  );

  return (
    <Card style={styles.card} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Rect y={HIGH_WATER_Y} width={width} height={HEIGHT} fill={palette.primary} opacity={0.08} />
        <Rect y={lowWaterY} width={width} height={HEIGHT} fill={palette.primary} opacity={0.12} />
        <Line x2={width} y1={HIGH_WATER_Y} y2={HIGH_WATER_Y} stroke={palette.primary} opacity={0.5} />
        <Rect y={SEABED_Y} width={width} height={HEIGHT} fill={palette.land} />
        <Line x2={width} y1={SEABED_Y} y2={SEABED_Y} stroke={palette.coastline} />
        <Path d={chainPath} fill="none" stroke={palette.primary} strokeWidth={2.5} strokeDasharray="4 3" />
        <G transform={`translate(${bowX} ${HIGH_WATER_Y})`}>
          <Path d={SAIL_PATH} fill={palette.secondaryText} />
          <Path d={HULL_PATH} fill={palette.text} />
        </G>
      </Svg>
      <View style={styles.anchor}>
        <Icon name="anchor" size={ANCHOR_SIZE} color={palette.primary} />
      </View>
      {plan && (
        <LevelLabel
          top={HIGH_WATER_Y - LABEL_HEIGHT}
          text={t(hasTide ? 'chain.highWater' : 'chain.water', { depth: formatExactLength(plan.highWaterDepthM) })}
        />
      )}
      {plan && hasTide && (
        <LevelLabel top={lowLabelY} text={t('chain.lowWater', { depth: formatExactLength(plan.lowWaterDepthM) })} />
      )}
    </Card>
  );
}

function LevelLabel({ top, text }: { readonly top: number; readonly text: string }): ReactElement {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.2} style={[styles.label, { top }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { height: HEIGHT, padding: 0, overflow: 'hidden' },
  anchor: { position: 'absolute', left: ANCHOR_X, top: SEABED_Y - ANCHOR_SIZE + 4 },
  label: { position: 'absolute', left: SPACING.md },
});
