import { isFixCurrent, isWellFormedFix, toUsableFix, type Fix, type RawFix } from '../lib/watch/fix';
import type { ServiceDependencies } from './serviceDependencies';

/** The position while no watch runs. A fix is dated by its delivery, because the receiver's clock may lag or lead. */
export interface PositionService {
  /** Returns the fix if it is new and usable. */
  handleFix(rawFix: RawFix): Fix | null;
  /** The latest usable fix, if it was delivered in the last 15 s. */
  getCurrentFix(): Fix | null;
}

export function createPositionService({ devices: { clock }, stores }: ServiceDependencies): PositionService {
  let latestFix: Fix | null = null;
  let latestRawTimeMs: number | null = null;

  return {
    handleFix(rawFix) {
      if (!isWellFormedFix(rawFix)) return null;
      const fix = toUsableFix({ ...rawFix, timeMs: clock.getTimeMs() });
      if (!fix) {
        stores.device.setState({ isSignalWeak: true });
        return null;
      }
      if (rawFix.timeMs === latestRawTimeMs) return null;
      latestFix = fix;
      latestRawTimeMs = rawFix.timeMs;
      stores.device.setState({ fix, nowMs: fix.timeMs, isSignalWeak: false });
      return fix;
    },
    getCurrentFix: () => (latestFix && isFixCurrent(latestFix.timeMs, clock.getTimeMs()) ? latestFix : null),
  };
}
