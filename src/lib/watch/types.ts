import type { LatLon } from '../geo/geodesy';
import type { SwingHistory } from '../swing/analyseSwing';
import type { SwingSample } from '../swing/types';
import type { Fix } from './fix';

/** Most severe first. */
export const ALARM_KINDS = ['drag', 'creep', 'blind', 'battery', 'suspended', 'approach'] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

export type WatchStatus = 'active' | 'paused' | 'suspended' | 'blind' | 'alarm' | 'ended';
export type WatchMode = 'simple' | 'classic';
export type AccessProblem = 'permissionRevoked' | 'locationOff';
export type BlindCause = 'noFix' | 'poorAccuracy' | AccessProblem;
export type PauseReason = 'pause' | 'weighAnchor';

export interface Circle {
  readonly centre: LatLon;
  readonly radiusM: number;
}

export interface WatchSetup {
  readonly mode: WatchMode;
  readonly circle: Circle;
  /** True bearing. This and the next two fields are null in Simple mode. */
  readonly bearingDeg: number | null;
  readonly chainM: number | null;
  readonly depthM: number | null;
}

/** The settings that the alarm rules read. */
export interface WatchSettings {
  readonly boatLengthM: number;
  readonly approachPct: number;
  readonly consecutiveFixes: number;
  readonly isApproachRepeated: boolean;
}

/** One continuous episode of one alarm kind. */
export interface Alarm {
  readonly id: string;
  readonly kind: AlarmKind;
  readonly raisedAtMs: number;
  readonly sound: 'repeating' | 'chime' | 'none';
  /** Reset when a silence expires with the condition still holding. */
  readonly isAcknowledged: boolean;
}

export interface Creep {
  readonly from: LatLon;
  readonly to: LatLon;
  readonly durationMs: number;
}

export interface AnchorEstimate {
  readonly id: string;
  readonly timeMs: number;
  readonly position: LatLon;
  readonly fitRadiusM: number;
  readonly sweepDeg: number;
  readonly residualM: number;
}

export interface Suspension {
  readonly startedAtMs: number;
  readonly isRecentreRequested: boolean;
}

/** The whole state of one watch, as JSON. Times are watch times (see `clock.ts`). */
export interface WatchState {
  readonly id: string;
  readonly logEntryId: string;
  readonly setup: WatchSetup;
  readonly startPosition: LatLon;
  readonly startedAtMs: number;
  readonly endedAtMs: number | null;
  readonly settings: WatchSettings;
  readonly circle: Circle;
  /** The circle that an undo restores. */
  readonly previousCircle: Circle | null;
  /** Source of the identifiers of alarms and estimates. */
  readonly idCount: number;

  readonly nowMs: number;
  readonly clockOffsetMs: number;

  /** The latest usable fix, and the time at which it was delivered. */
  readonly fix: Fix;
  readonly fixReceivedAtMs: number;
  /** Timestamp of the latest evaluated fix, usable or not. */
  readonly lastFixTimeMs: number;
  /** The same fix's timestamp as the receiver reported it. */
  readonly lastRawFixTimeMs: number | null;
  readonly nextSampleTimeMs: number;

  readonly alarms: Readonly<Partial<Record<AlarmKind, Alarm>>>;
  readonly silencedUntilMs: Readonly<Partial<Record<AlarmKind, number>>>;
  readonly pause: { readonly reason: PauseReason; readonly untilMs: number } | null;
  /** End of the latest pause or suspension, or time of the latest circle change. */
  readonly countStartTimeMs: number;

  readonly outsideCount: number;

  readonly isApproachArmed: boolean;
  readonly approachCount: number;
  readonly lastChimeDistanceM: number | null;

  readonly noFixDeadlineMs: number;
  readonly poorAccuracyDeadlineMs: number | null;
  readonly blindCause: BlindCause;

  readonly suspension: Suspension | null;
  readonly lastStepTimeMs: number | null;
  readonly walkingSpeedSinceMs: number | null;

  readonly batteryLevelPct: number | null;
  readonly batteryAlarmLevelPct: number;
  readonly hasBatteryChimed: boolean;

  readonly nextAnalysisTimeMs: number;
  /** Samples since the last analysis. */
  readonly swingSamples: readonly SwingSample[];
  /** Replaced only by an analysis or a restart, and stored only then. */
  readonly swingHistory: SwingHistory;
  readonly estimate: AnchorEstimate | null;
  readonly offer: AnchorEstimate | null;
  readonly lastOfferPosition: LatLon | null;
  readonly creep: Creep | null;
}

export type CircleChangeKind = 'circleEdited' | 'centreReset' | 'offerAccepted' | 'changeUndone';

export type WatchChangeKind =
  'anchorDropped' | 'started' | CircleChangeKind | 'paused' | 'weighingStarted' | 'suspended' | 'resumed' | 'ended';

/** A row for the log. `change` holds the circle as it is after the change. */
export type WatchRecord =
  | { readonly type: 'trackPoint'; readonly fix: Fix }
  | { readonly type: 'alarmRaised'; readonly alarm: Alarm; readonly position: LatLon; readonly distanceM: number }
  | { readonly type: 'alarmAcknowledged'; readonly alarmId: string; readonly timeMs: number }
  | { readonly type: 'estimate'; readonly estimate: AnchorEstimate; readonly isOffered: boolean }
  | { readonly type: 'offerAnswered'; readonly estimateId: string; readonly isAccepted: boolean }
  | { readonly type: 'change'; readonly kind: WatchChangeKind; readonly timeMs: number; readonly circle: Circle };

export interface WatchTransition {
  readonly state: WatchState;
  readonly records: readonly WatchRecord[];
}

/** The shallow copy of the state that the rules update during one event. Nested values are replaced, never mutated. */
export type WatchDraft = { -readonly [Key in keyof WatchState]: WatchState[Key] } & { readonly records: WatchRecord[] };
