// Read models for the screens. Only services write to them.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LanguagePreference } from '../i18n/languages';
import type { Translator } from '../i18n/translator';
import type { AnchorDrop } from '../lib/anchorDrop';
import type { WatchHistory } from '../lib/history/watchHistory';
import { DEFAULT_SETUP, type LastSetup } from '../lib/lastSetup';
import type { NightCheck } from '../lib/nightCheck/nightCheck';
import type { PhoneStatus } from '../lib/readiness';
import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import type { DisplayTrack } from '../lib/track/displayTrack';
import type { Fix } from '../lib/watch/fix';
import type { WatchState } from '../lib/watch/types';

export interface SettingsModel {
  readonly settings: Settings;
  readonly languagePreference: LanguagePreference;
  readonly translator: Translator;
}

export interface WatchModel {
  /** The running watch. */
  readonly watch: WatchState | null;
  /** A watch was running and could not be restored. Its watchdog sounds until the user stops it. */
  readonly isWatchLost: boolean;
  /** Null until the app opens; the background task never loads it. */
  readonly track: DisplayTrack | null;
  /** Loaded with `track`. */
  readonly history: WatchHistory | null;
  readonly drop: AnchorDrop | null;
  readonly lastSetup: LastSetup;
  readonly isTestAlarmSounding: boolean;
}

export interface DeviceModel {
  readonly nowMs: number;
  /** The latest usable fix while no watch runs, dated by its delivery. A running watch holds its own. */
  readonly fix: Fix | null;
  readonly isSignalWeak: boolean;
  readonly isOnline: boolean;
  readonly status: PhoneStatus | null;
}

export type FaultKind =
  'storage' | 'storageFull' | 'internal' | 'watchRebuilt' | 'sound' | 'notification' | 'location' | 'sensor';

export interface FaultModel {
  /** Failures that the user has not yet dismissed. */
  readonly faults: readonly FaultKind[];
}

export interface NightCheckModel {
  /** The running or the last first-night check. */
  readonly check: NightCheck | null;
}

export interface Stores {
  readonly settings: StoreApi<SettingsModel>;
  readonly watch: StoreApi<WatchModel>;
  readonly device: StoreApi<DeviceModel>;
  readonly fault: StoreApi<FaultModel>;
  readonly nightCheck: StoreApi<NightCheckModel>;
}

export function createStores(nowMs: number, translator: Translator): Stores {
  return {
    settings: createStore<SettingsModel>(() => ({
      settings: DEFAULT_SETTINGS,
      languagePreference: 'system',
      translator,
    })),
    watch: createStore<WatchModel>(() => ({
      watch: null,
      isWatchLost: false,
      track: null,
      history: null,
      drop: null,
      lastSetup: DEFAULT_SETUP,
      isTestAlarmSounding: false,
    })),
    device: createStore<DeviceModel>(() => ({ nowMs, fix: null, isSignalWeak: false, isOnline: true, status: null })),
    fault: createStore<FaultModel>(() => ({ faults: [] })),
    nightCheck: createStore<NightCheckModel>(() => ({ check: null })),
  };
}
