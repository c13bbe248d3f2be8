import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { FIX_INTERVAL_MS, type RawFix } from '../../lib/watch/fix';
import type { FixSource, LocationAccess } from '../devices';
import { toPermissionState } from './permissionState';

/** Persisted by the system. Renaming it ends a watch that runs during an app update. */
const LOCATION_TASK_NAME = 'anchor-watch-location';
const FOREGROUND_FIX_INTERVAL_MS = 1_000;
/** `kCLErrorLocationUnknown`: iOS has no position yet and keeps trying. */
const IOS_LOCATION_UNKNOWN_CODE = 0;

// Every lower accuracy implies a distance filter on Android, which stops the fixes on a still boat.
const UNFILTERED_UPDATES = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0 } as const;

function toRawFix({ timestamp, coords }: Location.LocationObject): RawFix {
  return {
    // iOS reports fractional milliseconds.
    timeMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? null,
    speedMps: coords.speed ?? null,
  };
}

async function getAccess(): Promise<LocationAccess> {
  const [isServiceEnabled, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    // After "Allow Once", iOS shows no background prompt. The request then resolves after 1.5 s and this reads denied.
    Location.getBackgroundPermissionsAsync(),
  ]);
  // `granted` is also true for approximate location, and iOS reports full accuracy before any permission is given.
  const hasFullAccuracy = foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  return {
    isServiceEnabled,
    foreground: toPermissionState(foreground),
    background: toPermissionState(background),
    isPrecise: foreground.granted && hasFullAccuracy,
  };
}

async function startBackgroundUpdates({ title, body }: { title: string; body: string }): Promise<void> {
  // With location switched off, Android would remove the existing request, add none, and still resolve.
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
  // Called even if the task is registered: a task restored after process death has no foreground service.
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...UNFILTERED_UPDATES,
    // iOS ignores the interval and delivers about one fix per second.
    timeInterval: FIX_INTERVAL_MS,
    // The native default is true, which stops the updates on a still boat.
    pausesUpdatesAutomatically: false,
    // iOS holds a background fix until it is this much newer than the last. With the default of 0, a backward clock
    // step or one future-dated fix would hold back every fix until the timestamps catch up.
    ...(Platform.OS === 'ios' && { deferredUpdatesInterval: Number.MIN_SAFE_INTEGER }),
    activityType: Location.ActivityType.OtherNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
  });
}

async function stopBackgroundUpdates(): Promise<void> {
  // Stopping an unregistered task rejects.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createFixSource(): FixSource {
  return {
    getAccess,
    startBackgroundUpdates,
    stopBackgroundUpdates,
    async requestForegroundAccess() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundAccess() {
      await Location.requestBackgroundPermissionsAsync();
    },
    setBackgroundListener(listener) {
      // The listener is awaited because Android destroys a headless runtime 2 s after the task settles.
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
        if (!error) {
          await listener.onFixes(data.locations.map(toRawFix));
        } else if (error.code !== IOS_LOCATION_UNKNOWN_CODE) {
          await listener.onError(new Error(`Location task failed with code ${error.code}: ${error.message}`));
        }
      });
    },
    async subscribeToFixes(listener) {
      const subscription = await Location.watchPositionAsync(
        // The dialog asks for network location, which is no use at sea, and declining it rejects the subscription.
        { ...UNFILTERED_UPDATES, timeInterval: FOREGROUND_FIX_INTERVAL_MS, mayShowUserSettingsDialog: false },
        (location) => listener(toRawFix(location)),
        (reason) => console.warn(`Foreground location updates ended: ${reason}`),
      );
      return () => subscription.remove();
    },
  };
}
