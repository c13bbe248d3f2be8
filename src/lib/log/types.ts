import type { LatLon } from '../geo/geodesy';
import type { DisplayTrack } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { AlarmKind, Circle, WatchChangeKind, WatchSetup } from '../watch/types';

/** What the user types. An empty string means that nothing is typed. */
export interface EntryText {
  readonly placeName: string;
  readonly manoeuvre: string;
  readonly notes: string;
}

/** One row of the log. Reading it touches no track point. */
export interface EntrySummary {
  readonly id: string;
  readonly watchId: string;
  readonly placeName: string;
  readonly startPosition: LatLon;
  /** The final circle, or the current one while the watch runs. */
  readonly circle: Circle;
  readonly startedAtMs: number;
  /** Null while the watch runs. */
  readonly endedAtMs: number | null;
  /** One element per alarm event, without the approach warnings. */
  readonly alarmKinds: readonly AlarmKind[];
  readonly firstPhotoPath: string | null;
}

export interface LoggedAlarm extends TimedPosition {
  readonly kind: AlarmKind;
  readonly distanceM: number;
  readonly acknowledgedAtMs: number | null;
}

export interface LoggedChange {
  readonly kind: WatchChangeKind;
  readonly timeMs: number;
  /** The circle as it is after the change. */
  readonly circle: Circle;
}

export interface Photo {
  readonly id: string;
  /** Relative to the document directory. */
  readonly path: string;
}

export interface EntrySetup extends Omit<WatchSetup, 'circle' | 'centreSource' | 'zones'> {
  readonly boatLengthM: number;
}

/** An entry without its track. Lists are in order of time. */
export interface EntryRecord extends EntrySummary, EntryText {
  readonly setup: EntrySetup;
  readonly alarms: readonly LoggedAlarm[];
  readonly changes: readonly LoggedChange[];
  readonly drops: readonly TimedPosition[];
  readonly photos: readonly Photo[];
}

export interface LogEntry extends EntryRecord {
  /** From the start of the watch. */
  readonly track: DisplayTrack;
  /** From the anchor drop to the start of the watch. Empty if no drop was marked. */
  readonly dropTrack: readonly TimedPosition[];
  readonly maxDistanceM: number;
  /** For the alarm ring, which really varied with the accuracy of each fix. */
  readonly meanAccuracyM: number;
}
