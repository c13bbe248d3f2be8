import { DEFAULT_ALARM_SOUND_ID, type AlarmSoundId } from './sounds';
import type { Units } from './units';
import type { WatchSettings } from './watch/types';

export type ThemePreference = 'system' | 'light' | 'dark' | 'contrast';

export type ChartLayer = 'chart' | 'satellite';

export interface Settings extends WatchSettings {
  /** Height of the bow roller above the water. This and the next three are null until the user gives them. */
  readonly bowHeightM: number | null;
  readonly draughtM: number | null;
  readonly chainOnBoardM: number | null;
  /** The phone's usual distance from the bow. */
  readonly bowOffsetM: number | null;
  readonly chartLayer: ChartLayer;
  readonly areSeamarksShown: boolean;
  /** Shows the red night theme between sunset and sunrise. */
  readonly isNightModeFromSunset: boolean;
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
  bowHeightM: null,
  draughtM: null,
  chainOnBoardM: null,
  bowOffsetM: null,
  chartLayer: 'chart',
  areSeamarksShown: true,
  isNightModeFromSunset: false,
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
