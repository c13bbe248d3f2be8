// Decides, from what the phone reports, whether an alarm would be raised and heard.

/** `askable`: a request shows the system prompt. `blocked`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface LocationAccess {
  readonly isServiceEnabled: boolean;
  readonly foreground: PermissionState;
  readonly background: PermissionState;
  readonly isPrecise: boolean;
}

export interface BatteryStatus {
  /** Null if unknown. */
  readonly levelPct: number | null;
  readonly isCharging: boolean;
}

export interface PowerSaving {
  /** Android's battery optimisation applies to this app. */
  readonly isOptimised: boolean;
  readonly isLowPowerMode: boolean;
}

/** Levels from 0 to 1. */
export interface VolumeLevels {
  readonly media: number;
  /** Null on iOS, which has no alarm stream. */
  readonly alarm: number | null;
  /** Present only where alarm notifications may play at this level. */
  readonly notification?: number;
}

export const FULL_VOLUME: VolumeLevels = { media: 1, alarm: 1, notification: 1 };

/** A field is null if the phone failed to report it. */
export interface PhoneStatus {
  readonly access: LocationAccess | null;
  readonly notificationPermission: PermissionState | null;
  readonly isNotificationSoundEnabled: boolean | null;
  readonly canBypassDoNotDisturb: boolean | null;
  readonly motionPermission: PermissionState | 'unavailable' | null;
  readonly powerSaving: PowerSaving | null;
  readonly battery: BatteryStatus | null;
  readonly volume: VolumeLevels | null;
  readonly isMuted: boolean | null;
}

export type MissingAccess = 'serviceOff' | 'foreground' | 'approximate' | 'background';

/** The first thing that the user must change before a watch can start. */
export function findMissingAccess(access: LocationAccess): MissingAccess | null {
  if (!access.isServiceEnabled) return 'serviceOff';
  if (access.foreground !== 'granted') return 'foreground';
  if (!access.isPrecise) return 'approximate';
  if (access.background !== 'granted') return 'background';
  return null;
}

export type ReadinessProblem =
  | MissingAccess
  | 'notificationsRefused'
  | 'notificationsSilent'
  | 'doNotDisturb'
  | 'optimised'
  | 'lowPower'
  | 'notCharging'
  | 'volumeLow'
  | 'muted'
  | 'unknown';

export interface ReadinessCheck {
  readonly id: 'location' | 'notifications' | 'powerSaving' | 'charger' | 'volume' | 'mute';
  readonly problem: ReadinessProblem | null;
}

const MIN_VOLUME_LEVEL = 0.5;

export function getReadinessChecks(status: PhoneStatus, isVolumeOverridden: boolean): ReadinessCheck[] {
  const { access, powerSaving, battery, volume, isMuted } = status;
  return [
    { id: 'location', problem: access ? findMissingAccess(access) : 'unknown' },
    { id: 'notifications', problem: findNotificationProblem(status) },
    { id: 'powerSaving', problem: powerSaving ? findPowerSavingProblem(powerSaving) : 'unknown' },
    { id: 'charger', problem: battery ? findChargerProblem(battery) : 'unknown' },
    { id: 'volume', problem: volume ? findVolumeProblem(volume, isVolumeOverridden) : 'unknown' },
    { id: 'mute', problem: findMuteProblem(isMuted) },
  ];
}

export function countProblems(checks: readonly ReadinessCheck[]): number {
  return checks.filter((check) => check.problem !== null).length;
}

function findNotificationProblem(status: PhoneStatus): ReadinessProblem | null {
  const { notificationPermission, isNotificationSoundEnabled, canBypassDoNotDisturb } = status;
  if (notificationPermission === null || isNotificationSoundEnabled === null || canBypassDoNotDisturb === null)
    return 'unknown';
  if (notificationPermission !== 'granted') return 'notificationsRefused';
  if (!isNotificationSoundEnabled) return 'notificationsSilent';
  return canBypassDoNotDisturb ? null : 'doNotDisturb';
}

function findPowerSavingProblem({ isOptimised, isLowPowerMode }: PowerSaving): ReadinessProblem | null {
  if (isOptimised) return 'optimised';
  return isLowPowerMode ? 'lowPower' : null;
}

function findChargerProblem({ isCharging }: BatteryStatus): ReadinessProblem | null {
  return isCharging ? null : 'notCharging';
}

function findVolumeProblem(
  { media, alarm, notification = 1 }: VolumeLevels,
  isVolumeOverridden: boolean,
): ReadinessProblem | null {
  // The override cannot help the watchdog, which sounds with no JavaScript running, and may fail on a locked iPhone.
  const lowestLevel = Math.min(alarm ?? media, notification, isVolumeOverridden ? 1 : media);
  return lowestLevel < MIN_VOLUME_LEVEL ? 'volumeLow' : null;
}

function findMuteProblem(isMuted: boolean | null): ReadinessProblem | null {
  if (isMuted === null) return 'unknown';
  return isMuted ? 'muted' : null;
}
