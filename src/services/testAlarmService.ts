import type { WatchOutputs } from './outputs/watchOutputs';
import type { WatchSession } from './watch/watchSession';

export interface TestAlarmService {
  /** Sounds on the real alarm path. A real alarm ends it. */
  setTestAlarm(isSounding: boolean): Promise<void>;
}

export function createTestAlarmService(session: WatchSession, outputs: WatchOutputs): TestAlarmService {
  return {
    setTestAlarm: (isSounding) =>
      session.runQueued(() => {
        outputs.setTestAlarm(isSounding);
        return outputs.applySound(session.getRunner()?.getState() ?? null);
      }),
  };
}
