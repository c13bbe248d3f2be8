import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg } from '../../lib/geo/geodesy';
import { getCentreDistanceM } from '../../lib/watch/boundary';
import { hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';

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
      color: hasCurrentFix(watch) ? undefined : palette.secondaryText,
    };
  });
}
