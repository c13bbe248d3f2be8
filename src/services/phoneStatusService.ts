import type { PhoneStatus, ReadinessProblem } from '../lib/readiness';
import type { PermissionState } from './devices';
import type { ServiceDependencies } from './serviceDependencies';

export type RemediableProblem = Exclude<ReadinessProblem, 'notCharging' | 'unknown'> | 'motionRefused';

export interface PhoneStatusService {
  /** Reads permissions, power and volume again. Never rejects: a value that cannot be read is null. */
  refreshStatus(): Promise<PhoneStatus>;
  /** Shows the system prompt if there is one to show, and otherwise opens the system settings. */
  applyRemedy(problem: RemediableProblem): Promise<void>;
}

export function createPhoneStatusService({ devices, stores }: ServiceDependencies): PhoneStatusService {
  const { fixSource, notifier, power, stepSource, system, volume } = devices;

  async function refreshStatus(): Promise<PhoneStatus> {
    const { soundId } = stores.settings.getState().settings;
    const [
      access,
      notificationPermission,
      isNotificationSoundEnabled,
      motionPermission,
      powerSaving,
      battery,
      levels,
      isMuted,
    ] = await Promise.all([
      readOrNull(fixSource.getAccess()),
      readOrNull(notifier.getPermission()),
      readOrNull(notifier.isSoundEnabled(soundId)),
      readOrNull(stepSource.getPermission()),
      readOrNull(power.getPowerSaving()),
      readOrNull(power.getBatteryStatus()),
      readOrNull(volume.getLevels()),
      readOrNull(volume.isMuted()),
    ]);
    const status = {
      access,
      notificationPermission,
      isNotificationSoundEnabled,
      motionPermission,
      powerSaving,
      battery,
      volume: levels,
      isMuted,
    };
    stores.device.setState({ status });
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
        return volume.setLevels({ media: 1, alarm: 1 });
    }
  }

  function requestPermission(state: PermissionState | 'unavailable', showPrompt: () => Promise<void>): Promise<void> {
    return state === 'askable' ? showPrompt() : system.openSettings('app');
  }

  return {
    refreshStatus,
    async applyRemedy(problem) {
      await startRemedy(problem);
      await refreshStatus();
    },
  };
}

/** The readiness sheet shows a null value as a failed check. */
function readOrNull<Value>(reading: Promise<Value>): Promise<Value | null> {
  return reading.catch((error: unknown) => {
    console.error('phone status reading failed', error);
    return null;
  });
}
