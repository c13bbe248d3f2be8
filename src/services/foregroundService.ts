// What runs only while the app has a user interface.
import type { AlarmSoundId } from '../lib/sounds';
import type { RawFix } from '../lib/watch/fix';
import type { Unsubscribe } from './devices';
import type { DropService } from './dropService';
import type { LogService } from './log/logService';
import type { PhoneStatusService } from './phoneStatusService';
import type { PositionService } from './positionService';
import type { ServiceDependencies } from './serviceDependencies';
import type { StartService } from './watch/startService';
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

interface ForegroundParts {
  readonly watch: WatchService;
  readonly start: StartService;
  readonly drop: DropService;
  readonly position: PositionService;
  readonly phoneStatus: PhoneStatusService;
  readonly log: LogService;
}

export function createForegroundService(
  { devices, stores, settings, faults: { reportFault, runAndReportFault } }: ServiceDependencies,
  { watch, start, drop, position, phoneStatus, log }: ForegroundParts,
): ForegroundService {
  function configureNotifications(): Promise<boolean> {
    const { t } = settings.getTranslator();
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
    const fix = position.handleFix(rawFix);
    if (fix) void runAndReportFault('internal', () => drop.recordForegroundFix(fix));
  }

  return {
    refreshApp,
    async openApp() {
      settings.refreshLocale();
      await watch.resumeWatch();
      await runAndReportFault('storage', start.loadLastSetup);
      await configureNotifications();
      // None of these delays the first screen.
      void phoneStatus.refreshStatus();
      void runAndReportFault('internal', () => watch.loadTrack());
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
          void runAndReportFault('internal', watch.resumeWatch);
        } else if (model.settings !== previousModel.settings) {
          void runAndReportFault('internal', watch.applySettings);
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
