import type { LogService } from '../../services/log/logService';
import type { ChartAnchorage } from '../chart/chartScene';
import { useLogQuery } from './useLogQuery';

const NO_ANCHORAGES: readonly ChartAnchorage[] = [];

async function readAnchorages(log: LogService): Promise<readonly ChartAnchorage[]> {
  const entries = await log.listEntries();
  return entries.filter((entry) => entry.endedAtMs !== null).map(({ id, circle }) => ({ id, position: circle.centre }));
}

/** The final centres of earlier watches, newest first. Each `id` is that of the log entry. */
export function useAnchorages(): readonly ChartAnchorage[] {
  return useLogQuery(readAnchorages).data ?? NO_ANCHORAGES;
}
