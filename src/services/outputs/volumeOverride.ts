import { VOLUME_BEFORE_ALARM } from '../../lib/db/storedValues';
import { FULL_VOLUME, type VolumeLevels } from '../../lib/readiness';
import type { ServiceDependencies } from '../serviceDependencies';

export interface VolumeOverride {
  /** Call it on every event of an alarm: it also raises a volume that was lowered since the last call. */
  raiseVolume(): Promise<void>;
  restoreVolume(): Promise<void>;
}

function isFullVolume({ media, alarm }: VolumeLevels): boolean {
  return media >= FULL_VOLUME.media && (alarm ?? media) >= FULL_VOLUME.media;
}

export function createVolumeOverride({ devices: { volume }, database, faults }: ServiceDependencies): VolumeOverride {
  /** `unknown` in a new runtime: an earlier one may have left the volume raised. */
  let state: 'unknown' | 'raised' | 'restored' = 'unknown';
  /** Used only if the database has no value. */
  let originalLevels: VolumeLevels | null = null;

  async function saveOriginalLevels(levels: VolumeLevels): Promise<void> {
    originalLevels = levels;
    await faults.runAndReportFault('storage', async () => {
      if (!(await VOLUME_BEFORE_ALARM.read(database))) await VOLUME_BEFORE_ALARM.write(database, levels);
    });
  }

  return {
    async raiseVolume() {
      // An alarm must be loud even if the levels cannot be read, and so cannot be restored.
      const levels = await volume.getLevels().catch((error: unknown) => {
        faults.reportFault('sound', error);
        return null;
      });
      const isFirstCall = state !== 'raised';
      state = 'raised';
      await Promise.all([
        isFirstCall && levels && saveOriginalLevels(levels),
        !(levels && isFullVolume(levels)) && volume.setLevels(FULL_VOLUME),
      ]);
    },
    async restoreVolume() {
      if (state === 'restored') return;
      const storedLevels = await VOLUME_BEFORE_ALARM.read(database).catch((error: unknown) => {
        if (!originalLevels) throw error;
        faults.reportFault('storage', error);
        return null;
      });
      const levels = storedLevels ?? originalLevels;
      if (levels) await volume.setLevels(levels);
      state = 'restored';
      originalLevels = null;
      if (levels) await faults.runAndReportFault('storage', () => VOLUME_BEFORE_ALARM.remove(database));
    },
  };
}
