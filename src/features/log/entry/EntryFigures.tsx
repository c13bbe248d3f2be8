import type { ReactElement } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { getLastTimeMs } from '../../../lib/log/replay';
import type { LogEntry } from '../../../lib/log/types';
import { StatRow, StatTile } from '../../../ui/StatTile';

export function EntryFigures({ entry }: { readonly entry: LogEntry }): ReactElement {
  const { t, formatDuration, formatLengthValue, lengthUnit } = useTranslator();
  return (
    <StatRow>
      <StatTile label={t('entry.duration')} value={formatDuration(getLastTimeMs(entry) - entry.startedAtMs)} />
      <StatTile label={t('entry.farthest')} value={formatLengthValue(entry.maxDistanceM)} unit={lengthUnit} />
      <StatTile label={t('watch.radius')} value={formatLengthValue(entry.circle.radiusM)} unit={lengthUnit} />
    </StatRow>
  );
}
