// When SQLite cannot be written, the next process must still learn that a watch was stopped, or that one was running.
// The operating system keeps scheduled notifications apart from the database, so a silent weekly reminder to free some
// storage carries that fact in its identifier.
import { DAY_MS } from '../../lib/time';
import type { ServiceDependencies } from '../serviceDependencies';

const PERIOD_S = (7 * DAY_MS) / 1000;
const ID_PREFIX = 'unsaved_';

/** A watch runs that the database does not hold, or holds with an older boundary or as unarmed. */
export const UNSAVED_WATCH_MARKER = `${ID_PREFIX}watch`;

/** The database holds `watchId` as running, but the user has stopped it. */
export function getUnsavedStopMarker(watchId: string): string {
  return `${ID_PREFIX}stop_${watchId}`;
}

/** No method rejects. */
export interface UnsavedMarkers {
  /** Reads the markers of earlier processes. */
  loadMarkers(): Promise<readonly string[]>;
  /** Makes `markers` the only ones. It calls the operating system only for a difference. */
  setMarkers(markers: readonly string[]): Promise<void>;
  listMarkers(): readonly string[];
}

export function createUnsavedMarkers({ devices: { notifier }, settings, faults }: ServiceDependencies): UnsavedMarkers {
  let scheduledMarkers: readonly string[] = [];

  function scheduleMarker(id: string): Promise<void> {
    const { t } = settings.getTranslator();
    const options = { id, title: t('fault.unsavedTitle'), sound: null, trigger: { delayS: PERIOD_S, repeats: true } };
    return notifier.schedule('reminder', t('fault.unsavedBody'), options);
  }

  return {
    async loadMarkers() {
      await faults.runAndReportFault('notification', async () => {
        scheduledMarkers = (await notifier.listScheduledIds()).filter((id) => id.startsWith(ID_PREFIX));
      });
      return scheduledMarkers;
    },
    async setMarkers(markers) {
      await faults.runAndReportFault('notification', async () => {
        for (const id of markers) if (!scheduledMarkers.includes(id)) await scheduleMarker(id);
        for (const id of scheduledMarkers) if (!markers.includes(id)) await notifier.cancel(id);
        scheduledMarkers = markers;
      });
    },
    listMarkers: () => scheduledMarkers,
  };
}
