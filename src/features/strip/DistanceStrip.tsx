import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { WatchHistory } from '../../lib/history/watchHistory';
import { DAY_MS, MINUTE_MS } from '../../lib/time';
import type { DisplayTrack } from '../../lib/track/displayTrack';
import { Text } from '../../ui/Text';
import { describeMoment } from './describeMoment';
import { StripAxis } from './StripAxis';
import { createTimeScale, getTimeAtX, PLOT_HEIGHT } from './stripGeometry';
import { StripPlot } from './StripPlot';
import { useDistanceBins } from './useDistanceBins';

/** A screen reader crosses the strip in this many steps. */
const STEP_COUNT = 24;
/** A pan needs this horizontal movement, so that a vertical one scrolls the parent. */
const PAN_OFFSET_PX = 6;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  readonly track: DisplayTrack;
  readonly history: WatchHistory;
  readonly startTimeMs: number;
  readonly endTimeMs: number;
  /** The alarm radius minus the circle's radius. */
  readonly ringWidthM: number;
  /** Null is the end of the strip. */
  readonly selectedTimeMs: number | null;
  readonly onSelectTime: (timeMs: number | null) => void;
  /** Labels the end "now". */
  readonly isLive?: boolean;
  /** An IANA name. Without it, the phone's time zone applies. */
  readonly timeZone?: string;
  /** Subtracted from each time before it is displayed. */
  readonly clockOffsetMs?: number;
}

/** The boat's distance from the centre against time, with the alarm line and event marks. A drag selects a time. */
export function DistanceStrip({
  track,
  history,
  startTimeMs,
  endTimeMs,
  ringWidthM,
  selectedTimeMs,
  onSelectTime,
  isLive = false,
  timeZone,
  clockOffsetMs = 0,
}: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const [width, setWidth] = useState(0);
  const durationMs = endTimeMs - startTimeMs;
  const bins = useDistanceBins(track, history.changes, durationMs);
  const axis = { startTimeMs, endTimeMs, width };
  const toX = createTimeScale(axis);

  const formatTime = (timeMs: number, format: 'time' | 'day'): string =>
    formatDate(timeMs - clockOffsetMs, format, timeZone);
  const formatTick = (timeMs: number): string => formatTime(timeMs, durationMs > 2 * DAY_MS ? 'day' : 'time');
  const endLabel = isLive ? t('strip.now') : formatTick(endTimeMs);

  function formatSelection(timeMs: number): string {
    const day = durationMs > DAY_MS ? [formatTime(timeMs, 'day')] : [];
    return [...day, formatTime(timeMs, 'time'), describeMoment(translator, track, history, timeMs)].join(' · ');
  }
  const selectionText = selectedTimeMs === null ? null : formatSelection(selectedTimeMs);

  function selectTime(timeMs: number): void {
    onSelectTime(timeMs >= endTimeMs ? null : Math.round(Math.max(startTimeMs, timeMs)));
  }

  function adjustSelection({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const stepMs = Math.max(MINUTE_MS, Math.ceil(durationMs / STEP_COUNT));
    selectTime((selectedTimeMs ?? endTimeMs) + (actionName === 'increment' ? stepMs : -stepMs));
  }

  const selectAtTouch = ({ x }: { x: number }): void => selectTime(getTimeAtX(axis, x));
  const pan = Gesture.Pan()
    .withTestId('strip-pan')
    .runOnJS(true)
    .activeOffsetX([-PAN_OFFSET_PX, PAN_OFFSET_PX])
    .onStart(selectAtTouch)
    .onUpdate(selectAtTouch);
  const tap = Gesture.Tap().runOnJS(true).onStart(selectAtTouch);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('entry.replay')}
        aria-valuetext={selectionText ?? endLabel}
        accessibilityHint={t('strip.hint')}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={adjustSelection}
        // A covered route reports a width of 0, and keeps its plot.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        collapsable={false}
      >
        <View style={styles.plot}>
          {width > 0 && (
            <StripPlot
              {...axis}
              bins={bins}
              history={history}
              ringWidthM={ringWidthM}
              cursorX={selectedTimeMs === null ? null : toX(selectedTimeMs)}
            />
          )}
        </View>
        {selectionText === null ? (
          <StripAxis {...axis} formatTick={formatTick} endLabel={endLabel} />
        ) : (
          <Text variant="credit" isCentred>
            {selectionText}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, pointerEvents: 'none' },
});
