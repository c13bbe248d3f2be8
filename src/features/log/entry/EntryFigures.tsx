import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getLastTimeMs } from '../../../lib/log/replay';
import type { LogEntry } from '../../../lib/log/types';
import { MINUTE_MS } from '../../../lib/time';
import { StatRow, StatTile } from '../../../ui/StatTile';

function formatHoursAndMinutes(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

export function EntryFigures({ entry }: { readonly entry: LogEntry }): ReactElement {
  const { t, formatLengthValue, lengthUnit } = useTranslator();
  const duration = formatHoursAndMinutes(getLastTimeMs(entry) - entry.startedAtMs);
  return (
    <StatRow>
      <StatTile label={t('entry.duration')} value={duration} unit={t('units.hours')} />
      <StatTile label={t('entry.farthest')} value={formatLengthValue(entry.maxDistanceM)} unit={lengthUnit} />
      <StatTile label={t('watch.radius')} value={formatLengthValue(entry.circle.radiusM)} unit={lengthUnit} />
    </StatRow>
  );
}
