import { timeTicks } from 'd3-time';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MINUTE_MS } from '../../lib/time';
import { Text } from '../../ui/Text';
import { createTimeScale, type TimeAxis } from './stripGeometry';

/** Holds "Wed 24 Sep" and "06:25 PM" at the default text size. */
const LABEL_WIDTH = 68;
const CANDIDATE_TICK_COUNT = 10;

interface Props extends TimeAxis {
  readonly formatTick: (timeMs: number) => string;
  readonly endLabel: string;
}

export function StripAxis({ formatTick, endLabel, ...axis }: Props): ReactElement {
  const { startTimeMs, endTimeMs, width } = axis;
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  const toX = createTimeScale(axis);
  const ticks: { x: number; label: string }[] = [];
  for (const date of timeTicks(new Date(startTimeMs), new Date(endTimeMs), CANDIDATE_TICK_COUNT)) {
    const x = toX(date.getTime());
    const previous = ticks.at(-1) ?? { x: labelWidth / 3, label: formatTick(startTimeMs) };
    const hasSpace = x - previous.x >= labelWidth && width - x >= 1.3 * labelWidth;
    if (!hasSpace || date.getTime() % MINUTE_MS !== 0) continue;
    const label = formatTick(date.getTime());
    if (label !== previous.label) ticks.push({ x, label });
  }

  return (
    <View style={styles.axis}>
      <Text variant="credit" isSecondary>
        {formatTick(startTimeMs)}
      </Text>
      {ticks.map(({ x, label }) => (
        <Text
          key={x}
          variant="credit"
          isSecondary
          isCentred
          numberOfLines={1}
          style={[styles.tick, { left: x - labelWidth / 2, width: labelWidth }]}
        >
          {label}
        </Text>
      ))}
      <Text variant="credit" isSecondary>
        {endLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute' },
});
