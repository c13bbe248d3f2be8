import {
  appendDropFix,
  DROP_REMINDER_DELAY_MS,
  isDropExpired,
  isDropRecording,
  type AnchorDrop,
} from '../lib/anchorDrop';
import { ANCHOR_DROP } from '../lib/db/storedValues';
import { isWellFormedFix, toUsableFix, type Fix, type RawFix } from '../lib/watch/fix';
import type { IdleTask } from './idleTasks';
import type { ServiceDependencies } from './serviceDependencies';
import type { WatchSession } from './watch/watchSession';

const DROP_REMINDER_ID = 'reminder';

/** Records "Anchor down" and the drop track that follows it, until a watch starts. */
export interface DropService {
  markDrop(fix: Fix): Promise<void>;
  recordForegroundFix(fix: Fix): Promise<void>;
  clearDrop(): Promise<void>;
  /** Returns the drop and removes it, for the watch that is starting. Call it on the watch queue. */
  takeDrop(): Promise<AnchorDrop | null>;
  readonly idleTask: IdleTask;
}

export function createDropService(dependencies: ServiceDependencies, session: WatchSession): DropService {
  const { devices, database, stores, settings } = dependencies;
  const { runAndReportFault } = dependencies.faults;
  const { clock, fixSource, notifier } = devices;
  /** Undefined until it is read from the database. */
  let currentDrop: AnchorDrop | null | undefined;

  async function loadDrop(): Promise<AnchorDrop | null> {
    if (currentDrop === undefined) {
      currentDrop = await ANCHOR_DROP.read(database);
      stores.watch.setState({ drop: currentDrop });
    }
    return currentDrop;
  }

  async function saveDrop(drop: AnchorDrop | null): Promise<void> {
    currentDrop = drop;
    stores.watch.setState({ drop });
    await runAndReportFault('internal', () =>
      drop ? ANCHOR_DROP.write(database, drop) : ANCHOR_DROP.remove(database),
    );
  }

  async function takeDrop(): Promise<AnchorDrop | null> {
    const drop = await loadDrop();
    if (!drop) return null;
    await saveDrop(null);
    await runAndReportFault('notification', () => notifier.cancel(DROP_REMINDER_ID));
    return drop;
  }

  async function scheduleReminder({ dropFix }: AnchorDrop): Promise<void> {
    // The elapsed time is negative after a backward clock step.
    const elapsedMs = Math.max(0, clock.getTimeMs() - dropFix.timeMs);
    const delayS = Math.ceil((DROP_REMINDER_DELAY_MS - elapsedMs) / 1000);
    if (delayS <= 0) return;
    const { t } = settings.getTranslator();
    await notifier.schedule('reminder', t('drop.reminderBody'), {
      id: DROP_REMINDER_ID,
      title: t('drop.reminderTitle'),
      sound: 'chime',
      trigger: { delayS, repeats: false },
    });
  }

  async function startRecording(): Promise<void> {
    // Without background permission, the fixes of the open app are recorded.
    if ((await fixSource.getAccess()).background !== 'granted') return;
    const { t } = settings.getTranslator();
    await fixSource.startBackgroundUpdates({ title: t('drop.notWatching'), body: t('drop.recording') });
  }

  async function resumeDrop(): Promise<void> {
    const drop = await loadDrop();
    if (drop && isDropExpired(drop, clock.getTimeMs())) await saveDrop(null);
    if (!drop || !isDropRecording(drop, clock.getTimeMs())) return;
    await runAndReportFault('notification', () => scheduleReminder(drop));
    await runAndReportFault('location', startRecording);
  }

  async function recordFixes(rawFixes: readonly RawFix[]): Promise<void> {
    const drop = await loadDrop();
    if (!drop) return;
    const fixes = rawFixes.filter(isWellFormedFix).flatMap((rawFix) => toUsableFix(rawFix) ?? []);
    // The newest fix is dated by its delivery, like the mark.
    const lagMs = clock.getTimeMs() - Math.max(...fixes.map(({ timeMs }) => timeMs));
    const extendedDrop = fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + lagMs })).reduce(appendDropFix, drop);
    if (extendedDrop !== drop) await saveDrop(extendedDrop);
  }

  async function isRecording(): Promise<boolean> {
    const drop = await loadDrop();
    return drop !== null && isDropRecording(drop, clock.getTimeMs());
  }

  return {
    takeDrop,
    markDrop: (fix) =>
      session.runQueued(async () => {
        if (session.getRunner()) return;
        await saveDrop({ dropFix: fix, fixes: [fix] });
        await resumeDrop();
      }),
    recordForegroundFix: (fix) => session.runQueued(() => recordFixes([fix])),
    clearDrop: () =>
      session.runQueued(async () => {
        const wasRecording = await isRecording();
        await takeDrop();
        if (wasRecording) await runAndReportFault('location', () => fixSource.stopBackgroundUpdates());
      }),
    idleTask: { isActive: isRecording, usesWatchdog: false, handleFixes: recordFixes, resume: resumeDrop },
  };
}
