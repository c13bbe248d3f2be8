// Everything that the app needs from the phone. `index.ts` passes the real adapters and `dev/index.tsx` passes fakes.
// A method rejects when its library fails: the caller decides what a failure means.
import type { SqlConnection } from '../lib/db/connection';
import type { BatteryStatus, LocationAccess, PermissionState, PowerSaving, VolumeLevels } from '../lib/readiness';
import type { RawFix } from '../lib/watch/fix';
import type { AlarmKind } from '../lib/watch/types';
import type { AlarmSoundId, SoundId } from '../lib/sounds';
import type { FileDevices } from './fileDevices';
import type { SystemServices } from './systemServices';

export type { BatteryStatus, LocationAccess, PermissionState, PowerSaving, VolumeLevels };

export type Unsubscribe = () => void;

export interface Clock {
  /** Device time since the epoch. It can step in either direction. */
  getTimeMs(): number;
}

export interface BackgroundFixListener {
  onFixes(fixes: readonly RawFix[]): Promise<void>;
  onError(error: Error): Promise<void>;
}

export interface FixSource {
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<void>;
  requestBackgroundAccess(): Promise<void>;
  /** Defines the background task. Called once, while the entry module loads. */
  setBackgroundListener(listener: BackgroundFixListener): void;
  /** Idempotent; foreground only. `title` and `body` label Android's foreground service. */
  startBackgroundUpdates(serviceText: { title: string; body: string }): Promise<void>;
  /** Idempotent. */
  stopBackgroundUpdates(): Promise<void>;
  /** Delivers fixes only while the app is in the foreground. */
  subscribeToFixes(listener: (fix: RawFix) => void): Promise<Unsubscribe>;
}

export interface Heading {
  /** Null while the phone cannot determine the declination. */
  readonly trueDeg: number | null;
  readonly magneticDeg: number;
  readonly isCalibrated: boolean;
}

export interface Compass {
  /** Without a magnetometer it rejects or never calls `listener`. */
  subscribeToHeading(listener: (heading: Heading) => void): Promise<Unsubscribe>;
}

export type NotificationKind = AlarmKind | 'test' | 'watchdog' | 'status' | 'reminder';

export interface NotificationOptions {
  /** A notification replaces the scheduled or presented one with the same `id`. */
  readonly id: string;
  readonly title: string;
  /** Null is silent. An alarm sound vibrates. On Android it loops, and a repeated post restarts it only when necessary. */
  readonly sound: SoundId | null;
  /** The kinds that the text names. The acknowledge action passes them to `onAcknowledge`. */
  readonly alarmKinds?: readonly AlarmKind[];
  /**
   * Null presents the notification at once. With `repeats`, an alarm sound recurs about every minute from `delayS` on,
   * and for any other sound `delayS` is also the period and is at least 60.
   */
  readonly trigger: { readonly delayS: number; readonly repeats: boolean } | null;
}

export interface NotifierListener {
  /** The user pressed the acknowledge action, which has removed its notification. */
  onAcknowledge(alarmKinds: readonly AlarmKind[]): Promise<void>;
  /** A failure that no rejection reports, such as that of one library while the other succeeded. */
  onError(error: unknown): void;
  /** Android's alarm notifications carry the title of their action, also in a runtime that never calls `configure`. */
  getAcknowledgeTitle(): string;
}

export interface NotificationLabels {
  readonly acknowledgeAction: string;
  readonly soundChannels: Readonly<Record<SoundId, string>>;
  readonly statusChannel: string;
}

/** Local notifications. Every kind but `status` and `reminder` has the acknowledge action. `status` is persistent. */
export interface AlarmNotifier {
  /** Creates or renames the channels and the action. They outlive the process. */
  configure(labels: NotificationLabels): Promise<void>;
  schedule(kind: NotificationKind, body: string, options: NotificationOptions): Promise<void>;
  /** Removes the notification, scheduled or presented. An unknown `id` is no error. */
  cancel(id: string): Promise<void>;
  /** Removes the presented notification and keeps its schedule. An unknown `id` is no error. */
  dismiss(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  listPresentedIds(): Promise<string[]>;
  /** Called once, while the entry module loads. */
  setListener(listener: NotifierListener): void;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** False if the user has blocked or silenced the channel of `soundId`, or notification sounds on iOS. */
  isSoundEnabled(soundId: AlarmSoundId): Promise<boolean>;
}

export interface SoundPlayer {
  /** Idempotent: starts the loop, or resumes it after an interruption. Rejects if the sound cannot play. */
  playLoop(soundId: AlarmSoundId): Promise<void>;
  stopLoop(): Promise<void>;
  /** Plays a chime or a preview. It replaces the previous one and does not affect the loop. */
  playOnce(soundId: SoundId): Promise<void>;
  stopOnce(): Promise<void>;
}

export interface VolumeControl {
  getLevels(): Promise<VolumeLevels>;
  setLevels(levels: VolumeLevels): Promise<void>;
  /** True if the mute switch is on, or the ringer mode is silent or vibrate. */
  isMuted(): Promise<boolean>;
}

export interface Haptics {
  vibrateAlarm(): Promise<void>;
  vibrateConfirmation(): Promise<void>;
}

export interface StepSource {
  getPermission(): Promise<PermissionState | 'unavailable'>;
  requestPermission(): Promise<void>;
  /** Steps in the last `windowMs`, excluding any that were reported late. 0 without permission or a pedometer. */
  countRecentSteps(windowMs: number): Promise<number>;
  /** Releases the sensor that `countRecentSteps` subscribed to. */
  stop(): void;
}

export interface PowerSource {
  getBatteryStatus(): Promise<BatteryStatus>;
  getPowerSaving(): Promise<PowerSaving>;
}

export interface LanguageStorage {
  read(): Promise<string | null>;
  write(language: string): Promise<void>;
}

export interface Devices extends FileDevices {
  readonly clock: Clock;
  readonly fixSource: FixSource;
  readonly compass: Compass;
  readonly notifier: AlarmNotifier;
  readonly soundPlayer: SoundPlayer;
  readonly volume: VolumeControl;
  readonly haptics: Haptics;
  readonly stepSource: StepSource;
  readonly power: PowerSource;
  readonly system: SystemServices;
  readonly languageStorage: LanguageStorage;
  openDatabase(): Promise<SqlConnection>;
}
