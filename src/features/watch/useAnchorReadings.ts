import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg, computeDistanceM } from '../../lib/geo/geodesy';
import { getAnchorPosition, hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch } from '../../store/hooks';
import { usePalette } from '../../theme/ThemeContext';

/** Below this distance, GPS noise determines the bearing. */
const MIN_BEARING_DISTANCE_M = 1;

export interface AnchorReadings {
  /** Names the target: the best known position of the anchor, or else the centre. */
  readonly label: string;
  readonly distance: string;
  /** Null if the boat is too close to the target. */
  readonly bearingDeg: number | null;
  /** Grey for a stale position. */
  readonly color: string | undefined;
}

export function useAnchorReadings(): AnchorReadings | null {
  const { t, formatLengthValue } = useTranslator();
  const palette = usePalette();
  return useWatch((watch) => {
    const anchorPosition = getAnchorPosition(watch);
    const target = anchorPosition ?? watch.circle.centre;
    const distanceM = computeDistanceM(watch.fix, target);
    return {
      label: t(anchorPosition ? 'watch.toAnchor' : 'watch.toCentre'),
      distance: formatLengthValue(distanceM),
      bearingDeg: distanceM < MIN_BEARING_DISTANCE_M ? null : computeBearingDeg(watch.fix, target),
      color: hasCurrentFix(watch) ? undefined : palette.secondaryText,
    };
  });
}
