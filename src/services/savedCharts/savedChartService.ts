// Downloads run natively and outside the watch's queue. Only adding, renaming and deleting write to the database.
import { Mutex } from 'async-mutex';
import { sum } from 'd3-array';
import uuid from 'react-native-uuid';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { defineAppValue } from '../../lib/db/appValues';
import type { Database } from '../../lib/db/database';
import { listPackRequests } from '../../lib/savedCharts/packs';
import { savedChartSchema, type ChartArea, type SavedChart } from '../../lib/savedCharts/savedChart';
import { downloadChart, type DownloadState } from './downloadChart';
import type { LoadOfflinePacks, OfflinePacks } from './offlinePacks';

/** The names and areas. Whether a chart is complete is always read from the map's store. */
const STORED_CHARTS = defineAppValue<SavedChart[]>('savedCharts', z.array(savedChartSchema));

export interface SavedChartStatus extends SavedChart {
  readonly state: DownloadState;
}

export interface SavedChartsModel {
  readonly phase: 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  readonly charts: readonly SavedChartStatus[];
  readonly freeBytes: number;
}

/** Every method but `loadCharts` rejects if the database or the map's store fails. */
export interface SavedChartService {
  readonly store: StoreApi<SavedChartsModel>;
  /** Reads the charts once, and the free space on every call. */
  loadCharts(): Promise<void>;
  /** Resolves once the download has started. Does nothing if `name` is in use, as after a double tap. */
  addChart(name: string, area: ChartArea): Promise<void>;
  resumeDownload(chartId: string): Promise<void>;
  renameChart(chartId: string, name: string): Promise<void>;
  /** Also cancels a download. */
  deleteChart(chartId: string): Promise<void>;
}

function getStoredState(chart: SavedChart, completePacks: ReadonlyMap<string, number>): DownloadState {
  const sizes = listPackRequests(chart).map(({ id }) => completePacks.get(id));
  return sizes.includes(undefined) ? { kind: 'interrupted' } : { kind: 'saved', sizeBytes: sum(sizes) };
}

export function createSavedChartService(database: Database, loadOfflinePacks: LoadOfflinePacks): SavedChartService {
  const store = createStore<SavedChartsModel>(() => ({ phase: 'loading', charts: [], freeBytes: 0 }));
  const queue = new Mutex();
  const states = new Map<string, DownloadState>();
  const downloads = new Map<string, { readonly controller: AbortController; readonly completion: Promise<void> }>();
  let charts: SavedChart[] = [];
  let loadedPacks: OfflinePacks | undefined;

  function publishCharts(): void {
    store.setState({ charts: charts.map((chart) => ({ ...chart, state: states.get(chart.id)! })) });
  }

  function setDownloadState(chartId: string, state: DownloadState): void {
    states.set(chartId, state);
    publishCharts();
  }

  async function openPacks(): Promise<OfflinePacks> {
    const packs = await loadOfflinePacks();
    const completePacks = await packs.listCompletePacks();
    charts = (await STORED_CHARTS.read(database)) ?? [];
    for (const chart of charts) states.set(chart.id, getStoredState(chart, completePacks));
    return packs;
  }

  function runQueued(work?: (packs: OfflinePacks) => Promise<void> | void): Promise<void> {
    return queue.runExclusive(async () => {
      loadedPacks ??= await openPacks();
      await work?.(loadedPacks);
      publishCharts();
      store.setState({ phase: 'loaded', freeBytes: loadedPacks.getFreeBytes() });
    });
  }

  async function writeCharts(nextCharts: SavedChart[]): Promise<void> {
    await STORED_CHARTS.write(database, nextCharts);
    charts = nextCharts;
  }

  function startDownload(packs: OfflinePacks, chart: SavedChart): void {
    const controller = new AbortController();
    const showProgress = (progressPct: number): void =>
      setDownloadState(chart.id, { kind: 'downloading', progressPct });
    showProgress(0);
    const completion = downloadChart(packs, chart, controller, showProgress).then((state) => {
      downloads.delete(chart.id);
      setDownloadState(chart.id, state);
    });
    downloads.set(chart.id, { controller, completion });
  }

  return {
    store,
    loadCharts: () =>
      runQueued().catch((error: unknown) => {
        console.error('loading the saved charts failed', error);
        store.setState({ phase: 'failed' });
      }),
    addChart: (name, area) =>
      runQueued(async (packs) => {
        if (charts.some((chart) => chart.name === name)) return;
        const chart = { id: uuid.v4(), name, ...area };
        states.set(chart.id, { kind: 'downloading', progressPct: 0 });
        await writeCharts([chart, ...charts]);
        startDownload(packs, chart);
      }),
    resumeDownload: (chartId) =>
      runQueued((packs) => {
        const chart = charts.find(({ id }) => id === chartId);
        if (chart && !downloads.has(chartId)) startDownload(packs, chart);
      }),
    renameChart: (chartId, name) =>
      runQueued(() => writeCharts(charts.map((chart) => (chart.id === chartId ? { ...chart, name } : chart)))),
    deleteChart: (chartId) =>
      runQueued(async (packs) => {
        const chart = charts.find(({ id }) => id === chartId);
        if (!chart) return;
        const download = downloads.get(chartId);
        download?.controller.abort();
        await download?.completion;
        try {
          // The tiles go first, so that a full disk has room for the write.
          for (const { id } of listPackRequests(chart)) await packs.deletePack(id);
          await writeCharts(charts.filter(({ id }) => id !== chartId));
        } catch (error) {
          setDownloadState(chartId, { kind: 'interrupted' });
          throw error;
        }
      }),
  };
}
