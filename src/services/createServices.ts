import { resolveLocale } from '../i18n/resolveLocale';
import { createTranslator } from '../i18n/translator';
import { createDatabase } from '../lib/db/database';
import { DEFAULT_SETTINGS } from '../lib/settings';
import { createStores } from '../store/stores';
import { createBackupService, type BackupService } from './backup/backupService';
import type { Devices } from './devices';
import { createDropService, type DropService } from './dropService';
import { createFaultService } from './faultService';
import { createForegroundService, type ForegroundService } from './foregroundService';
import { combineIdleTasks } from './idleTasks';
import { createLogService, type LogService } from './log/logService';
import { createNightCheckService, type NightCheckService } from './nightCheckService';
import { createWatchOutputs } from './outputs/watchOutputs';
import { createPhoneStatusService, type PhoneStatusService } from './phoneStatusService';
import { createPositionService, type PositionService } from './positionService';
import type { ServiceDependencies } from './serviceDependencies';
import { createSettingsService } from './settingsService';
import { createTestAlarmService, type TestAlarmService } from './testAlarmService';
import { createStartService, type StartService } from './watch/startService';
import { createWatchService, type WatchService } from './watch/watchService';
import { createWatchSession } from './watch/watchSession';

export interface Services extends ServiceDependencies {
  readonly watch: WatchService;
  readonly start: StartService;
  readonly drop: DropService;
  readonly position: PositionService;
  readonly testAlarm: TestAlarmService;
  readonly nightCheck: NightCheckService;
  readonly phoneStatus: PhoneStatusService;
  readonly log: LogService;
  readonly backup: BackupService;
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

  const outputs = createWatchOutputs(dependencies);
  const session = createWatchSession(dependencies, outputs);
  const position = createPositionService(dependencies);
  const drop = createDropService(dependencies, session);
  const testAlarm = createTestAlarmService(session, outputs);
  const nightCheck = createNightCheckService(dependencies, session, drop);
  const idleTasks = combineIdleTasks([drop.idleTask, nightCheck.idleTask], session, outputs);
  const start = createStartService(dependencies, { session, outputs, idleTasks, position, drop });
  const watch = createWatchService(dependencies, { session, outputs, idleTasks });
  const phoneStatus = createPhoneStatusService(dependencies, watch);
  const log = createLogService(dependencies, { watch, position });
  const backup = createBackupService(dependencies, { log, watch, start });
  const foreground = createForegroundService(dependencies, { watch, start, drop, position, phoneStatus, log });

  // A failure here leaves the watchdog unpostponed, so it sounds.
  async function runTask(work: () => Promise<void>): Promise<void> {
    await faults.runAndReportFault('internal', work);
  }
  devices.fixSource.setBackgroundListener({
    onFixes: (fixes) => runTask(() => watch.handleBackgroundFixes(fixes)),
    onError: (error) => runTask(() => watch.handleLocationError(error)),
  });
  devices.notifier.setListener({
    onAcknowledge: (kinds) =>
      runTask(async () => {
        await watch.sendCommand({ type: 'acknowledge', kinds });
        await testAlarm.setTestAlarm(false);
      }),
    onError: (error) => faults.reportFault('notification', error),
    getAcknowledgeTitle: () => settings.getTranslator().t('alarm.acknowledge'),
  });

  return { ...dependencies, watch, start, drop, position, testAlarm, nightCheck, phoneStatus, log, backup, foreground };
}
