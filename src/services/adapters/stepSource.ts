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

export function createStepSource(): StepSource {
  const counter: StepCounter =
    Platform.OS === 'ios' ? { countSteps: queryStepHistory, stop: () => undefined } : createLiveStepCounter();
  return {
    getPermission,
    async requestPermission() {
      await Pedometer.requestPermissionsAsync();
    },
    async countRecentSteps(windowMs) {
      // Without permission, an iOS query shows the prompt and an Android subscription never delivers.
      return (await getPermission()) === 'granted' ? counter.countSteps(windowMs) : 0;
    },
    stop: counter.stop,
  };
}
