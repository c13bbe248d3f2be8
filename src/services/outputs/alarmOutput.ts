// Sounds an alarm on two independent paths. The notification uses the alarm stream and outlives the process; the audio
// loop ignores a muted notification channel. Either can fail without affecting the other.
import { ALARM_PERIOD_MS, DEFAULT_ALARM_SOUND_ID, type AlarmSoundId } from '../../lib/sounds';
import type { ServiceDependencies } from '../serviceDependencies';
import type { SoundingAlarm } from './soundingAlarm';
import { createVolumeOverride } from './volumeOverride';

const ALARM_NOTIFICATION_ID = 'alarm';

export interface AlarmOutput {
  /** Idempotent: makes the phone sound `alarm`, or stops the output if it is null. Never rejects. */
  applyAlarmOutput(alarm: SoundingAlarm | null, nowMs: number): Promise<void>;
}

export function createAlarmOutput(dependencies: ServiceDependencies): AlarmOutput {
  const { notifier, soundPlayer, haptics } = dependencies.devices;
  const { runAndReportFault } = dependencies.faults;
  const volumeOverride = createVolumeOverride(dependencies);
  /** False in a new runtime: an earlier one may have left an alarm sounding. */
  let isKnownSilent = false;
  let lastPost: { readonly key: string; readonly timeMs: number } | null = null;
  let failedSoundId: AlarmSoundId | null = null;

  async function playLoop(soundId: AlarmSoundId): Promise<void> {
    if (soundId !== DEFAULT_ALARM_SOUND_ID && soundId !== failedSoundId) {
      if (await runAndReportFault('sound', () => soundPlayer.playLoop(soundId))) return;
      failedSoundId = soundId;
    }
    await soundPlayer.playLoop(DEFAULT_ALARM_SOUND_ID);
  }

  async function postAlarm(
    { id, kind, alarmKinds, title, body }: SoundingAlarm,
    sound: AlarmSoundId,
    nowMs: number,
  ): Promise<void> {
    const key = `${id} ${title}`;
    // Half a second of tolerance keeps the period of `ALARM_PERIOD_MS` when two 5 s fixes arrive slightly early.
    // A clock correction moves `nowMs` back.
    if (lastPost?.key === key && Math.abs(nowMs - lastPost.timeMs) < ALARM_PERIOD_MS - 500) return;
    const [isPosted] = await Promise.all([
      runAndReportFault('notification', () =>
        notifier.schedule(kind, body, { id: ALARM_NOTIFICATION_ID, title, sound, alarmKinds, trigger: null }),
      ),
      runAndReportFault('sound', () => haptics.vibrateAlarm()),
    ]);
    if (isPosted) lastPost = { key, timeMs: nowMs };
  }

  async function startSounding(alarm: SoundingAlarm, nowMs: number): Promise<void> {
    const { soundId, isVolumeOverridden } = dependencies.settings.getSettings();
    isKnownSilent = false;
    await Promise.all([
      isVolumeOverridden && runAndReportFault('sound', () => volumeOverride.raiseVolume()),
      postAlarm(alarm, soundId, nowMs),
      // Ends a sound preview or a chime.
      runAndReportFault('sound', () => soundPlayer.stopOnce()),
      // Asserted on every event, because a call or a Bluetooth disconnect pauses the player.
      runAndReportFault('sound', () => playLoop(soundId)),
    ]);
  }

  async function stopSounding(): Promise<void> {
    if (isKnownSilent) return;
    lastPost = null;
    failedSoundId = null;
    const results = await Promise.all([
      runAndReportFault('notification', () => notifier.dismiss(ALARM_NOTIFICATION_ID)),
      runAndReportFault('sound', () => soundPlayer.stopLoop()),
      runAndReportFault('sound', () => volumeOverride.restoreVolume()),
    ]);
    isKnownSilent = results.every(Boolean);
  }

  return { applyAlarmOutput: (alarm, nowMs) => (alarm ? startSounding(alarm, nowMs) : stopSounding()) };
}
