import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { StatRow, StatTile } from '../../ui/StatTile';
import { describeBearing } from './describeBearing';
import { GpsTile } from './GpsTile';
import { useAnchorReadings } from './useAnchorReadings';

export function WatchInstruments(): ReactElement | null {
  const translator = useTranslator();
  const readings = useAnchorReadings();
  if (!readings) return null;
  return (
    <StatRow>
      <StatTile label={readings.label} value={readings.distance} unit={translator.lengthUnit} color={readings.color} />
      <StatTile {...describeBearing(readings.bearingDeg, translator)} color={readings.color} />
      <GpsTile />
    </StatRow>
  );
}
