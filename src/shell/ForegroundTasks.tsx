import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../store/ServicesContext';
import { useDeviceModel, useWatchModel } from '../store/hooks';

const TICK_INTERVAL_MS = 1_000;

/** Ties the foreground service to the lifetime of the user interface. */
export function ForegroundTasks(): null {
  const { foreground, faults } = useServices();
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
    const interval = setInterval(() => void faults.runReported('storage', foreground.handleTick), TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void faults.runReported('storage', foreground.refreshApp);
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [foreground, faults]);

  return null;
}
