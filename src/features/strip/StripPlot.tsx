import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getToneColors } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { Text } from '../../ui/Text';
import {
  BASELINE_Y,
  computeStripGeometry,
  LABEL_HEIGHT,
  MARK_RADIUS,
  PLOT_HEIGHT,
  type StripData,
} from './stripGeometry';

/** Keeps the label clear of the right end, where a drag crosses the alarm line. */
const ALARM_LABEL_END_INSET = 96;

interface Props extends StripData {
  /** Null draws no cursor. */
  readonly cursorX: number | null;
}

export function StripPlot({ bins, history, startTimeMs, endTimeMs, ringWidthM, width, cursorX }: Props): ReactElement {
  const { formatLength } = useTranslator();
  const palette = usePalette();
  const { distancePath, alarmPath, alarmLabel, interruptions, marks } = useMemo(
    () => computeStripGeometry({ bins, history, startTimeMs, endTimeMs, ringWidthM, width }),
    [bins, history, startTimeMs, endTimeMs, ringWidthM, width],
  );

  return (
    <View>
      <Svg width={width} height={PLOT_HEIGHT}>
        {interruptions.map((band, index) => (
          <Rect
            key={index}
            {...band}
            y={LABEL_HEIGHT}
            height={BASELINE_Y - LABEL_HEIGHT}
            fill={palette.outline}
            fillOpacity={0.25}
          />
        ))}
        <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={palette.border} />
        <Path d={alarmPath} fill="none" stroke={palette.danger} strokeDasharray="4 3" />
        <Path
          testID="strip-distance"
          d={distancePath}
          fill={palette.track}
          fillOpacity={0.35}
          stroke={palette.track}
          strokeWidth={1.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marks.map(({ x, tone }) => (
          <Circle
            key={`${tone} ${x}`}
            testID={`strip-${tone}-mark`}
            cx={x}
            cy={BASELINE_Y}
            r={MARK_RADIUS}
            fill={getToneColors(palette, tone).foreground}
          />
        ))}
        {cursorX !== null && (
          <Line x1={cursorX} x2={cursorX} y2={PLOT_HEIGHT} stroke={palette.primary} strokeWidth={2} />
        )}
      </Svg>
      {alarmLabel && (
        <Text
          variant="credit"
          color={palette.danger}
          maxFontSizeMultiplier={1.2}
          style={[
            styles.alarmLabel,
            { left: Math.min(alarmLabel.x, width - ALARM_LABEL_END_INSET), bottom: PLOT_HEIGHT - alarmLabel.y + 1 },
          ]}
        >
          {formatLength(alarmLabel.radiusM)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alarmLabel: { position: 'absolute' },
});
