import { resolveLocale } from '../i18n/resolveLocale';
import { createTranslator } from '../i18n/translator';
import { createDatabase } from '../lib/db/database';
import { DEFAULT_SETTINGS } from '../lib/settings';
import { createStores } from '../store/stores';
import type { Devices } from './devices';
import { createFaultService } from './faultService';
import { createForegroundService, type ForegroundService } from './foregroundService';
import { createLogService, type LogService } from './log/logService';
import { createPhoneStatusService, type PhoneStatusService } from './phoneStatusService';
import type { ServiceDependencies } from './serviceDependencies';
import { createSettingsService } from './settingsService';
import { createWatchService, type WatchService } from './watch/watchService';

export interface Services extends ServiceDependencies {
  readonly watch: WatchService;
  readonly phoneStatus: PhoneStatusService;
  readonly log: LogService;
  readonly foreground: ForegroundService;
}

/** Call it while the entry module loads: the background tasks must be defined before their first event. */
export function createServices(devices: Devices): Services {
  const translator = createTranslator(
    resolveLocale('system', devices.system.getLanguageTags()),
    DEFAULT_SETTINGS.units,
  );
  const stores = createStores(devices.clock.getTimeMs(), translator);
  const faults = createFaultService(stores.fault);
  const database = createDatabase(() => devices.openDatabase());
  const settings = createSettingsService({ devices, stores, faults, database }, translator);
  const dependencies = { devices, stores, faults, database, settings };

  const watch = createWatchService(dependencies, settings);
  const phoneStatus = createPhoneStatusService(dependencies);
  const log = createLogService(dependencies);
  const foreground = createForegroundService(dependencies, settings, watch, phoneStatus, log);

  // A failure here leaves the watchdog unpostponed, so it sounds.
  async function runTask(work: () => Promise<void>): Promise<void> {
    await faults.runAndReportFault('storage', work);
  }
  devices.fixSource.setBackgroundListener({
    onFixes: (fixes) => runTask(() => watch.handleBackgroundFixes(fixes)),
    onError: (error) => runTask(() => watch.handleLocationError(error)),
  });
  devices.notifier.setAcknowledgeListener(() =>
    runTask(async () => {
      await watch.sendCommand({ type: 'acknowledge' });
      await watch.setTestAlarm(false);
    }),
  );

  return { ...dependencies, watch, phoneStatus, log, foreground };
}
