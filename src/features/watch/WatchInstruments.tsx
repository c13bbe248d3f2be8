import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { StatRow, StatTile } from '../../ui/StatTile';
import { useAnchorReadings } from './useAnchorReadings';

export function WatchInstruments(): ReactElement | null {
  const { t, lengthUnit } = useTranslator();
  const readings = useAnchorReadings();
  if (!readings) return null;
  return (
    <StatRow>
      <StatTile label={t('watch.toAnchor')} value={readings.distance} unit={lengthUnit} color={readings.color} />
      <StatTile label={t('watch.bearing')} value={readings.bearing} unit={t('units.true')} color={readings.color} />
      <AccuracyTile color={readings.color} />
    </StatRow>
  );
}

/** Separate, because the age of the fix changes every second. */
function AccuracyTile({ color }: { readonly color: string | undefined }): ReactElement | null {
  const { t, formatDuration, formatLengthValue, lengthUnit } = useTranslator();
  const tile = useWatch((watch) => ({
    label: t('watch.gps', { age: formatDuration(watch.nowMs - watch.intake.receivedAtMs) }),
    value: `±${formatLengthValue(watch.fix.accuracyM)}`,
  }));
  return tile && <StatTile {...tile} unit={lengthUnit} color={color} />;
}
