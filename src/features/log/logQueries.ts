// A costly query is disabled while its screen is covered, and reads again when the screen regains the focus.
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LatLon } from '../../lib/geo/geodesy';
import { isSamePlace, type Place } from '../../lib/log/places';
import type { EntrySummary, LogEntry } from '../../lib/log/types';
import { useServices } from '../../store/ServicesContext';

export function getEntryQueryKey(logEntryId: string): QueryKey {
  return ['entry', logEntryId];
}

/** The earlier result stays while a new `searchText` is looked up. */
export function useEntriesQuery(searchText: string): UseQueryResult<EntrySummary[]> {
  const { log } = useServices();
  return useQuery({
    queryKey: ['entries', searchText],
    queryFn: () => log.listEntries(searchText),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useEntryQuery(logEntryId: string): UseQueryResult<LogEntry | null> {
  const { log } = useServices();
  return useQuery({
    queryKey: getEntryQueryKey(logEntryId),
    queryFn: () => log.readEntry(logEntryId),
    enabled: useIsFocused(),
    // The editor starts from the first result, which must not predate an earlier edit.
    gcTime: 0,
  });
}

export function useThumbnailQuery({ id, endedAtMs }: EntrySummary): UseQueryResult<LatLon[]> {
  const { log } = useServices();
  return useQuery({
    queryKey: ['thumbnail', id],
    queryFn: () => log.readThumbnailTrack(id),
    enabled: useIsFocused(),
    staleTime: endedAtMs === null ? 0 : Infinity,
  });
}

/** The data is null if the file is missing. */
export function usePhotoUriQuery(path: string): UseQueryResult<string | null> {
  const { photoStorage } = useServices().devices;
  return useQuery({ queryKey: ['photoUri', path], queryFn: () => photoStorage.resolveUri(path) });
}

function findCachedPlace(client: QueryClient, position: LatLon): Place | null | undefined {
  return client.getQueriesData<Place | null>({ queryKey: ['place'] }).find(([queryKey, place]) => {
    const cachedPosition = queryKey[1] as LatLon | null;
    return place && cachedPosition && isSamePlace(cachedPosition, position);
  })?.[1];
}

/**
 * Starts with the result of a covered screen, so that the place card does not appear late and shift the layout. It
 * stays enabled while covered, so that this result never describes a deleted or edited entry.
 */
export function usePlaceQuery(position: LatLon | null): UseQueryResult<Place | null> {
  const client = useQueryClient();
  const { log } = useServices();
  return useQuery({
    queryKey: ['place', position],
    queryFn: position ? () => log.readPlaceNear(position) : skipToken,
    placeholderData: position ? (previousPlace) => previousPlace ?? findCachedPlace(client, position) : undefined,
    gcTime: 0,
  });
}
