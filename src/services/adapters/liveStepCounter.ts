import { Pedometer } from 'expo-sensors';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../lib/time';

/** Longer than any window that is queried. */
const RETENTION_MS = 10 * MINUTE_MS;

export interface StepCounter {
  countSteps(windowMs: number): Promise<number>;
  stop(): void;
}

/**
 * Counts steps from live events, since Android has no step history. The library pauses the sensor in the background and
 * then reports the missed steps in one event, so each foreground period gets a new subscription and a new baseline.
 */
export function createLiveStepCounter(): StepCounter {
  let subscriptions: { remove(): void }[] = [];
  let samples: { readonly timeMs: number; readonly stepCount: number }[] = [];

  function selectSamples(windowMs: number): typeof samples {
    const nowMs = Date.now();
    return samples.filter(({ timeMs }) => timeMs <= nowMs && nowMs - timeMs <= windowMs);
  }

  function unsubscribe(): void {
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
  }

  function subscribe(): void {
    let previousTotal: number | null = null;
    subscriptions = [
      Pedometer.watchStepCount(({ steps: total }) => {
        if (previousTotal !== null && total > previousTotal) {
          samples = [...selectSamples(RETENTION_MS), { timeMs: Date.now(), stepCount: total - previousTotal }];
        }
        previousTotal = total;
      }),
      AppState.addEventListener('change', (state) => {
        if (state !== 'active') unsubscribe();
      }),
    ];
  }

  return {
    async countSteps(windowMs) {
      if (subscriptions.length === 0 && AppState.currentState === 'active') subscribe();
      return selectSamples(windowMs).reduce((sum, { stepCount }) => sum + stepCount, 0);
    },
    stop() {
      unsubscribe();
      samples = [];
    },
  };
}
