import { useMemo, type ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { countPlaces } from '../../../lib/log/places';
import { computeTotals } from '../../../lib/log/totals';
import type { EntrySummary } from '../../../lib/log/types';
import { HOUR_MS } from '../../../lib/time';
import { StatRow, StatTile } from '../../../ui/StatTile';
import { useMinuteClock } from '../useMinuteClock';

export function TotalsRow({ entries }: { readonly entries: readonly EntrySummary[] }): ReactElement {
  const { t, formatNumber } = useTranslator();
  const nowMs = useMinuteClock();
  const { nightCount, durationMs } = useMemo(() => computeTotals(entries, nowMs), [entries, nowMs]);
  const placeCount = useMemo(() => countPlaces(entries), [entries]);
  const hourCount = Math.round(durationMs / HOUR_MS);
  return (
    <StatRow>
      <StatTile label={t('log.nights')} value={formatNumber(nightCount)} />
      <StatTile label={t('log.atAnchor')} value={formatNumber(hourCount)} unit={t('units.hours')} />
      <StatTile label={t('log.places')} value={formatNumber(placeCount)} />
    </StatRow>
  );
}
