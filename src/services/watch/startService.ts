import uuid from 'react-native-uuid';

import { listDropRecords, selectNearbyDrop } from '../../lib/anchorDrop';
import { LAST_SETUP } from '../../lib/db/storedValues';
import { DEFAULT_SETUP, type LastSetup } from '../../lib/lastSetup';
import { findMissingAccess } from '../../lib/readiness';
import { selectWatchSettings } from '../../lib/settings';
import { createWatch } from '../../lib/watch/createWatch';
import type { WatchSetup } from '../../lib/watch/types';
import type { DropService } from '../dropService';
import type { IdleTasks } from '../idleTasks';
import type { WatchOutputs } from '../outputs/watchOutputs';
import type { PositionService } from '../positionService';
import type { ServiceDependencies } from '../serviceDependencies';
import { startLocationUpdates } from './startLocationUpdates';
import type { WatchSession } from './watchSession';

export type StartResult = 'started' | 'noAccess' | 'noFix';

export interface StartService {
  /** Loads the values that Set Watch opens with. */
  loadLastSetup(): Promise<void>;
  /** Rejects if the location task does not start. A failed write does not prevent the watch. */
  startWatch(setup: WatchSetup, lastSetup?: LastSetup): Promise<StartResult>;
}

interface StartParts {
  readonly session: WatchSession;
  readonly outputs: WatchOutputs;
  readonly idleTasks: IdleTasks;
  readonly position: PositionService;
  readonly drop: DropService;
}

export function createStartService(dependencies: ServiceDependencies, parts: StartParts): StartService {
  const { devices, database, stores, settings, faults } = dependencies;
  const { session, outputs, idleTasks, position } = parts;

  async function startWatch(setup: WatchSetup): Promise<StartResult> {
    if (session.getRunner()) return 'started';
    if (findMissingAccess(await devices.fixSource.getAccess())) return 'noAccess';
    const fix = position.getCurrentFix();
    if (!fix) return 'noFix';

    await idleTasks.prepareForWatch();
    await startLocationUpdates(dependencies);
    await session.discardLostWatch();
    const { state, records } = createWatch({
      id: uuid.v4(),
      logEntryId: uuid.v4(),
      setup,
      settings: selectWatchSettings(settings.getSettings()),
      fix,
      nowMs: devices.clock.getTimeMs(),
    });
    // The watchdog comes first, so that a kill never leaves a stored watch without one.
    await outputs.ensureWatchdog(state);
    const drop = selectNearbyDrop(await parts.drop.takeDrop(), fix);
    await session.runNewWatch({
      state,
      records: [...records, ...(drop ? listDropRecords(drop, state.startedAtMs) : [])],
    });
    await outputs.applyNotifications(state, true);
    return 'started';
  }

  return {
    async loadLastSetup() {
      stores.watch.setState({ lastSetup: (await LAST_SETUP.read(database)) ?? DEFAULT_SETUP });
    },
    async startWatch(setup, lastSetup) {
      const result = await session.runQueued(() => startWatch(setup));
      if (result === 'started' && lastSetup) {
        stores.watch.setState({ lastSetup });
        await faults.runAndReportFault('internal', () => LAST_SETUP.write(database, lastSetup));
      }
      return result;
    },
  };
}
