import { isFixCurrent, type Fix } from '../../lib/watch/fix';
import { useDeviceModel, useSettings } from '../../store/hooks';
import type { ChartBoat } from '../chart/chartScene';

export interface LivePosition {
  /** The latest usable fix, of any age. */
  readonly fix: Fix | null;
  /** `fix` if it was delivered recently enough for Start. */
  readonly currentFix: Fix | null;
  readonly boat: ChartBoat | undefined;
}

/** The position while no watch runs. */
export function useLivePosition(): LivePosition {
  const { boatLengthM } = useSettings();
  const { fix, isStale } = useDeviceModel((model) => ({
    fix: model.fix,
    isStale: !model.fix || !isFixCurrent(model.fix.timeMs, model.nowMs),
  }));
  return {
    fix,
    currentFix: isStale ? null : fix,
    boat: fix ? { position: fix, accuracyM: fix.accuracyM, lengthM: boatLengthM, isStale } : undefined,
  };
}
