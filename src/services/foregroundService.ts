// What runs only while the app has a user interface.
import type { AlarmSoundId } from '../lib/sounds';
import { clampFixTime, isWellFormedFix, toUsableFix, type RawFix } from '../lib/watch/fix';
import type { Unsubscribe } from './devices';
import type { LogService } from './log/logService';
import type { PhoneStatusService } from './phoneStatusService';
import type { ServiceDependencies } from './serviceDependencies';
import type { SettingsService } from './settingsService';
import type { WatchService } from './watch/watchService';

export interface ForegroundService {
  /** Restores the running watch. Rejects if the database cannot be read. */
  openApp(): Promise<void>;
  /** Call it whenever the app returns to the foreground. */
  refreshApp(): Promise<void>;
  /** Call it once a second. */
  handleTick(): Promise<void>;
  /** Keeps connectivity current, and passes each change of settings on to the watch and the notifications. */
  subscribeToChanges(): Unsubscribe;
  /** Keeps the position current while no watch runs. Needs foreground location permission. */
  subscribeToPosition(): Unsubscribe;
}

export function createForegroundService(
  { devices, stores, faults: { reportFault, runAndReportFault } }: ServiceDependencies,
  settings: SettingsService,
  watch: WatchService,
  phoneStatus: PhoneStatusService,
  log: LogService,
): ForegroundService {
  function configureNotifications(): Promise<boolean> {
    const { t } = stores.settings.getState().translator;
    const getChannelName = (soundId: AlarmSoundId): string =>
      t('notification.alarmChannel', { sound: t(`sounds.${soundId}`) });
    return runAndReportFault('notification', () =>
      devices.notifier.configure({
        acknowledgeAction: t('alarm.acknowledge'),
        soundChannels: {
          siren: getChannelName('siren'),
          horn: getChannelName('horn'),
          bell: getChannelName('bell'),
          chime: t('notification.warningChannel'),
        },
        statusChannel: t('notification.statusChannel'),
      }),
    );
  }

  async function refreshApp(): Promise<void> {
    stores.device.setState({ nowMs: devices.clock.getTimeMs() });
    settings.refreshLocale();
    await watch.resumeWatch();
    await phoneStatus.refreshStatus();
    void log.runMaintenance();
  }

  function handleFix(rawFix: RawFix): void {
    if (!isWellFormedFix(rawFix)) return;
    const fix = toUsableFix(clampFixTime(rawFix, devices.clock.getTimeMs()));
    stores.device.setState(fix ? { fix, isSignalWeak: false } : { isSignalWeak: true });
    void runAndReportFault('storage', () => watch.handleForegroundFix(rawFix));
  }

  return {
    refreshApp,
    async openApp() {
      settings.refreshLocale();
      await watch.resumeWatch();
      await configureNotifications();
      // None of these delays the first screen.
      void phoneStatus.refreshStatus();
      void runAndReportFault('storage', () => watch.loadTrack());
      void log.runMaintenance();
    },
    handleTick() {
      stores.device.setState({ nowMs: devices.clock.getTimeMs() });
      log.runMaintenanceIfDue();
      return watch.handleTick();
    },
    subscribeToChanges() {
      const unsubscribeFromConnectivity = devices.system.subscribeToConnectivity((isOnline) =>
        stores.device.setState({ isOnline }),
      );
      const unsubscribeFromSettings = stores.settings.subscribe((model, previousModel) => {
        if (model.translator.language !== previousModel.translator.language) {
          void configureNotifications();
          // This also restarts the location task, which alone changes the text of Android's foreground service.
          void runAndReportFault('storage', watch.resumeWatch);
        } else if (model.settings !== previousModel.settings) {
          void runAndReportFault('storage', watch.applySettings);
        }
        // Each sound has its own notification channel, which the user may have silenced.
        if (model.settings.soundId !== previousModel.settings.soundId) void phoneStatus.refreshStatus();
      });
      return () => {
        unsubscribeFromConnectivity();
        unsubscribeFromSettings();
      };
    },
    subscribeToPosition() {
      const subscription = devices.fixSource.subscribeToFixes(handleFix).catch((error: unknown) => {
        reportFault('location', error);
        return null;
      });
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },
  };
}
