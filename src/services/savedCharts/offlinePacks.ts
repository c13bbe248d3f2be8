import type { PackRequest } from '../../lib/savedCharts/packs';

/** The map's store of tiles for use without a network. It is not in `Devices`, which the location task loads. */
export interface OfflinePacks {
  /** Resolves to the size in bytes of each complete pack, by its identifier. */
  listCompletePacks(): Promise<ReadonlyMap<string, number>>;
  /**
   * Resolves to the size in bytes once the pack is complete. `onProgress` receives a fraction from 0 to 1. If `signal`
   * aborts, deletes the pack and rejects.
   */
  downloadPack(request: PackRequest, onProgress: (fraction: number) => void, signal: AbortSignal): Promise<number>;
  /** Does nothing if the pack does not exist. */
  deletePack(packId: string): Promise<void>;
  getFreeBytes(): number;
}

/** Loads the map's library on the first call. */
export type LoadOfflinePacks = () => Promise<OfflinePacks>;
