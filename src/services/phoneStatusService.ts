import { updateChargeTrend, type ChargeTrend } from '../lib/chargeTrend';
import { VOLUME_BEFORE_ALARM } from '../lib/db/storedValues';
import {
  FULL_VOLUME,
  type BatteryState,
  type PhoneStatus,
  type ReadinessProblem,
  type RemediableProblem,
  type VolumeLevels,
} from '../lib/readiness';
import { MINUTE_MS } from '../lib/time';
import type { PermissionState } from './devices';
import type { ServiceDependencies } from './serviceDependencies';
import type { WatchService } from './watch/watchService';

/** During a longer gap between readings, the phone may have been unplugged and plugged in again. */
const MAX_READING_GAP_MS = 5 * MINUTE_MS;

const PROBLEMS_WITHOUT_REMEDY: readonly ReadinessProblem[] = [
  'notCharging',
  'batteryDraining',
  'batteryLow',
  'unknown',
];

export interface PhoneStatusService {
  /** Reads permissions, power and volume again. Never rejects: a value that cannot be read is null. */
  refreshStatus(): Promise<PhoneStatus>;
  /** Shows the system prompt if there is one to show, and otherwise opens the system settings. */
  applyRemedy(problem: RemediableProblem): Promise<void>;
  /** False if only the user can solve `problem`, with a cable, a switch or a settings page that has no link. */
  hasRemedy(problem: ReadinessProblem): problem is ReadinessProblem & RemediableProblem;
}

export function createPhoneStatusService(
  { devices, database, stores, settings }: ServiceDependencies,
  watch: WatchService,
): PhoneStatusService {
  const { clock, fixSource, notifier, power, stepSource, system, volume } = devices;
  let lastCharge: { readonly trend: ChargeTrend | null; readonly readAtMs: number } | null = null;
  let publishedJson: string | null = null;

  async function readBatteryState(): Promise<BatteryState> {
    const { levelPct, isCharging } = await power.getBatteryStatus();
    const nowMs = clock.getTimeMs();
    const recentTrend = lastCharge && nowMs - lastCharge.readAtMs <= MAX_READING_GAP_MS ? lastCharge.trend : null;
    const trend = levelPct === null ? null : updateChargeTrend(recentTrend, { levelPct, isCharging }, nowMs);
    lastCharge = { trend, readAtMs: nowMs };
    // A running watch has also read the battery while the phone was locked.
    const trends = [trend, watch.getState()?.battery.trend];
    return { levelPct, isCharging, isDraining: trends.some((candidate) => candidate?.isLevelFalling) };
  }

  async function readUserVolume(): Promise<VolumeLevels> {
    return (await VOLUME_BEFORE_ALARM.read(database)) ?? volume.getLevels();
  }

  async function raiseUserVolume(): Promise<void> {
    await volume.setLevels(FULL_VOLUME);
    // Otherwise the end of a sounding alarm would restore the low levels.
    if (await VOLUME_BEFORE_ALARM.read(database)) await VOLUME_BEFORE_ALARM.write(database, FULL_VOLUME);
  }

  async function refreshStatus(): Promise<PhoneStatus> {
    const { soundId } = settings.getSettings();
    const status = await resolveFields<PhoneStatus>({
      access: fixSource.getAccess(),
      notificationPermission: notifier.getPermission(),
      isNotificationSoundEnabled: notifier.isSoundEnabled(soundId),
      motionPermission: stepSource.getPermission(),
      powerSaving: power.getPowerSaving(),
      battery: readBatteryState(),
      volume: readUserVolume(),
      isMuted: volume.isMuted(),
    });
    // The status is polled, and an equal one must not render the screens again.
    const json = JSON.stringify(status);
    if (json !== publishedJson) stores.device.setState({ status });
    publishedJson = json;
    return status;
  }

  async function startRemedy(problem: RemediableProblem): Promise<void> {
    switch (problem) {
      case 'serviceOff':
        return system.openSettings('location');
      case 'foreground':
        return requestPermission((await fixSource.getAccess()).foreground, () => fixSource.requestForegroundAccess());
      case 'background':
        return requestPermission((await fixSource.getAccess()).background, () => fixSource.requestBackgroundAccess());
      case 'approximate':
        return system.openSettings('app');
      case 'motionRefused':
        return requestPermission(await stepSource.getPermission(), () => stepSource.requestPermission());
      case 'notificationsRefused':
        return (await notifier.getPermission()) === 'askable'
          ? notifier.requestPermission()
          : system.openSettings('notifications');
      case 'notificationsSilent':
        return system.openSettings('notifications');
      case 'optimised':
        return system.openSettings('batteryOptimisation');
      case 'lowPower':
        return system.openSettings('lowPower');
      case 'muted':
        return system.openSettings('sound');
      case 'volumeLow':
        return raiseUserVolume();
    }
  }

  function requestPermission(state: PermissionState | 'unavailable', showPrompt: () => Promise<void>): Promise<void> {
    return state === 'askable' ? showPrompt() : system.openSettings('app');
  }

  return {
    refreshStatus,
    hasRemedy(problem): problem is ReadinessProblem & RemediableProblem {
      if (problem === 'muted' || problem === 'lowPower') return system.platform === 'android';
      return !PROBLEMS_WITHOUT_REMEDY.includes(problem);
    },
    async applyRemedy(problem) {
      await startRemedy(problem);
      await refreshStatus();
    },
  };
}

/** A reading that fails becomes null, which the readiness sheet shows as a failed check. */
async function resolveFields<Fields>(readings: { [Key in keyof Fields]: Promise<Fields[Key]> }): Promise<Fields> {
  const entries = Object.entries<Promise<unknown>>(readings).map(async ([name, reading]) => {
    try {
      return [name, await reading];
    } catch (error) {
      console.error(`reading the phone's ${name} failed`, error);
      return [name, null];
    }
  });
  return Object.fromEntries(await Promise.all(entries)) as Fields;
}
