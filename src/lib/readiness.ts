// Decides, from what the phone reports, whether an alarm would be raised and heard.
import { BATTERY_CHIME_LEVEL_PCT } from './watch/rules/battery';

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

export interface BatteryState extends BatteryStatus {
  /** The level falls although a charger is connected. */
  readonly isDraining: boolean;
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
}

export const FULL_VOLUME: VolumeLevels = { media: 1, alarm: 1 };

/** A field is null if the phone failed to report it. */
export interface PhoneStatus {
  readonly access: LocationAccess | null;
  readonly notificationPermission: PermissionState | null;
  readonly isNotificationSoundEnabled: boolean | null;
  readonly motionPermission: PermissionState | 'unavailable' | null;
  readonly powerSaving: PowerSaving | null;
  readonly battery: BatteryState | null;
  /** The user's own levels, also while an alarm has raised the volume. */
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
  | 'optimised'
  | 'lowPower'
  | 'notCharging'
  | 'batteryDraining'
  | 'batteryLow'
  | 'volumeLow'
  | 'muted'
  | 'unknown';

/** A problem for which the app can show a prompt, open a settings page or make the change itself. */
export type RemediableProblem =
  Exclude<ReadinessProblem, 'notCharging' | 'batteryDraining' | 'batteryLow' | 'unknown'> | 'motionRefused';

/** True if the remedy of `problem` is a system prompt rather than a settings page. */
export function hasSystemPrompt(status: PhoneStatus, problem: RemediableProblem): boolean {
  switch (problem) {
    case 'foreground':
    case 'background':
      return status.access?.[problem] === 'askable';
    case 'notificationsRefused':
      return status.notificationPermission === 'askable';
    case 'motionRefused':
      return status.motionPermission === 'askable';
    default:
      return problem === 'optimised';
  }
}

export interface ReadinessCheck {
  readonly id: 'location' | 'notifications' | 'powerSaving' | 'charger' | 'volume' | 'mute';
  readonly problem: ReadinessProblem | null;
}

const MIN_VOLUME_LEVEL = 0.5;
/** Battery protection lets a connected phone discharge to about this level on purpose. */
const MIN_PROTECTED_LEVEL_PCT = 75;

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

function findNotificationProblem({
  notificationPermission,
  isNotificationSoundEnabled,
}: PhoneStatus): ReadinessProblem | null {
  if (notificationPermission === null || isNotificationSoundEnabled === null) return 'unknown';
  if (notificationPermission !== 'granted') return 'notificationsRefused';
  return isNotificationSoundEnabled ? null : 'notificationsSilent';
}

function findPowerSavingProblem({ isOptimised, isLowPowerMode }: PowerSaving): ReadinessProblem | null {
  if (isOptimised) return 'optimised';
  return isLowPowerMode ? 'lowPower' : null;
}

function findChargerProblem({ isCharging, levelPct, isDraining }: BatteryState): ReadinessProblem | null {
  if (!isCharging) return 'notCharging';
  if (levelPct === null) return null;
  if (isDraining && levelPct < MIN_PROTECTED_LEVEL_PCT) return 'batteryDraining';
  return levelPct <= BATTERY_CHIME_LEVEL_PCT ? 'batteryLow' : null;
}

function findVolumeProblem({ media, alarm }: VolumeLevels, isVolumeOverridden: boolean): ReadinessProblem | null {
  // The override cannot help the watchdog, which sounds with no JavaScript running, and may fail on a locked iPhone.
  const lowestLevel = Math.min(alarm ?? media, isVolumeOverridden ? 1 : media);
  return lowestLevel < MIN_VOLUME_LEVEL ? 'volumeLow' : null;
}

function findMuteProblem(isMuted: boolean | null): ReadinessProblem | null {
  if (isMuted === null) return 'unknown';
  return isMuted ? 'muted' : null;
}

/** A limit of the phone that the app can neither read nor remove. */
export type Caveat = 'ringer' | 'focus' | 'swipeAway' | 'doNotDisturb' | 'forceStop' | 'reboot' | 'noStepCount';

export type PhonePlatform = 'android' | 'ios';

const PLATFORM_CAVEATS: Readonly<Record<PhonePlatform, readonly Caveat[]>> = {
  android: ['doNotDisturb', 'forceStop', 'reboot'],
  ios: ['ringer', 'focus', 'swipeAway', 'reboot'],
};

export function listCaveats(platform: PhonePlatform, { motionPermission }: PhoneStatus): readonly Caveat[] {
  return motionPermission === 'granted' ? PLATFORM_CAVEATS[platform] : [...PLATFORM_CAVEATS[platform], 'noStepCount'];
}
