import { VOLUME_BEFORE_ALARM } from '../../lib/db/storedValues';
import { FULL_VOLUME, type VolumeLevels } from '../../lib/readiness';
import type { ServiceDependencies } from '../serviceDependencies';

export interface VolumeOverride {
  raiseVolume(): Promise<void>;
  restoreVolume(): Promise<void>;
}

export function createVolumeOverride({ devices: { volume }, database, faults }: ServiceDependencies): VolumeOverride {
  /** `unknown` in a new runtime: an earlier one may have left the volume raised. */
  let state: 'unknown' | 'raised' | 'restored' = 'unknown';
  let originalLevels: VolumeLevels | null = null;

  return {
    async raiseVolume() {
      if (state === 'raised') return;
      // An alarm must be loud even if the levels cannot be read, and so cannot be restored.
      const levels = await volume.getLevels().catch((error: unknown) => {
        faults.reportFault('sound', error);
        return null;
      });
      await volume.setLevels(FULL_VOLUME);
      state = 'raised';
      if (!levels) return;
      originalLevels = levels;
      await faults.runAndReportFault('storage', async () => {
        originalLevels = (await VOLUME_BEFORE_ALARM.read(database)) ?? levels;
        await VOLUME_BEFORE_ALARM.write(database, originalLevels);
      });
    },
    async restoreVolume() {
      if (state === 'restored') return;
      const levels = originalLevels ?? (await VOLUME_BEFORE_ALARM.read(database));
      if (levels) await volume.setLevels(levels);
      state = 'restored';
      originalLevels = null;
      if (levels) await faults.runAndReportFault('storage', () => VOLUME_BEFORE_ALARM.remove(database));
    },
  };
}
