// While no watch runs, other tasks may use the location task and the notifications. Whatever none of them needs is an
// orphan of an earlier watch or process, and is removed.
import type { RawFix } from '../lib/watch/fix';
import type { WatchOutputs } from './outputs/watchOutputs';
import type { WatchSession } from './watch/watchSession';

/** Android can present a notification after the cancel that followed it, so this many ticks repeat Stop's clean-up. */
const CLEAN_UP_TICK_COUNT = 3;

/** Its methods are called on the watch queue, and only while no watch runs. */
export interface IdleTask {
  /** True while the task needs the location task or a notification. It loads the task's stored state if necessary. */
  isActive(): Promise<boolean>;
  /** True if the task schedules the watchdog, which is otherwise an orphan. */
  readonly usesWatchdog: boolean;
  handleFixes(fixes: readonly RawFix[]): Promise<void>;
  /** The app has opened or returned to the foreground, or the settings have changed. */
  resume(): Promise<void>;
  handleTick?(): Promise<void>;
  handleAcknowledgement?(): Promise<void>;
  /** A watch is about to start. */
  prepareForWatch?(): Promise<void>;
}

export interface IdleTasks extends Required<Omit<IdleTask, 'isActive' | 'usesWatchdog'>> {
  handleWatchStopped(): Promise<void>;
}

export function combineIdleTasks(tasks: readonly IdleTask[], session: WatchSession, outputs: WatchOutputs): IdleTasks {
  let cleanUpTickCount = 0;

  async function removeOrphans(): Promise<void> {
    // The watchdog of a lost watch sounds until the user stops that watch.
    if (session.isWatchLost()) return;
    const activeTasks: IdleTask[] = [];
    for (const task of tasks) if (await task.isActive()) activeTasks.push(task);

    if (activeTasks.length === 0) {
      await outputs.stopAllOutputs(session.listMarkers());
    } else if (!activeTasks.some((task) => task.usesWatchdog)) {
      await outputs.stopWatchOutputs();
    }
  }

  async function callTasks(call: (task: IdleTask) => Promise<void> | undefined): Promise<void> {
    for (const task of tasks) await call(task);
  }

  return {
    async handleFixes(fixes) {
      await callTasks((task) => task.handleFixes(fixes));
      await removeOrphans();
    },
    async resume() {
      await removeOrphans();
      await callTasks((task) => task.resume());
    },
    async handleTick() {
      await callTasks((task) => task.handleTick?.());
      if (cleanUpTickCount === 0) return outputs.applySound(null);
      cleanUpTickCount -= 1;
      await removeOrphans();
    },
    async handleAcknowledgement() {
      await callTasks((task) => task.handleAcknowledgement?.());
      await removeOrphans();
    },
    prepareForWatch: () => callTasks((task) => task.prepareForWatch?.()),
    handleWatchStopped() {
      cleanUpTickCount = CLEAN_UP_TICK_COUNT;
      return removeOrphans();
    },
  };
}
