import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useServices } from '../store/ServicesContext';
import { useDeviceModel, useWatchModel } from '../store/hooks';

const TICK_INTERVAL_MS = 1_000;

/** Ties the foreground service to the lifetime of the user interface. */
export function ForegroundTasks(): null {
  const { foreground, faults, phoneStatus } = useServices();
  const isWatchRunning = useWatchModel((model) => model.watch !== null);
  const canLocate = useDeviceModel(
    ({ status }) => status?.access?.foreground === 'granted' && status.access.isServiceEnabled,
  );

  useEffect(() => foreground.subscribeToChanges(), [foreground]);

  useEffect(
    () => (canLocate && !isWatchRunning ? foreground.subscribeToPosition() : undefined),
    [foreground, canLocate, isWatchRunning],
  );

  useEffect(() => {
    const interval = setInterval(
      () => void faults.runAndReportFault('internal', foreground.handleTick),
      TICK_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void faults.runAndReportFault('internal', foreground.refreshApp);
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [foreground, faults]);

  useEffect(() => {
    // Android's quick settings switch location and sound while the app stays active. Only Android has this event.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('focus', () => void phoneStatus.refreshStatus());
    return () => subscription.remove();
  }, [phoneStatus]);

  return null;
}
