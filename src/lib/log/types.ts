import type { LatLon } from '../geo/geodesy';
import type { DisplayTrack } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { Alarm, AlarmKind, Circle, WatchChangeKind, WatchSetup } from '../watch/types';
import type { Zone } from '../watch/zone';

export const SEABEDS = ['sand', 'mud', 'weed', 'gravel', 'rock', 'coral'] as const;
export const HOLDINGS = ['good', 'fair', 'dragged'] as const;

/** What the user says about the bottom. Null means that nothing is chosen. */
export interface EntryGround {
  readonly seabed: (typeof SEABEDS)[number] | null;
  readonly holding: (typeof HOLDINGS)[number] | null;
}

export interface AlarmSummary {
  readonly kind: AlarmKind;
  /** The loudest of the episode. */
  readonly sound: Alarm['sound'];
  readonly cause: NonNullable<Alarm['cause']> | null;
}

/** What the user types. An empty string means that nothing is typed. */
export interface EntryText {
  readonly placeName: string;
  readonly manoeuvre: string;
  readonly notes: string;
}

/** Each has a column `<field>EditedAt`, by which a restore keeps the newer value. */
export const EDITABLE_FIELDS = ['placeName', 'manoeuvre', 'notes', 'seabed', 'holding'] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** One row of the log. Reading it touches no track point. */
export interface EntrySummary extends EntryGround {
  readonly id: string;
  readonly watchId: string;
  readonly placeName: string;
  readonly startPosition: LatLon;
  /** The final circle, or the current one while the watch runs. */
  readonly circle: Circle;
  readonly startedAtMs: number;
  /** Null while the watch runs. */
  readonly endedAtMs: number | null;
  /** One element per alarm event that made a sound. */
  readonly audibleAlarms: readonly AlarmSummary[];
  readonly firstPhotoPath: string | null;
}

export interface LoggedAlarm extends AlarmSummary, TimedPosition {
  readonly zoneName: string | null;
  readonly distanceM: number;
  readonly acknowledgedAtMs: number | null;
}

/** The values are those after the change. */
export interface LoggedChange {
  readonly kind: WatchChangeKind;
  readonly timeMs: number;
  readonly circle: Circle;
  readonly isCentreAnchor: boolean;
  readonly chainM: number | null;
  readonly boatLengthM: number;
  readonly zones: readonly Zone[];
}

/** From `startMs` to before `endMs`. */
export interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

/** A part of a watch in which the centre does not move. */
export interface TrackPeriod extends TimeRange {
  readonly centre: LatLon;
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
  /** Without silent banners. */
  readonly alarms: readonly LoggedAlarm[];
  readonly changes: readonly [LoggedChange, ...LoggedChange[]];
  readonly drops: readonly TimedPosition[];
  readonly photos: readonly Photo[];
}

export interface LogEntry extends EntryRecord {
  /** The boat at anchor, from the start of the watch. */
  readonly track: DisplayTrack;
  /** From the anchor drop to the start of the watch. Empty if no drop was marked. */
  readonly dropTrack: readonly TimedPosition[];
  readonly maxDistanceM: number;
  /** For the alarm ring, which really varied with the accuracy of each fix. */
  readonly meanAccuracyM: number;
}
