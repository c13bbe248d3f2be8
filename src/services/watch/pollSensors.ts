// Sensors are polled when an event arrives, because no timer or subscription is reliable on a locked phone.
import { findMissingAccess } from '../../lib/readiness';
import { isBatteryReadingDue } from '../../lib/watch/rules/battery';
import { STEP_WINDOW_MS } from '../../lib/watch/rules/suspension';
import type { FaultKind } from '../../store/stores';
import type { ServiceDependencies } from '../serviceDependencies';
import type { WatchRunner } from './watchRunner';

/** Resolves to null if `read` fails. Only the reading is guarded, so an engine error is never a sensor fault. */
function readSensor<Value>(
  { faults }: ServiceDependencies,
  kind: FaultKind,
  read: () => Promise<Value>,
): Promise<Value | null> {
  return read().catch((error: unknown) => {
    faults.reportFault(kind, error);
    return null;
  });
}

export async function pollSteps(dependencies: ServiceDependencies, runner: WatchRunner): Promise<void> {
  const { stepSource } = dependencies.devices;
  const recentStepCount = await readSensor(dependencies, 'sensor', () => stepSource.countRecentSteps(STEP_WINDOW_MS));
  if (recentStepCount) await runner.processEvent({ type: 'steps', recentStepCount });
}

export async function pollBattery(dependencies: ServiceDependencies, runner: WatchRunner): Promise<void> {
  if (!isBatteryReadingDue(runner.getState())) return;
  const status = await readSensor(dependencies, 'sensor', () => dependencies.devices.power.getBatteryStatus());
  if (!status || status.levelPct === null) return;
  await runner.processEvent({ type: 'battery', levelPct: status.levelPct, isCharging: status.isCharging });
}

/** Resolves to whether access is known to be intact. */
export async function pollLocationAccess(dependencies: ServiceDependencies, runner: WatchRunner): Promise<boolean> {
  const access = await readSensor(dependencies, 'location', () => dependencies.devices.fixSource.getAccess());
  if (!access) return false;
  const missingAccess = findMissingAccess(access);
  const problem = missingAccess && (missingAccess === 'serviceOff' ? 'locationOff' : 'permissionRevoked');
  await runner.processEvent({ type: 'locationAccess', problem });
  return !problem;
}
