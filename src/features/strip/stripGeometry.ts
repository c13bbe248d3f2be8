// The strip's shapes in points, with the origin at its top left.
import { groups, max } from 'd3-array';

import type { DistanceBin } from '../../lib/history/distanceBins';
import { isMarkedAlarm, listInterruptions, type WatchHistory } from '../../lib/history/watchHistory';
import { clampToRange } from '../../lib/limits';
import { ALARM_POLICIES } from '../../lib/watch/alarmPolicy';
import { CIRCLE_CHANGE_KINDS } from '../../lib/watch/changeKinds';
import type { Tone } from '../../theme/palettes';

export const PLOT_HEIGHT = 50;
/** The label of the alarm line needs this much above it. */
export const LABEL_HEIGHT = 15;
export const MARK_RADIUS = 3.5;
export const BASELINE_Y = PLOT_HEIGHT - MARK_RADIUS - 1;

export interface TimeAxis {
  readonly startTimeMs: number;
  readonly endTimeMs: number;
  readonly width: number;
}

export interface StripData extends TimeAxis {
  readonly bins: readonly DistanceBin[];
  readonly history: WatchHistory;
  readonly ringWidthM: number;
}

export interface StripMark {
  readonly x: number;
  readonly tone: Tone;
}

export interface StripGeometry {
  /** The band between the least and the greatest distance of each bin. */
  readonly distancePath: string;
  readonly alarmPath: string;
  /** The last step of the alarm line. */
  readonly alarmLabel: { readonly x: number; readonly y: number; readonly radiusM: number } | null;
  readonly interruptions: readonly { readonly x: number; readonly width: number }[];
  /** At most one per point of width and tone, the most severe last. */
  readonly marks: readonly StripMark[];
}

function listMarks({ changes, alarms }: WatchHistory, toX: (timeMs: number) => number): StripMark[] {
  const markedAlarms = alarms.filter(isMarkedAlarm);
  const createMarks = (events: readonly { readonly timeMs: number }[], tone: Tone): StripMark[] =>
    [...new Set(events.map(({ timeMs }) => Math.round(toX(timeMs))))].map((x) => ({ x, tone }));
  const circleChanges = changes.filter(({ kind }) => CIRCLE_CHANGE_KINDS.some((circleKind) => circleKind === kind));
  const movementAlarms = markedAlarms.filter(({ kind }) => ALARM_POLICIES[kind].isMovement);
  const otherAlarms = markedAlarms.filter(({ kind }) => !ALARM_POLICIES[kind].isMovement);
  return [
    ...createMarks(circleChanges, 'neutral'),
    ...createMarks(otherAlarms, 'warning'),
    ...createMarks(movementAlarms, 'danger'),
  ];
}

const UNIT_RANGE = { min: 0, max: 1 };

export function createTimeScale({ startTimeMs, endTimeMs, width }: TimeAxis): (timeMs: number) => number {
  const durationMs = Math.max(1, endTimeMs - startTimeMs);
  return (timeMs) =>
    MARK_RADIUS + clampToRange((timeMs - startTimeMs) / durationMs, UNIT_RANGE) * (width - 2 * MARK_RADIUS);
}

/** The inverse of the time scale. */
export function getTimeAtX({ startTimeMs, endTimeMs, width }: TimeAxis, x: number): number {
  return (
    startTimeMs + clampToRange((x - MARK_RADIUS) / (width - 2 * MARK_RADIUS), UNIT_RANGE) * (endTimeMs - startTimeMs)
  );
}

export function computeStripGeometry(data: StripData): StripGeometry {
  const { bins, history, endTimeMs, ringWidthM } = data;
  const steps = history.changes
    .map(({ timeMs, circle }) => ({ timeMs, radiusM: circle.radiusM + ringWidthM }))
    .filter((step, index, allSteps) => step.radiusM !== allSteps[index - 1]?.radiusM);
  const lastStep = steps.at(-1);
  const topM = Math.max(max(steps, (step) => step.radiusM) ?? 1, max(bins, (bin) => bin.maxDistanceM) ?? 1);
  const toX = createTimeScale(data);
  const toY = (distanceM: number): number => BASELINE_Y - (distanceM / topM) * (BASELINE_Y - LABEL_HEIGHT);

  const formatPoint = (timeMs: number, distanceM: number): string =>
    `${toX(timeMs).toFixed(1)},${toY(distanceM).toFixed(1)}`;
  function createBand(segment: readonly DistanceBin[]): string {
    const upperEdge = segment.map((bin) => formatPoint(bin.timeMs, bin.maxDistanceM));
    const lowerEdge = segment.map((bin) => formatPoint(bin.timeMs, bin.minDistanceM)).reverse();
    return `M${[...upperEdge, ...lowerEdge].join('L')}Z`;
  }
  const stepPoints = steps.flatMap(({ timeMs, radiusM }, index) => [
    formatPoint(timeMs, radiusM),
    formatPoint(steps[index + 1]?.timeMs ?? endTimeMs + 1, radiusM),
  ]);

  return {
    distancePath: groups(bins, (bin) => bin.segmentKey)
      .map(([, segment]) => createBand(segment))
      .join(''),
    alarmPath: lastStep ? `M${stepPoints.join('L')}` : '',
    alarmLabel: lastStep ? { x: toX(lastStep.timeMs), y: toY(lastStep.radiusM), radiusM: lastStep.radiusM } : null,
    interruptions: listInterruptions(history.changes).map(({ startMs, endMs }) => ({
      x: toX(startMs),
      width: toX(Math.min(endMs, endTimeMs)) - toX(startMs),
    })),
    marks: listMarks(history, toX),
  };
}
