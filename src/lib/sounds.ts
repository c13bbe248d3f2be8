export const ALARM_SOUND_IDS = ['siren', 'horn', 'bell'] as const;
export type AlarmSoundId = (typeof ALARM_SOUND_IDS)[number];
export type SoundId = AlarmSoundId | 'chime';

export function isAlarmSound(soundId: SoundId | null): soundId is AlarmSoundId {
  return soundId !== null && soundId !== 'chime';
}

export const DEFAULT_ALARM_SOUND_ID: AlarmSoundId = 'siren';

/** Length of each alarm sound file, including its trailing pause. */
export const ALARM_PERIOD_MS = 10_000;
