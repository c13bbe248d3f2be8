import type { StoreApi } from 'zustand/vanilla';

import type {
  BatteryStatus,
  Heading,
  LocationAccess,
  PermissionState,
  PowerSaving,
  VolumeLevels,
} from '../../src/services/devices';
import type { ClockSettings } from '../../src/services/systemServices';

/** Everything about the fake phone that a scenario or a test can set. */
export interface PhoneState {
  readonly access: LocationAccess;
  readonly notificationPermission: PermissionState;
  readonly isNotificationSoundEnabled: boolean;
  /** Mutes the notification stream, and not the alarm stream. */
  readonly isDoNotDisturbOn: boolean;
  readonly motionPermission: PermissionState | 'unavailable';
  /** What the user answers to any permission prompt. */
  readonly promptAnswer: 'granted' | 'blocked';
  readonly powerSaving: PowerSaving;
  readonly battery: BatteryStatus;
  readonly volume: VolumeLevels;
  readonly isMuted: boolean;
  readonly isOnline: boolean;
  /** Null for a phone without a compass. */
  readonly heading: Heading | null;
  readonly languageTags: readonly string[];
  readonly clockSettings: ClockSettings;
  /** While true, the app is not in the foreground. */
  readonly isLocked: boolean;
  readonly storageFault: 'none' | 'write' | 'open';
  /** Makes the About screen throw while it renders. */
  readonly isAppVersionUnreadable: boolean;
  readonly clipboardText: string;
  readonly sharedText: string;
}

export type PhoneStore = StoreApi<PhoneState>;

export const FULL_ACCESS: LocationAccess = {
  isServiceEnabled: true,
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
};

/** A phone that passes every readiness check. */
export const READY_PHONE_STATE: PhoneState = {
  access: FULL_ACCESS,
  notificationPermission: 'granted',
  isNotificationSoundEnabled: true,
  isDoNotDisturbOn: false,
  motionPermission: 'granted',
  promptAnswer: 'granted',
  powerSaving: { isOptimised: false, isLowPowerMode: false },
  battery: { levelPct: 86, isCharging: true },
  volume: { media: 0.4, alarm: 0.7 },
  isMuted: false,
  isOnline: true,
  heading: { trueDeg: 315, magneticDeg: 310, isCalibrated: true },
  languageTags: ['en-GB'],
  clockSettings: { hourCycle: 'h23', timeZone: null },
  isLocked: false,
  storageFault: 'none',
  isAppVersionUnreadable: false,
  clipboardText: '',
  sharedText: '',
};
