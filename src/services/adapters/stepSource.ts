import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PermissionState, StepSource } from '../devices';
import { createLiveStepCounter, type StepCounter } from './liveStepCounter';
import { toPermissionState } from './permissionState';

const QUERY_TIMEOUT_MS = 1_000;

/** iOS only. The history also covers the background, where live updates stop. */
function queryStepHistory(windowMs: number): Promise<number> {
  const endMs = Date.now();
  return new Promise((resolve, reject) => {
    // The query waits for a system service, and a fix must not. iOS runs timers in the background.
    const timeout = setTimeout(
      () => reject(new Error(`Step query timed out after ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    Pedometer.getStepCountAsync(new Date(endMs - windowMs), new Date(endMs))
      .finally(() => clearTimeout(timeout))
      .then(({ steps }) => resolve(steps), reject);
  });
}

async function getPermission(): Promise<PermissionState | 'unavailable'> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  return toPermissionState(await Pedometer.getPermissionsAsync());
}

async function countStepHistory(windowMs: number): Promise<number> {
  // Without permission, a query shows the prompt.
  return (await getPermission()) === 'granted' ? queryStepHistory(windowMs) : 0;
}

export function createStepSource(): StepSource {
  const counter: StepCounter =
    Platform.OS === 'ios' ? { countSteps: countStepHistory, stop: () => undefined } : createLiveStepCounter();
  return {
    getPermission,
    async requestPermission() {
      await Pedometer.requestPermissionsAsync();
    },
    countRecentSteps: counter.countSteps,
    stop: counter.stop,
  };
}
