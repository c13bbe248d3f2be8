import { DEFAULT_ALARM_SOUND_ID, type AlarmSoundId } from './sounds';
import type { Units } from './units';
import type { WatchSettings } from './watch/types';

export type ThemePreference = 'system' | 'light' | 'dark' | 'contrast';

export interface Settings extends WatchSettings {
  readonly units: Units;
  readonly soundId: AlarmSoundId;
  readonly isVolumeOverridden: boolean;
  readonly theme: ThemePreference;
  /** Shows the red night theme in place of `theme`. */
  readonly isNightMode: boolean;
  readonly isOnboarded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  boatLengthM: 10,
  approachPct: 80,
  consecutiveFixes: 5,
  isApproachRepeated: false,
  units: 'metres',
  soundId: DEFAULT_ALARM_SOUND_ID,
  isVolumeOverridden: true,
  theme: 'system',
  isNightMode: false,
  isOnboarded: false,
};

export function selectWatchSettings(settings: Settings): WatchSettings {
  const { boatLengthM, approachPct, consecutiveFixes, isApproachRepeated } = settings;
  return { boatLengthM, approachPct, consecutiveFixes, isApproachRepeated };
}
