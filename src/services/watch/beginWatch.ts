import uuid from 'react-native-uuid';

import { listDropRecords } from '../../lib/anchorDrop';
import { defineAppValue } from '../../lib/db/appValues';
import { insertWatch } from '../../lib/db/watchRepository';
import { updateLastSetup, type LastSetup } from '../../lib/lastSetup';
import { findAccessGap } from '../../lib/readiness';
import { selectWatchSettings } from '../../lib/settings';
import { createDisplayTrack } from '../../lib/track/displayTrack';
import { isFresh } from '../../lib/watch/fix';
import { startWatch } from '../../lib/watch/startWatch';
import type { WatchSetup, WatchState } from '../../lib/watch/types';
import type { ServiceContext } from '../serviceContext';
import { ANCHOR_DROP, DROP_REMINDER_ID } from './dropRecorder';
import type { WatchOutputs } from './watchOutputs';

export const LAST_SETUP = defineAppValue<LastSetup>('lastSetup');

export type StartRefusal = 'noAccess' | 'noFix';

export function startLocationUpdates({ devices, stores }: ServiceContext): Promise<void> {
  const { t } = stores.settings.getState().translator;
  return devices.fixSource.startBackgroundUpdates({
    title: t('notification.serviceTitle'),
    body: t('notification.serviceBody'),
  });
}

/**
 * Starts the location task and stores a new watch. It rejects if either fails: a watch that exists only in memory
 * would vanish in silence with the process.
 */
export async function beginWatch(
  context: ServiceContext,
  outputs: WatchOutputs,
  setup: WatchSetup,
): Promise<WatchState | StartRefusal> {
  const { devices, database, stores, faults } = context;
  if (findAccessGap(await devices.fixSource.getAccess())) return 'noAccess';
  const { fix } = stores.device.getState();
  if (!fix || !isFresh(fix.timeMs, devices.clock.getTimeMs())) return 'noFix';

  await startLocationUpdates(context);
  const { state, records } = startWatch({
    id: uuid.v4(),
    logEntryId: uuid.v4(),
    setup,
    settings: selectWatchSettings(stores.settings.getState().settings),
    fix,
    nowMs: devices.clock.getTimeMs(),
  });
  const { drop } = stores.watch.getState();
  const lastSetup = updateLastSetup(stores.watch.getState().lastSetup, setup);
  // The watchdog comes first, so that a kill never leaves a stored watch without one.
  await outputs.ensureWatchdog(state);
  await database.runTransaction(async (sql) => {
    await insertWatch(sql, state, [...(drop ? listDropRecords(drop, state.startedAtMs) : []), ...records]);
    await ANCHOR_DROP.remove(sql);
    await LAST_SETUP.write(sql, lastSetup);
  });

  if (drop) await faults.runReported('notification', () => devices.notifier.cancel(DROP_REMINDER_ID));
  stores.watch.setState({ watch: state, track: createDisplayTrack([state.fix]), drop: null, lastSetup });
  return state;
}
