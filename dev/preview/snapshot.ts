import AsyncStorage from '@react-native-async-storage/async-storage';

import { INITIAL_PLACEMENT, type BoatPlacement } from './demoBoat';

const SNAPSHOT_KEY = 'simulation';

/** Lets a running watch continue after a reload of the preview, with the clock and the boat where they were. */
export interface Snapshot {
  readonly timeMs: number;
  readonly placement: BoatPlacement;
}

export async function loadSnapshot(): Promise<Snapshot & { readonly isFirstLaunch: boolean }> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  if (json === null) return { timeMs: Date.now(), placement: INITIAL_PLACEMENT, isFirstLaunch: true };
  const { timeMs, placement } = JSON.parse(json) as Snapshot;
  return { timeMs, placement: { ...INITIAL_PLACEMENT, ...placement }, isFirstLaunch: false };
}

export function saveSnapshot(snapshot: Snapshot): Promise<void> {
  return AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}
