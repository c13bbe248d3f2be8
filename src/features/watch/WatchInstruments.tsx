import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { StatRow, StatTile } from '../../ui/StatTile';
import { GpsTile } from './GpsTile';
import { useAnchorReadings } from './useAnchorReadings';

export function WatchInstruments(): ReactElement | null {
  const { t, lengthUnit } = useTranslator();
  const readings = useAnchorReadings();
  if (!readings) return null;
  return (
    <StatRow>
      <StatTile label={readings.label} value={readings.distance} unit={lengthUnit} color={readings.color} />
      <StatTile label={t('watch.bearing')} value={readings.bearing} unit={t('units.true')} color={readings.color} />
      <GpsTile />
    </StatRow>
  );
}
