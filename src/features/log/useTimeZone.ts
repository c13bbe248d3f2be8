import { useMemo } from 'react';

import { findTimeZone } from '../../lib/log/timeZone';
import type { EntrySummary } from '../../lib/log/types';

/** The time zone of the anchorage, in which all times of `entry` are shown. */
export function useTimeZone({ startPosition }: EntrySummary): string | undefined {
  return useMemo(() => findTimeZone(startPosition), [startPosition]);
}
