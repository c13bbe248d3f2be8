// The engine's types. Those of stored values are inferred from their schemas.
import type { z } from 'zod/v3';

import type { LatLon } from '../geo/geodesy';
import type { SwingHistory } from '../swing/analyseSwing';
import type { alarmSchema } from './alarms';
import type { CIRCLE_CHANGE_KINDS, INTERRUPTION_KINDS, WATCH_CHANGE_KINDS } from './changeKinds';
import type { centreSourceSchema, circleSchema } from './circle';
import type { Fix } from './fix';
import type { engineStateSchema } from './state';
import type { Zone } from './zone';

export type { AlarmKind } from './alarmPolicy';

export type WatchStatus = 'active' | 'paused' | 'suspended' | 'blind' | 'alarm' | 'ended';
export type WatchMode = 'simple' | 'classic';
export type AccessProblem = 'permissionRevoked' | 'locationOff';

export type Circle = Readonly<z.infer<typeof circleSchema>>;
export type CentreSource = z.infer<typeof centreSourceSchema>;
export type Alarm = Readonly<z.infer<typeof alarmSchema>>;

export interface WatchState extends Readonly<z.infer<typeof engineStateSchema>> {
  readonly zones: readonly Zone[];
  /** Replaced only by an analysis or a restart. */
  readonly swingHistory: SwingHistory;
}

export type WatchSettings = Readonly<WatchState['settings']>;
export type Pause = NonNullable<WatchState['pause']>;
export type PauseReason = Pause['reason'];
export type Suspension = NonNullable<WatchState['suspension']>;
export type Away = NonNullable<WatchState['away']>;
export type BlindCause = WatchState['blind']['cause'];
export type AnchorEstimate = NonNullable<WatchState['swing']['estimate']>;
export type Creep = NonNullable<WatchState['swing']['creep']>;

export interface WatchSetup {
  readonly mode: WatchMode;
  readonly circle: Circle;
  readonly centreSource: CentreSource;
  readonly zones: readonly Zone[];
  /** True bearing; null in Simple mode. */
  readonly bearingDeg: number | null;
  /** This and `depthM` are null unless the user gave them. */
  readonly chainM: number | null;
  readonly depthM: number | null;
}

/** Times after `afterMs` were recorded on a clock that ran `shiftMs` ahead. */
export interface ClockCorrection {
  readonly afterMs: number;
  readonly shiftMs: number;
  /** The backward step is as long as the gap, so that gap was a forward step and not a time without events. */
  readonly isExactReversal: boolean;
}

export type CircleChangeKind = (typeof CIRCLE_CHANGE_KINDS)[number];
export type InterruptionKind = (typeof INTERRUPTION_KINDS)[number];
export type WatchChangeKind = (typeof WATCH_CHANGE_KINDS)[number];

/** The values are those after the change. */
export interface WatchChange {
  readonly kind: WatchChangeKind;
  readonly timeMs: number;
  readonly circle: Circle;
  readonly centreSource: CentreSource;
  readonly chainM: number | null;
  readonly boatLengthM: number;
  /** Null if the change leaves the areas as they were. */
  readonly zones: readonly Zone[] | null;
}

/** A write to the log. */
export type WatchRecord =
  | {
      readonly type: 'watchCreated';
      readonly logEntryId: string;
      readonly setup: WatchSetup;
      readonly boatLengthM: number;
      readonly fix: Fix;
    }
  | { readonly type: 'anchorDrop'; readonly timeMs: number; readonly position: LatLon }
  | { readonly type: 'trackPoint'; readonly fix: Fix }
  | { readonly type: 'alarmRaised'; readonly alarm: Alarm; readonly position: LatLon; readonly distanceM: number }
  | { readonly type: 'alarmEscalated'; readonly alarm: Alarm; readonly timeMs: number }
  | { readonly type: 'alarmAcknowledged'; readonly alarmId: string; readonly timeMs: number }
  | { readonly type: 'estimate'; readonly estimate: AnchorEstimate; readonly isOffered: boolean }
  | { readonly type: 'offerAnswered'; readonly estimateId: string; readonly isAccepted: boolean }
  | ({ readonly type: 'change' } & WatchChange)
  | { readonly type: 'clockCorrection'; readonly correction: ClockCorrection };

export interface WatchTransition {
  readonly state: WatchState;
  readonly records: readonly WatchRecord[];
}

/** The shallow copy of the state that the rules update during one event. Nested values are replaced, never mutated. */
export type WatchDraft = { -readonly [Key in keyof WatchState]: WatchState[Key] } & { readonly records: WatchRecord[] };
