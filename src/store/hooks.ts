// A component renders again only when its selection changes. Objects and arrays are compared one level deep.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Settings } from '../lib/settings';
import type { WatchState } from '../lib/watch/types';
import { useServices } from './ServicesContext';
import type { DeviceModel, FaultKind, SettingsModel, WatchModel } from './stores';

export function useSettingsModel<Selection>(select: (model: SettingsModel) => Selection): Selection {
  return useStore(useServices().stores.settings, useShallow(select));
}

export function useSettings(): Settings {
  return useSettingsModel((model) => model.settings);
}

export function useWatchModel<Selection>(select: (model: WatchModel) => Selection): Selection {
  return useStore(useServices().stores.watch, useShallow(select));
}

/** Null while no watch runs. */
export function useWatch<Selection>(select: (watch: WatchState) => Selection): Selection | null {
  return useWatchModel(({ watch }) => watch && select(watch));
}

export function useDeviceModel<Selection>(select: (model: DeviceModel) => Selection): Selection {
  return useStore(useServices().stores.device, useShallow(select));
}

export function useFaults(): readonly FaultKind[] {
  return useStore(useServices().stores.fault, (model) => model.faults);
}
