import { useState } from 'react';

import type { AnchorDrop } from '../../lib/anchorDrop';
import { updateLastSetup, type LastSetup } from '../../lib/lastSetup';
import type { ChainPlanInput } from '../../lib/setup/chainPlan';
import type { SetupPreset } from '../../lib/setup/preset';
import type { Fix } from '../../lib/watch/fix';
import type { WatchMode, WatchSetup } from '../../lib/watch/types';
import type { Zone } from '../../lib/watch/zone';
import { useWatchModel } from '../../store/hooks';
import { useNearbyDrop } from '../position/useNearbyDrop';
import { useClassicForm, type ClassicForm } from './useClassicForm';
import { useSimpleForm, type SimpleForm } from './useSimpleForm';

export interface SetupForm {
  readonly mode: WatchMode;
  readonly setMode: (mode: WatchMode) => void;
  readonly simple: SimpleForm;
  readonly classic: ClassicForm;
  /** The mark of this anchoring. */
  readonly drop: AnchorDrop | null;
  readonly zones: readonly Zone[];
  readonly setZones: (zones: readonly Zone[]) => void;
  /** The values that the chain helper opens with. */
  readonly planInput: Partial<ChainPlanInput>;
  readonly applyPreset: (preset: SetupPreset) => void;
  /** Null while the form of the current mode is incomplete. */
  readonly setup: WatchSetup | null;
  /** The values to remember if `setup` is started. */
  readonly nextLastSetup: LastSetup;
}

export function useSetupForm(fix: Fix | null, initialPreset: SetupPreset | null): SetupForm {
  const lastSetup = useWatchModel((model) => model.lastSetup);
  const drop = useNearbyDrop();
  // A mark gives a measured radius, which is more reliable than the remembered chain length.
  const [mode, setMode] = useState(drop && !initialPreset ? 'simple' : lastSetup.mode);
  const [preset, setPreset] = useState(initialPreset);
  const [zones, setZones] = useState<readonly Zone[]>([]);
  const simple = useSimpleForm(fix, drop, preset);
  const classic = useClassicForm(fix, drop, preset);

  function applyPreset(newPreset: SetupPreset): void {
    setPreset(newPreset);
    simple.chooseRadius(null);
    if (newPreset.chainM !== null) classic.chain.setValue(newPreset.chainM);
    if (newPreset.depthM !== null) classic.depth.setValue(newPreset.depthM);
  }

  const modeSetup = (mode === 'simple' ? simple : classic).setup;
  const setup = modeSetup && { ...modeSetup, zones };
  const choices = { chosenRadiusM: simple.chosenRadiusM, bearingReference: classic.bearingReference };
  const depthM = mode === 'classic' ? classic.depth.value : preset?.depthM;

  return {
    mode,
    setMode,
    simple,
    classic,
    drop,
    zones,
    setZones,
    planInput: { ...preset?.planInput, depthM: depthM ?? undefined },
    applyPreset,
    setup,
    nextLastSetup: setup ? updateLastSetup(lastSetup, setup, choices) : lastSetup,
  };
}
