import type { RawFix } from '../../src/lib/watch/fix';
import { MAX_REPLAY_DURATION_S, type ReplayInput } from './replayInput';

/** A timestamp that is at most this far behind the clock is a repeated fix, not a clock step. */
const MAX_REPEAT_AGE_S = 60;

export interface Delivery {
  readonly deviceTimeMs: number;
  readonly fix: RawFix;
}

/**
 * A replay file has no delivery times, so the device clock follows the timestamps. A lasting jump in them is a clock
 * step; a single misdated or repeated fix leaves the clock where it is.
 */
export function listDeliveries(fixes: ReplayInput['fixes']): Delivery[] {
  let clockS = 0;
  return fixes.map(({ timeS, lat, lon, accuracyM, speedMs }, index) => {
    const nextTimeS = fixes[index + 1]?.timeS;
    const isMisdatedForward = nextTimeS !== undefined && nextTimeS >= clockS && nextTimeS < timeS - MAX_REPEAT_AGE_S;
    const isClockStepBack = index > 0 && timeS < clockS - MAX_REPEAT_AGE_S && (nextTimeS ?? clockS) < clockS;
    if (isClockStepBack || (timeS > clockS && !isMisdatedForward)) clockS = timeS;
    if (clockS > MAX_REPLAY_DURATION_S) {
      throw new Error(`fixes[${index}].timeS: ${timeS} exceeds the maximum of ${MAX_REPLAY_DURATION_S}`);
    }
    const fix = { timeMs: timeS * 1000, lat, lon, accuracyM: accuracyM ?? null, speedMps: speedMs ?? null };
    return { deviceTimeMs: clockS * 1000, fix };
  });
}
