import { appendToDisplayTrack } from '../../lib/track/displayTrack';
import { FIX_INTERVAL_MS } from '../../lib/watch/fix';
import { reduceWatch, type WatchEvent } from '../../lib/watch/reduceWatch';
import type { WatchState, WatchTransition } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import type { WatchOutputs } from './watchOutputs';
import { createWatchRecorder } from './watchRecorder';

/** Runs one watch in this runtime. The caller serialises the calls. */
export interface WatchRunner {
  getState(): WatchState;
  /** Resolves to whether the event held a fix that the engine evaluated. */
  processEvent(event: WatchEvent): Promise<boolean>;
  /** True once the end of the watch is in the database. */
  isFinished(): boolean;
}

export function createWatchRunner(
  dependencies: ServiceDependencies,
  outputs: WatchOutputs,
  savedState: WatchState,
): WatchRunner {
  const recorder = createWatchRecorder(dependencies, savedState);
  let state = savedState;
  let isSaved = true;
  let savedAtMs = savedState.nowMs;
  let evaluatedFixCount = 0;

  function publishTransition({ records }: WatchTransition): void {
    if (state.endedAtMs !== null) return dependencies.stores.watch.setState({ watch: null, track: null });
    let { track } = dependencies.stores.watch.getState();
    for (const record of records) {
      if (track && record.type === 'trackPoint') track = appendToDisplayTrack(track, record.fix);
    }
    dependencies.stores.watch.setState({ watch: state, track });
  }

  return {
    getState: () => state,
    isFinished: () => state.endedAtMs !== null && isSaved,
    async processEvent(event) {
      const previousState = state;
      const transition = reduceWatch(previousState, event, dependencies.devices.clock.getTimeMs());
      state = transition.state;
      const hasEvaluatedFix = state.lastFixTimeMs !== previousState.lastFixTimeMs;
      if (hasEvaluatedFix) evaluatedFixCount += 1;

      // Sound comes first, so that a storage failure never suppresses an alarm.
      await outputs.applySound(state);
      await outputs.applyWarnings(previousState, state);

      // The watchdog is brought forward first, so that a kill never leaves a resumed watch with that of its pause.
      if (previousState.pause && !state.pause && state.endedAtMs === null)
        await outputs.applyNotifications(state, false);

      // A new runtime measures a backward clock step from the stored time, so that time must not fall far behind.
      if (!isSaved || hasStoredChange(previousState, state) || state.nowMs - savedAtMs >= FIX_INTERVAL_MS) {
        isSaved = await recorder.saveTransition(transition);
        savedAtMs = state.nowMs;
      }

      if (state.endedAtMs === null) {
        // With failing writes, runtimes that die before a full outside count would reset `outsideCount` indefinitely.
        const canDetectDrag = isSaved || evaluatedFixCount >= state.settings.consecutiveFixes;
        await outputs.applyNotifications(state, hasEvaluatedFix && canDetectDrag);
      } else if (previousState.endedAtMs === null) {
        await outputs.releaseOutputs();
      }

      publishTransition(transition);
      return hasEvaluatedFix;
    },
  };
}

/** Every record comes with a change of state. A change of the time alone does not count. */
function hasStoredChange(previousState: WatchState, state: WatchState): boolean {
  return (Object.keys(state) as (keyof WatchState)[]).some(
    (key) => key !== 'nowMs' && state[key] !== previousState[key],
  );
}
