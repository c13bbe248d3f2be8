import { useMemo } from 'react';

import { useTranslator } from '../../../i18n/TranslatorContext';
import type { LatLon } from '../../../lib/geo/geodesy';
import type { Place } from '../../../lib/log/places';
import { findTimeZone } from '../../../lib/log/timeZone';
import type { ChartEarlierAnchor } from '../../chart/chartScene';
import { usePlaceQuery } from '../logQueries';

export interface NearbyPlace extends Place {
  /** For `ChartScene.earlierAnchors`. */
  readonly earlierAnchors: readonly ChartEarlierAnchor[];
}

/** Null without a position, while the log is read, and if no earlier stay lies near `position`. */
export function usePlaceNear(position: LatLon | null | undefined): NearbyPlace | null {
  const { t, formatDate } = useTranslator();
  const { data: place } = usePlaceQuery(position);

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
