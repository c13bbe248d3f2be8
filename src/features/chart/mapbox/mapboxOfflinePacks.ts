import { offlineManager } from '@rnmapbox/maps';
import { Paths } from 'expo-file-system';

import { PACK_CONTENTS, type PackContent, type PackRequest } from '../../../lib/savedCharts/packs';
import type { OfflinePacks } from '../../../services/savedCharts/offlinePacks';
import { STREETS_SOURCE } from './baseStyle';

const POLL_INTERVAL_MS = 3_000;

/**
 * A pack has to name a hosted style, and takes that style's tilesets and fonts. Light has the fonts of the app's place
 * names, and the only source of Satellite is the app's imagery. No pack names OpenSeaMap, which forbids bulk downloads.
 */
const PACK_SOURCES: Readonly<Record<PackContent, { styleURL: string; tilesets: string[] }>> = {
  chart: { styleURL: 'mapbox://styles/mapbox/light-v11', tilesets: [STREETS_SOURCE.url] },
  imagery: { styleURL: 'mapbox://styles/mapbox/satellite-v9', tilesets: [] },
};

/** Both platforms omit the counts until the first progress. */
interface PackStatus {
  readonly completedResourceCount?: number;
  readonly requiredResourceCount?: number;
  readonly completedResourceSize?: number;
}

/** The reported `state` is "complete", and `percentage` is NaN, while both counts are still 0. */
function getFraction({ completedResourceCount = 0, requiredResourceCount = 0 }: PackStatus): number {
  return requiredResourceCount > 0 ? completedResourceCount / requiredResourceCount : 0;
}

function getCompleteSize(status: PackStatus): number | null {
  return getFraction(status) >= 1 ? (status.completedResourceSize ?? 0) : null;
}

async function listCompletePacks(): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  for (const pack of await offlineManager.getPacks()) {
    // The library keeps listing a pack that failed before the store created it, and then rejects this call.
    const sizeBytes = await pack.status().then(getCompleteSize, () => null);
    if (sizeBytes !== null) sizes.set(pack.name as string, sizeBytes);
  }
  return sizes;
}

/** The library drops events that precede the result of `createPack`, and sends none if every tile was cached. */
function pollStatus(
  packId: string,
  onStatus: (status: PackStatus) => void,
  onError: (error: unknown) => void,
): () => void {
  const interval = setInterval(() => {
    offlineManager
      .getPack(packId)
      .then(async (pack) => pack && onStatus(await pack.status()))
      .catch(onError);
  }, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function loadPack(request: PackRequest, onProgress: (fraction: number) => void, signal: AbortSignal): Promise<number> {
  const { id, content, bounds } = request;
  const { levels } = PACK_CONTENTS[content];
  let stopPolling: (() => void) | undefined;

  return new Promise<number>((resolve, reject) => {
    function handleStatus(status: PackStatus): void {
      const sizeBytes = getCompleteSize(status);
      if (sizeBytes === null) onProgress(getFraction(status));
      else resolve(sizeBytes);
    }
    function handleError(_pack: unknown, { message }: { message: string }): void {
      reject(new Error(message));
    }
    function handleProgress(_pack: unknown, status: PackStatus): void {
      handleStatus(status);
      // At 0 of 0 the library removes both listeners once this one returns, and would then drop a later error.
      if (status.requiredResourceCount === 0) {
        Promise.resolve()
          .then(() => offlineManager.subscribe(id, handleProgress, handleError))
          .catch(reject);
      }
    }
    const options = {
      name: id,
      ...PACK_SOURCES[content],
      bounds: [
        [bounds.east, bounds.north],
        [bounds.west, bounds.south],
      ] as [number[], number[]],
      minZoom: levels[0]!.minZoom,
      maxZoom: levels.at(-1)!.maxZoom,
    };
    const rejectAsAborted = (): void => reject(new Error(`download of pack ${id} was aborted`));

    stopPolling = pollStatus(id, handleStatus, (error) => console.warn(`status of pack ${id} is unavailable`, error));
    offlineManager
      .createPack(options, handleProgress, handleError)
      // The library can delete a pack only after it has been created.
      .then(() => (signal.aborted ? rejectAsAborted() : signal.addEventListener('abort', rejectAsAborted)), reject);
  }).finally(() => {
    stopPolling?.();
    offlineManager.unsubscribe(id);
  });
}

/** Call its methods only after the access token has been set. */
export const MAPBOX_OFFLINE_PACKS: OfflinePacks = {
  listCompletePacks,
  async downloadPack(request, onProgress, signal) {
    // After a restart, `resume` on Android omits the pack's tilesets. A deleted pack's tiles stay cached for the new one.
    await offlineManager.deletePack(request.id);
    try {
      return await loadPack(request, onProgress, signal);
    } catch (error) {
      // Deleting cancels the native download, which on iOS outlives an error of the style pack. `pause` cannot cancel
      // it once `status` has replaced the native record.
      await offlineManager.deletePack(request.id);
      throw error;
    }
  },
  deletePack: (packId) => offlineManager.deletePack(packId),
  getFreeBytes: () => Paths.availableDiskSpace,
};
