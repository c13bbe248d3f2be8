// Decides which notifications the operating system must hold for a watch, so that its deadlines sound with no
// JavaScript running: after a crash, a kill or a reboot, and on a locked phone that receives no fixes.
import { toDeviceTimeMs } from '../../lib/watch/clock';
import { getNextFixDeadlineMs } from '../../lib/watch/reduceWatch';
import { getAutomaticReturnMs, OVERDUE_TIMEOUT_MS } from '../../lib/watch/rules/away';
import { NO_FIX_TIMEOUT_MS } from '../../lib/watch/rules/blind';
import { listAlarms, listPendingAlarms } from '../../lib/watch/selectors';
import type { Away, WatchState } from '../../lib/watch/types';

/** The id of an armed watch's watchdog, and the prefix of every other watchdog id. */
export const WATCHDOG_ID = 'watchdog';
/** Also the id of the chime that a running app posts, which therefore replaces the scheduled one. */
export const OVERDUE_CHIME_ID = 'overdue';
/** Where a running app announces a deadline itself at the next fix, the scheduled notification is due this much later. */
export const HANDOVER_DELAY_MS = 10_000;

export interface PlannedNotification {
  readonly id: string;
  readonly alarmKind: 'blind' | 'overdue';
  readonly sound: 'repeating' | 'chime';
  readonly delayS: number;
}

export interface WatchdogPlan {
  /** The id of the one watchdog that exists once the plan is executed. */
  readonly watchdogId: string;
  readonly notificationsToSchedule: readonly PlannedNotification[];
  /** Cancel them after scheduling, so that a kill in between never leaves the watch without a watchdog. */
  readonly idsToCancel: readonly string[];
}

/** `keep` schedules only what is missing, `postpone` also restarts a 60 s timeout, and `replace` schedules everything. */
export type WatchdogMode = 'keep' | 'postpone' | 'replace';

interface Deadline {
  readonly alarmKind: PlannedNotification['alarmKind'];
  /** Null for a timeout of 60 s from the latest postponement. */
  readonly timeMs: number | null;
}

export function isWatchdogId(id: string): boolean {
  return id.startsWith(WATCHDOG_ID);
}

export function planWatchdog(
  state: WatchState,
  scheduledIds: readonly string[],
  mode: WatchdogMode = 'keep',
): WatchdogPlan {
  const deadline = state.away ? getAwayDeadline(state, state.away) : getBlindDeadline(state);
  const watchdogId = getWatchdogId(state, deadline);
  const staleIds = scheduledIds.filter((id) => isWatchdogId(id) && id !== watchdogId);
  const isPostponed = mode === 'postpone' && deadline.timeMs === null;
  if (scheduledIds.includes(watchdogId) && mode !== 'replace' && !isPostponed) {
    return { watchdogId, notificationsToSchedule: [], idsToCancel: staleIds };
  }

  const delayS = computeDelayS(state, deadline.timeMs ?? state.nowMs + NO_FIX_TIMEOUT_MS);
  const watchdog: PlannedNotification = { id: watchdogId, alarmKind: deadline.alarmKind, sound: 'repeating', delayS };
  const chime = planOverdueChime(state);
  // The chime is scheduled with a watchdog, and is stale with it unless the app has replaced it by its own.
  const isChimeStale = staleIds.length > 0 && !chime && state.alarms.overdue?.sound !== 'chime';
  return {
    watchdogId,
    notificationsToSchedule: chime ? [watchdog, chime] : [watchdog],
    idsToCancel: isChimeStale ? [...staleIds, OVERDUE_CHIME_ID] : staleIds,
  };
}

function getBlindDeadline(state: WatchState): Deadline {
  const { pause, silencedUntilMs, blind } = state;
  if (pause) return { alarmKind: 'blind', timeMs: getNextFixDeadlineMs(state) };
  if (silencedUntilMs.blind === undefined) return { alarmKind: 'blind', timeMs: null };
  // Without fixes no JavaScript runs, so the watchdog also sounds for any other alarm whose silence ends earlier.
  const silenceEndTimesMs = listAlarms(state).map(({ kind }) => silencedUntilMs[kind] ?? Infinity);
  const areFixesArriving = blind.cause === 'poorAccuracy' || blind.cause === 'jump';
  const timeMs = Math.min(silencedUntilMs.blind, ...silenceEndTimesMs) + (areFixesArriving ? HANDOVER_DELAY_MS : 0);
  return { alarmKind: 'blind', timeMs };
}

/** Missing fixes sound nothing while the phone is ashore, unless it has not left and the watch re-arms by itself. */
function getAwayDeadline(state: WatchState, away: Away): Deadline {
  const isSounding = listPendingAlarms(state).some(({ kind, sound }) => kind === 'overdue' && sound === 'repeating');
  if (isSounding) return { alarmKind: 'overdue', timeMs: null };
  const overdueTimeMs = state.silencedUntilMs.overdue ?? away.returnByMs + OVERDUE_TIMEOUT_MS;
  return overdueTimeMs < getAutomaticReturnMs(away)
    ? { alarmKind: 'overdue', timeMs: overdueTimeMs + HANDOVER_DELAY_MS }
    : { alarmKind: 'blind', timeMs: getNextFixDeadlineMs(state) };
}

function planOverdueChime(state: WatchState): PlannedNotification | null {
  const { away, nowMs } = state;
  if (!away || away.returnByMs <= nowMs || away.returnByMs >= getAutomaticReturnMs(away)) return null;
  const delayS = computeDelayS(state, away.returnByMs + HANDOVER_DELAY_MS);
  return { id: OVERDUE_CHIME_ID, alarmKind: 'overdue', sound: 'chime', delayS };
}

/** The id holds the device times that the schedule depends on, so a new runtime can tell whether it is current. */
function getWatchdogId(state: WatchState, { timeMs }: Deadline): string {
  const timesMs = [timeMs, state.away?.returnByMs ?? null].flatMap((watchTimeMs) =>
    watchTimeMs === null ? [] : [Math.round(toDeviceTimeMs(state, watchTimeMs))],
  );
  return [WATCHDOG_ID, ...timesMs].join('_');
}

function computeDelayS({ nowMs }: WatchState, dueTimeMs: number): number {
  return Math.max(1, Math.ceil((dueTimeMs - nowMs) / 1000));
}
