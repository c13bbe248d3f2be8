import AsyncStorage from '@react-native-async-storage/async-storage';

import type { MapLibrary } from '../../src/features/chart/mapLibrary';
import type { PhoneStore } from '../fakes/phoneState';
import { createFakeOfflinePacks, type FakePackStore } from './fakeOfflinePacks';
import { MapLibreChartView } from './MapLibreChartView';

const STORAGE_KEY = 'offlinePacks';

/** The browser's map, and packs that survive a reload. */
export async function loadPreviewMap(phone: PhoneStore): Promise<MapLibrary> {
  const packs = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as FakePackStore;
  const savePacks = (): void => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(packs)).catch(console.error);
  return { ChartView: MapLibreChartView, offlinePacks: createFakeOfflinePacks(phone, packs, savePacks) };
}
