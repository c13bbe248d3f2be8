import {
  appendDropFix,
  DROP_REMINDER_DELAY_MS,
  isDropExpired,
  isDropRecording,
  type AnchorDrop,
} from '../../lib/anchorDrop';
import { ANCHOR_DROP } from '../../lib/db/watchValues';
import { clampFixTime, isWellFormedFix, toUsableFix, type Fix, type RawFix } from '../../lib/watch/fix';
import type { ServiceDependencies } from '../serviceDependencies';

export const DROP_REMINDER_ID = 'reminder';

/** Records an anchor drop while no watch runs. The caller serialises the calls. */
export interface DropRecorder {
  markDrop(fix: Fix): Promise<void>;
  recordFixes(fixes: readonly RawFix[]): Promise<void>;
  /** Schedules the reminder and the background fixes of the current drop again, or clears it if expired. Foreground only. */
  resumeDrop(): Promise<void>;
  clearDrop(): Promise<void>;
}

export function createDropRecorder({
  devices,
  database,
  stores,
  faults: { runAndReportFault },
}: ServiceDependencies): DropRecorder {
  const { clock, fixSource, notifier } = devices;

  async function saveDrop(drop: AnchorDrop): Promise<void> {
    stores.watch.setState({ drop });
    await runAndReportFault('storage', () => ANCHOR_DROP.write(database, drop));
  }

  async function clearDrop(): Promise<void> {
    await ANCHOR_DROP.remove(database);
    stores.watch.setState({ drop: null });
  }

  async function resumeDrop(): Promise<void> {
    const { drop } = stores.watch.getState();
    if (drop && isDropExpired(drop, clock.getTimeMs())) await runAndReportFault('storage', clearDrop);
    if (!drop || !isDropRecording(drop, clock.getTimeMs())) return;
    const { t } = stores.settings.getState().translator;

    // The elapsed time is negative after a backward clock step.
    const elapsedMs = Math.max(0, clock.getTimeMs() - drop.dropFix.timeMs);
    const delayS = Math.ceil((DROP_REMINDER_DELAY_MS - elapsedMs) / 1000);
    if (delayS > 0) {
      const trigger = { delayS, repeats: false };
      const options = { id: DROP_REMINDER_ID, title: t('drop.reminderTitle'), sound: 'chime' as const, trigger };
      await runAndReportFault('notification', () => notifier.schedule('reminder', t('drop.reminderBody'), options));
    }
    await runAndReportFault('location', async () => {
      // Without background permission, the fixes of the open app are recorded.
      if ((await fixSource.getAccess()).background !== 'granted') return;
      await fixSource.startBackgroundUpdates({ title: t('drop.notWatching'), body: t('drop.recording') });
    });
  }

  return {
    resumeDrop,
    clearDrop,
    async markDrop(fix) {
      await saveDrop({ dropFix: fix, fixes: [fix] });
      await resumeDrop();
    },
    async recordFixes(rawFixes) {
      const { drop } = stores.watch.getState();
      if (!drop) return;
      const fixes = rawFixes
        .filter(isWellFormedFix)
        .flatMap((rawFix) => toUsableFix(clampFixTime(rawFix, clock.getTimeMs())) ?? []);
      const extendedDrop = fixes.reduce(appendDropFix, drop);
      if (extendedDrop !== drop) await saveDrop(extendedDrop);
    },
  };
}
