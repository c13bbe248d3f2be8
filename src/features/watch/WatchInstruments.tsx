import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg } from '../../lib/geo/geodesy';
import { getCentreDistanceM } from '../../lib/watch/geometry';
import { hasFreshFix } from '../../lib/watch/selectors';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';
import { StatRow, StatTile } from '../../ui/StatTile';

export interface AnchorReadings {
  readonly distance: string;
  readonly bearing: string;
  /** Grey for a stale position. */
  readonly color: string | undefined;
}

export function useAnchorReadings(): AnchorReadings | null {
  const { formatBearing, formatLengthValue } = useTranslator();
  const palette = usePalette();
  return useWatch((watch) => {
    const distanceM = getCentreDistanceM(watch);
    return {
      distance: formatLengthValue(distanceM),
      // On top of the centre, a bearing is only noise.
      bearing: distanceM < 1 ? '–' : formatBearing(computeBearingDeg(watch.fix, watch.circle.centre)),
      color: hasFreshFix(watch) ? undefined : palette.secondaryText,
    };
  });
}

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
    label: t('watch.gps', { age: formatDuration(watch.nowMs - watch.fixReceivedAtMs) }),
    value: `±${formatLengthValue(watch.fix.accuracyM)}`,
  }));
  return tile && <StatTile {...tile} unit={lengthUnit} color={color} />;
}
