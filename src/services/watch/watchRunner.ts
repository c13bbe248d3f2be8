import { FIX_INTERVAL_MS } from '../../lib/watch/fix';
import { hasEvaluatedFix } from '../../lib/watch/intake';
import { reduceWatch, type WatchEvent } from '../../lib/watch/reduceWatch';
import type { WatchState } from '../../lib/watch/types';
import type { WatchOutputs } from '../outputs/watchOutputs';
import type { ServiceDependencies } from '../serviceDependencies';
import type { LiveTrack } from './liveTrack';
import type { WatchStorage } from './watchStorage';

/** Runs one watch in this runtime. The caller serialises the calls. */
export interface WatchRunner {
  getState(): WatchState;
  /** Resolves to whether the event held a fix that the engine evaluated. Rejects only if the engine throws. */
  processEvent(event: WatchEvent): Promise<boolean>;
}

export interface RunnerParts {
  readonly outputs: WatchOutputs;
  readonly storage: WatchStorage;
  readonly liveTrack: LiveTrack;
}

export function createWatchRunner(
  { devices, stores }: ServiceDependencies,
  { outputs, storage, liveTrack }: RunnerParts,
  initialState: WatchState,
): WatchRunner {
  let state = initialState;
  let isSaved = !storage.hasBacklog();
  let saveAttemptTimeMs = initialState.nowMs;
  let evaluatedFixCount = 0;

  return {
    getState: () => state,
    async processEvent(event) {
      const previousState = state;
      const transition = reduceWatch(previousState, event, devices.clock.getTimeMs());
      state = transition.state;
      const isFixEvaluated = hasEvaluatedFix(previousState, state);
      if (isFixEvaluated) evaluatedFixCount += 1;
      const isRunning = state.endedAtMs === null;

      // Sound comes first, so that a storage failure never suppresses an alarm.
      await outputs.applySound(state);
      await outputs.applyWarnings(previousState, state);

      // The watchdog is brought forward first, so that a kill never leaves a re-armed watch with a distant watchdog.
      if (isRunning && isDisarmed(previousState) && !isDisarmed(state)) await outputs.applyNotifications(state, false);

      storage.addTransition(transition);
      // A new runtime measures a backward clock step from the stored time, so that time must not fall far behind.
      const isTimeStale = state.nowMs - saveAttemptTimeMs >= FIX_INTERVAL_MS;
      if (hasStoredChange(previousState, state) || isTimeStale || storage.hasBacklog()) {
        isSaved = await storage.saveWatches();
        saveAttemptTimeMs = state.nowMs;
      }

      // With failing writes, runtimes that die before a full outside count would restart that count indefinitely.
      const canDetectDrag = isSaved || evaluatedFixCount >= state.settings.consecutiveFixes;
      if (isRunning) await outputs.applyNotifications(state, isFixEvaluated && canDetectDrag);

      stores.watch.setState({ watch: isRunning ? state : null });
      liveTrack.applyTransition(transition);
      return isFixEvaluated;
    },
  };
}

function isDisarmed({ pause, away }: WatchState): boolean {
  return pause !== null || away !== null;
}

/** Every record comes with a change of state. A change of the time alone does not count. */
function hasStoredChange(previousState: WatchState, state: WatchState): boolean {
  return (Object.keys(state) as (keyof WatchState)[]).some(
    (key) => key !== 'nowMs' && state[key] !== previousState[key],
  );
}
