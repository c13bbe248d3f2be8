// Sensors are polled when a fix arrives, because no timer or subscription is reliable on a locked phone.
import { findMissingAccess } from '../../lib/readiness';
import { STEP_WINDOW_MS } from '../../lib/watch/rules/carried';
import type { ServiceDependencies } from '../serviceDependencies';
import type { WatchRunner } from './watchRunner';

export async function pollSteps({ devices, faults }: ServiceDependencies, runner: WatchRunner): Promise<void> {
  await faults.runAndReportFault('sensor', async () => {
    const recentStepCount = await devices.stepSource.countRecentSteps(STEP_WINDOW_MS);
    if (recentStepCount > 0) await runner.processEvent({ type: 'steps', recentStepCount });
  });
}

export async function pollBattery({ devices, faults }: ServiceDependencies, runner: WatchRunner): Promise<void> {
  await faults.runAndReportFault('sensor', async () => {
    const { levelPct, isCharging } = await devices.power.getBatteryStatus();
    if (levelPct !== null) await runner.processEvent({ type: 'battery', levelPct, isCharging });
  });
}

/** Resolves to whether access is known to be intact. */
export async function pollLocationAccess(
  { devices, faults }: ServiceDependencies,
  runner: WatchRunner,
): Promise<boolean> {
  let hasAccess = false;
  await faults.runAndReportFault('location', async () => {
    const missingAccess = findMissingAccess(await devices.fixSource.getAccess());
    const problem = missingAccess && (missingAccess === 'serviceOff' ? 'locationOff' : 'permissionRevoked');
    hasAccess = !problem;
    await runner.processEvent({ type: 'locationAccess', problem });
  });
  return hasAccess;
}
