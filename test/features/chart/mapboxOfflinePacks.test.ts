// Runs the library's own offlineManager on a stand-in for its native module, which follows RNMBXOfflineModule.kt.
import '@rnmapbox/maps/setup-jest';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { MAPBOX_OFFLINE_PACKS as packs } from '../../../src/features/chart/mapbox/mapboxOfflinePacks';

const BOUNDS = { west: 11.9, south: 54.4, east: 12, north: 54.5 };
const { OfflineCallbackName, OfflinePackDownloadState } = NativeModules.RNMBXModule;

/** The native tile regions, by name. */
const regions = new Map();
let packCount = 0;

const toNativePack = ({ options }) => ({ bounds: options.bounds, metadata: options.metadata });
const nativeModule = Object.assign(NativeModules.RNMBXOfflineModule, {
  createPack: jest.fn(async (options) => {
    regions.set(options.name, { options, status: { state: 'unknown', percentage: null } });
    return toNativePack({ options });
  }),
  getPacks: async () => [...regions.values()].map(toNativePack),
  async getPackStatus(name) {
    if (!regions.has(name)) throw new Error(`Pack: ${name} not found`);
    return regions.get(name).status;
  },
  deletePack: async (name) => void regions.delete(name),
});

function setProgress(name, completedResourceCount, requiredResourceCount) {
  const isComplete = completedResourceCount === requiredResourceCount;
  regions.get(name).status = {
    name,
    state: isComplete ? OfflinePackDownloadState.Complete : OfflinePackDownloadState.Active,
    percentage: (100 * completedResourceCount) / requiredResourceCount,
    completedResourceCount,
    requiredResourceCount,
    completedResourceSize: 1000 * completedResourceCount,
  };
}

function emitProgress(name, completedCount, requiredCount) {
  setProgress(name, completedCount, requiredCount);
  DeviceEventEmitter.emit(OfflineCallbackName.Progress, { payload: regions.get(name).status });
}

const emitError = (name, message) => DeviceEventEmitter.emit(OfflineCallbackName.Error, { payload: { name, message } });

async function startDownload({
  id = `pack-${++packCount}`,
  content = 'chart',
  controller = new AbortController(),
} = {}) {
  const onProgress = jest.fn();
  const result = packs.downloadPack({ id, content, bounds: BOUNDS }, onProgress, controller.signal).then(
    (sizeBytes) => ({ sizeBytes }),
    (error) => ({ error: error.message }),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { id, onProgress, controller, result };
}

beforeEach(() => jest.useFakeTimers());

test('names the tileset that the chart draws', async () => {
  const { id } = await startDownload();
  expect(regions.get(id).options).toMatchObject({ tilesets: ['mapbox://mapbox.mapbox-streets-v8'], maxZoom: 14 });
});

test.each(['chart', 'imagery'])('requests nothing from OpenSeaMap for a pack of %s', async (content) => {
  const { id } = await startDownload({ content });
  expect(JSON.stringify(regions.get(id).options)).not.toMatch(/openseamap/i);
});

test('passes the north-east and south-west corners', async () => {
  const { id } = await startDownload();
  const corners = JSON.parse(regions.get(id).options.bounds).features.map(({ geometry }) => geometry.coordinates);
  expect(corners).toEqual([
    [12, 54.5],
    [11.9, 54.4],
  ]);
});

test('reports progress as a fraction', async () => {
  const { id, onProgress } = await startDownload();
  emitProgress(id, 1, 4);
  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});

test('resolves to the size of a complete pack', async () => {
  const { id, result } = await startDownload();
  emitProgress(id, 4, 4);
  expect(await result).toEqual({ sizeBytes: 4000 });
});

test('completes with the real size after counts of 0', async () => {
  const { id, result } = await startDownload();
  emitProgress(id, 0, 0);
  emitProgress(id, 4, 4);
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toEqual({ sizeBytes: 4000 });
});

test('completes without any event', async () => {
  const { id, result } = await startDownload();
  setProgress(id, 2, 2);
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toEqual({ sizeBytes: 2000 });
});

test('rejects with the native error', async () => {
  const { id, result } = await startDownload();
  emitError(id, 'Network is unreachable');
  expect(await result).toEqual({ error: 'Network is unreachable' });
});

test('rejects with an error that follows counts of 0', async () => {
  const { id, result } = await startDownload();
  emitProgress(id, 0, 0);
  await jest.advanceTimersByTimeAsync(0);
  emitError(id, 'Network is unreachable');
  expect(await result).toEqual({ error: 'Network is unreachable' });
});

test('stops the native download after an error', async () => {
  const { id, result } = await startDownload();
  emitError(id, 'Style pack failed');
  await result;
  expect(regions.has(id)).toBe(false);
});

test('rejects if the pack cannot be created', async () => {
  nativeModule.createPack.mockRejectedValueOnce(new Error('Invalid bounds'));
  const { result } = await startDownload();
  expect(await result).toEqual({ error: 'Invalid bounds' });
});

test('downloads a failed pack again under the same identifier', async () => {
  const { id, result: failure } = await startDownload();
  emitError(id, 'Network is unreachable');
  await failure;
  const { result } = await startDownload({ id });
  emitProgress(id, 4, 4);
  expect(await result).toEqual({ sizeBytes: 4000 });
});

test('deletes the pack on abort', async () => {
  const { id, controller, result } = await startDownload();
  controller.abort();
  await result;
  expect(regions.has(id)).toBe(false);
});

test('deletes a pack whose download was aborted before it was created', async () => {
  const controller = new AbortController();
  controller.abort();
  const { id, result } = await startDownload({ controller });
  await result;
  expect(regions.has(id)).toBe(false);
});

test('lists only complete packs', async () => {
  regions.clear();
  const complete = await startDownload();
  const partial = await startDownload();
  emitProgress(complete.id, 4, 4);
  emitProgress(partial.id, 1, 4);
  expect(await packs.listCompletePacks()).toEqual(new Map([[complete.id, 4000]]));
});
