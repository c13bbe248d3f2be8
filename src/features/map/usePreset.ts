import { useState } from 'react';

import type { SetupPreset } from '../../lib/setup/preset';
import { HOUR_MS } from '../../lib/time';
import { useServices } from '../../store/ServicesContext';
import { useDeviceModel } from '../../store/hooks';

/** After this time, the preset's depth and tide no longer describe the anchorage. */
const MAX_PRESET_AGE_MS = 2 * HOUR_MS;

/** Holds a preset between choosing the chain length and setting the watch, while the anchor is dropped. */
export function usePreset(): [SetupPreset | null, (preset: SetupPreset) => void] {
  const { clock } = useServices().devices;
  const [stored, setStored] = useState<{ readonly preset: SetupPreset; readonly expiresAtMs: number } | null>(null);
  const preset = useDeviceModel(({ nowMs }) => (stored && nowMs < stored.expiresAtMs ? stored.preset : null));
  return [preset, (newPreset) => setStored({ preset: newPreset, expiresAtMs: clock.getTimeMs() + MAX_PRESET_AGE_MS })];
}
