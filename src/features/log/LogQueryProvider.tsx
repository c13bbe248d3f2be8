import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { WatchState } from '../../lib/watch/types';
import { useServices } from '../../store/ServicesContext';
import { getEntryQueryKey } from './logQueries';

const RUNNING_ENTRY_REFRESH_MS = 30_000;

// The default is a timer, and Android stops timers while the camera or the share sheet covers the app.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryHash }) => console.error(`query ${queryHash} failed`, error),
    }),
    // The log is local: a read needs no network, and an immediate retry would fail in the same way.
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
}

/** Invalidation alone lets a query's first read finish, with data from before the change. */
async function reloadQueries(client: QueryClient): Promise<void> {
  await client.cancelQueries();
  await client.invalidateQueries();
}

function hasEntryChanged(previous: WatchState, watch: WatchState): boolean {
  const getRefreshIndex = ({ nowMs }: WatchState): number => Math.floor(nowMs / RUNNING_ENTRY_REFRESH_MS);
  const loggedFields = ['alarms', 'circle', 'zones'] as const;
  return (
    getRefreshIndex(previous) !== getRefreshIndex(watch) ||
    loggedFields.some((field) => previous[field] !== watch[field])
  );
}

/** Reads again when the log changes, when a watch starts or ends, and while the running watch's entry is open. */
export function LogQueryProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { log, stores } = useServices();
  const [client] = useState(createQueryClient);

  useEffect(() => log.subscribeToChanges(() => void reloadQueries(client)), [client, log]);
  useEffect(
    () =>
      stores.watch.subscribe(({ watch }, { watch: previous }) => {
        if (watch?.id !== previous?.id) void reloadQueries(client);
        else if (watch && previous && hasEntryChanged(previous, watch)) {
          void client.invalidateQueries({ queryKey: getEntryQueryKey(watch.logEntryId) }, { cancelRefetch: false });
        }
      }),
    [client, stores],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
