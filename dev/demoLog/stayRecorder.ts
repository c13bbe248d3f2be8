import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../src/lib/time';
import type { Fix } from '../../src/lib/watch/fix';
import type {
  Alarm,
  AlarmKind,
  WatchChange,
  WatchChangeKind,
  WatchRecord,
  WatchSetup,
} from '../../src/lib/watch/types';

export const BOAT_LENGTH_M = 10;

/** Collects the records of an invented stay, beginning with its start. */
export interface StayRecorder {
  readonly records: WatchRecord[];
  /** The fixes after the start. */
  readonly fixes: readonly Fix[];
  getLatestChange(): WatchChange;
  getFixAt(minute: number): Fix;
  removeFixes(fromMinute: number, untilMinute: number): void;
  addChange(kind: WatchChangeKind, timeMs: number, values?: Partial<WatchChange>): WatchChange;
  /** A repeating alarm that is acknowledged after a minute. */
  addAlarm(kind: AlarmKind, fix: Fix, details?: Pick<Alarm, 'cause' | 'zone'>): void;
}

/** `removeFixes` changes `fixes` in place. */
export function createStayRecorder(watchId: string, setup: WatchSetup, startFix: Fix, fixes: Fix[]): StayRecorder {
  const { circle, centreSource, chainM, zones } = setup;
  const values = { circle, centreSource, chainM, zones, boatLengthM: BOAT_LENGTH_M };
  let latestChange: WatchChange = { kind: 'started', timeMs: startFix.timeMs, ...values };
  const records: WatchRecord[] = [{ type: 'change', ...latestChange }];
  const findFixIndex = (minute: number): number =>
    fixes.findIndex(({ timeMs }) => timeMs >= startFix.timeMs + minute * MINUTE_MS);

  return {
    records,
    fixes,
    getLatestChange: () => latestChange,
    getFixAt: (minute) => fixes[findFixIndex(minute)] ?? startFix,
    removeFixes(fromMinute, untilMinute) {
      fixes.splice(findFixIndex(fromMinute), findFixIndex(untilMinute) - findFixIndex(fromMinute));
    },
    addChange(kind, timeMs, changedValues = {}) {
      latestChange = { ...latestChange, zones: null, ...changedValues, kind, timeMs };
      records.push({ type: 'change', ...latestChange });
      return latestChange;
    },
    addAlarm(kind, { lat, lon, timeMs }, details = {}) {
      const id = `${watchId}:${records.length}`;
      const alarm: Alarm = { id, kind, raisedAtMs: timeMs, sound: 'repeating', isAcknowledged: false, ...details };
      const position = { lat, lon };
      const distanceM = computeDistanceM(latestChange.circle.centre, position);
      records.push({ type: 'alarmRaised', alarm, position, distanceM });
      records.push({ type: 'alarmAcknowledged', alarmId: id, timeMs: timeMs + MINUTE_MS });
    },
  };
}
