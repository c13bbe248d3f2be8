import { Pedometer } from 'expo-sensors';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../lib/time';

/** Longer than any window that is queried. */
const RETENTION_MS = 10 * MINUTE_MS;
/** The library also stops the sensor when Android destroys the activity, for which JavaScript receives no event. */
const MAX_SUBSCRIPTION_AGE_MS = MINUTE_MS;

export interface StepCounter {
  countSteps(windowMs: number): Promise<number>;
  stop(): void;
}

/**
 * Counts steps from live events, since Android has no step history. The library stops the sensor when the activity
 * pauses, but a new subscription registers it in any state (`SensorProxy.kt`), so the next query subscribes again. The
 * first event of a subscription is its baseline, which excludes the steps that were missed before it. Without
 * permission or a pedometer, a subscription receives no event.
 */
export function createLiveStepCounter(): StepCounter {
  let subscriptions: { remove(): void }[] = [];
  let subscribedAtMs = -Infinity;
  let samples: { readonly timeMs: number; readonly stepCount: number }[] = [];

  function selectSamples(windowMs: number): typeof samples {
    const nowMs = Date.now();
    return samples.filter(({ timeMs }) => timeMs <= nowMs && nowMs - timeMs <= windowMs);
  }

  function unsubscribe(): void {
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
    subscribedAtMs = -Infinity;
  }

  function renewSubscription(): void {
    unsubscribe();
    let previousTotal: number | null = null;
    subscriptions = [
      Pedometer.watchStepCount(({ steps: total }) => {
        if (previousTotal !== null && total > previousTotal) {
          samples = [...selectSamples(RETENTION_MS), { timeMs: Date.now(), stepCount: total - previousTotal }];
        }
        previousTotal = total;
      }),
      AppState.addEventListener('change', unsubscribe),
    ];
    subscribedAtMs = Date.now();
  }

  return {
    async countSteps(windowMs) {
      if (Math.abs(Date.now() - subscribedAtMs) >= MAX_SUBSCRIPTION_AGE_MS) renewSubscription();
      return selectSamples(windowMs).reduce((sum, { stepCount }) => sum + stepCount, 0);
    },
    stop() {
      unsubscribe();
      samples = [];
    },
  };
}
