import uuid from 'react-native-uuid';

import { listDropRecords, selectNearbyDrop } from '../../lib/anchorDrop';
import { ANCHOR_DROP, LAST_SETUP } from '../../lib/db/watchValues';
import { insertWatch } from '../../lib/db/watchRepository';
import { updateLastSetup } from '../../lib/lastSetup';
import { findMissingAccess } from '../../lib/readiness';
import { selectWatchSettings } from '../../lib/settings';
import { createDisplayTrack } from '../../lib/track/displayTrack';
import { isFixCurrent } from '../../lib/watch/fix';
import { startWatch } from '../../lib/watch/startWatch';
import type { WatchSetup, WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import { DROP_REMINDER_ID } from './dropRecorder';
import { startLocationUpdates } from './startLocationUpdates';
import type { WatchOutputs } from './watchOutputs';

export type StartRefusal = 'noAccess' | 'noFix';

/**
 * Starts the location task and stores a new watch. It rejects if either fails: a watch that exists only in memory
 * would be lost with the process, and no alarm would report it.
 */
export async function beginWatch(
  dependencies: ServiceDependencies,
  outputs: WatchOutputs,
  setup: WatchSetup,
): Promise<WatchState | StartRefusal> {
  const { devices, database, stores, faults } = dependencies;
  if (findMissingAccess(await devices.fixSource.getAccess())) return 'noAccess';
  const { fix } = stores.device.getState();
  if (!fix || !isFixCurrent(fix.timeMs, devices.clock.getTimeMs())) return 'noFix';

  await startLocationUpdates(dependencies);
  const { state, records } = startWatch({
    id: uuid.v4(),
    logEntryId: uuid.v4(),
    setup,
    settings: selectWatchSettings(stores.settings.getState().settings),
    fix,
    nowMs: devices.clock.getTimeMs(),
  });
  const { drop } = stores.watch.getState();
  const nearbyDrop = selectNearbyDrop(drop, fix);
  const dropRecords = nearbyDrop ? listDropRecords(nearbyDrop, state.startedAtMs) : [];
  const lastSetup = updateLastSetup(stores.watch.getState().lastSetup, setup);
  // The watchdog comes first, so that a kill never leaves a stored watch without one.
  await outputs.ensureWatchdog(state);
  await database.runTransaction(async (sql) => {
    await insertWatch(sql, state, [...dropRecords, ...records]);
    await ANCHOR_DROP.remove(sql);
    await LAST_SETUP.write(sql, lastSetup);
  });

  if (drop) await faults.runAndReportFault('notification', () => devices.notifier.cancel(DROP_REMINDER_ID));
  stores.watch.setState({ watch: state, track: createDisplayTrack([state.fix]), drop: null, lastSetup });
  return state;
}
