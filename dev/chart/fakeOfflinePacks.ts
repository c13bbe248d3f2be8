import { estimatePackBytes } from '../../src/lib/savedCharts/packs';
import type { OfflinePacks } from '../../src/services/savedCharts/offlinePacks';
import type { PhoneStore } from '../fakes/phoneState';

export const FAKE_STEP_INTERVAL_MS = 200;
export const FAKE_STEP_COUNT = 25;
const FREE_BYTES = 12_000_000_000;
/** A real pack never has exactly its estimated size. */
const SIZE_RATIO = 0.87;

/** By pack identifier. */
export type FakePackStore = Record<string, { readonly stepCount: number; readonly sizeBytes: number }>;

/** Downloads in real time, and fails when the phone is offline or its disk is full. `onChange` can persist `packs`. */
export function createFakeOfflinePacks(
  phone: PhoneStore,
  packs: FakePackStore = {},
  onChange?: () => void,
): OfflinePacks {
  const isDiskFull = (): boolean => phone.getState().storageFault === 'write';

  async function deletePack(packId: string): Promise<void> {
    delete packs[packId];
    onChange?.();
  }

  return {
    listCompletePacks: async () =>
      new Map(
        Object.entries(packs)
          .filter(([, pack]) => pack.stepCount === FAKE_STEP_COUNT)
          .map(([id, pack]) => [id, pack.sizeBytes]),
      ),
    async downloadPack(request, onProgress, signal) {
      const sizeBytes = Math.round(SIZE_RATIO * estimatePackBytes(request));
      for (let stepCount = (packs[request.id]?.stepCount ?? 0) + 1; stepCount <= FAKE_STEP_COUNT; stepCount++) {
        await new Promise((resolve) => setTimeout(resolve, FAKE_STEP_INTERVAL_MS));
        if (signal.aborted) {
          await deletePack(request.id);
          throw new Error(`download of pack ${request.id} was aborted`);
        }
        if (!phone.getState().isOnline) throw new Error('the network is unreachable');
        if (isDiskFull()) throw new Error('no space left on device');
        packs[request.id] = { stepCount, sizeBytes };
        onChange?.();
        onProgress(stepCount / FAKE_STEP_COUNT);
      }
      return sizeBytes;
    },
    deletePack,
    getFreeBytes: () => (isDiskFull() ? 0 : FREE_BYTES),
  };
}
