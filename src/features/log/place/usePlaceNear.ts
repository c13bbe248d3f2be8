import { useMemo, useState } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import { computeDistanceM, type LatLon } from '../../../lib/geo/geodesy';
import type { Place } from '../../../lib/log/places';
import { findTimeZone } from '../../../lib/log/timeZone';
import type { ChartEarlierAnchor } from '../../chart/chartScene';
import { usePlaceQuery } from '../logQueries';

const MIN_LOOKUP_MOVE_M = 100;

export interface NearbyPlace extends Place {
  /** For `ChartScene.earlierAnchors`. */
  readonly earlierAnchors: readonly ChartEarlierAnchor[];
}

/** Follows `position` in steps, so that a swinging boat does not start a look-up with every fix. */
function useLookupPosition(position: LatLon | null | undefined): LatLon | null {
  const [lookupPosition, setLookupPosition] = useState<LatLon | null>(null);
  if (position && (!lookupPosition || computeDistanceM(lookupPosition, position) >= MIN_LOOKUP_MOVE_M)) {
    setLookupPosition({ lat: position.lat, lon: position.lon });
  }
  return position ? lookupPosition : null;
}

/** Null without a position, while the log is read, and if no earlier stay lies near `position`. */
export function usePlaceNear(position: LatLon | null | undefined): NearbyPlace | null {
  const { t, formatDate } = useTranslator();
  const { data: place } = usePlaceQuery(useLookupPosition(position));

  return useMemo(() => {
    if (!place) return null;
    const earlierAnchors = place.anchors.map(({ centre, radiusM, hasDragged, startedAtMs }, index) => {
      const date = formatDate(startedAtMs, 'dayAndMonth', findTimeZone(centre));
      const label = t(hasDragged ? 'place.draggedOn' : 'place.heldOn', { date });
      // Overlapping rings would hide the new circle.
      return { position: centre, hasDragged, label, radiusM: index === 0 ? radiusM : undefined };
    });
    return { ...place, earlierAnchors };
  }, [place, t, formatDate]);
}
