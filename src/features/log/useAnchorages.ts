import { useMemo } from 'react';

import type { EntrySummary } from '../../lib/log/types';
import type { ChartAnchorage } from '../chart/chartScene';
import { useEntriesQuery } from './logQueries';

/** Each `id` is that of the log entry. */
export function toAnchorage({ id, circle }: EntrySummary): ChartAnchorage {
  return { id, position: circle.centre };
}

/** The final centres of earlier watches, newest first. */
export function useAnchorages(): readonly ChartAnchorage[] {
  const { data } = useEntriesQuery('');
  return useMemo(() => (data ?? []).filter((entry) => entry.endedAtMs !== null).map(toAnchorage), [data]);
}
