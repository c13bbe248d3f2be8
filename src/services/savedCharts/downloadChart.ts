import { estimateAreaBytes, estimatePackBytes, listPackRequests, RESERVED_BYTES } from '../../lib/savedCharts/packs';
import type { SavedChart } from '../../lib/savedCharts/savedChart';
import type { OfflinePacks } from './offlinePacks';

export type DownloadState =
  | { readonly kind: 'downloading'; readonly progressPct: number }
  | { readonly kind: 'saved'; readonly sizeBytes: number }
  | { readonly kind: 'interrupted' | 'diskFull' };

/**
 * Downloads the packs of `chart` that are not complete, and resolves to the final state. Calls `onProgress` once per
 * whole percent, because the map reports every tile. Aborts `controller` if the free space falls below the reserve.
 */
export async function downloadChart(
  packs: OfflinePacks,
  chart: SavedChart,
  controller: AbortController,
  onProgress: (progressPct: number) => void,
): Promise<DownloadState> {
  const totalWeight = estimateAreaBytes(chart);
  let completedWeight = 0;
  let progressPct = 0;
  let isDiskFull = packs.getFreeBytes() < RESERVED_BYTES;
  if (isDiskFull) return { kind: 'diskFull' };

  function reportProgress(packWeight: number): void {
    const nextPct = Math.floor((100 * (completedWeight + packWeight)) / totalWeight);
    if (nextPct <= progressPct) return;
    progressPct = nextPct;
    onProgress(progressPct);
    isDiskFull ||= packs.getFreeBytes() < RESERVED_BYTES;
    if (isDiskFull) controller.abort();
  }

  try {
    const completePacks = await packs.listCompletePacks();
    let sizeBytes = 0;
    for (const request of listPackRequests(chart)) {
      const weight = estimatePackBytes(request);
      sizeBytes +=
        completePacks.get(request.id) ??
        (await packs.downloadPack(request, (fraction) => reportProgress(fraction * weight), controller.signal));
      completedWeight += weight;
    }
    return { kind: 'saved', sizeBytes };
  } catch (error) {
    if (!controller.signal.aborted) console.warn(`download of chart ${chart.id} failed`, error);
    // The map's errors have a message and no code, so the cause is measured here.
    return { kind: isDiskFull || packs.getFreeBytes() < RESERVED_BYTES ? 'diskFull' : 'interrupted' };
  }
}
