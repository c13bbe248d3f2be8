import type { ReactElement } from 'react';

import { computeDistanceM, type LatLon } from '../../lib/geo/geodesy';
import { isAnchorSource } from '../../lib/watch/circle';
import { MIN_OFFER_OFFSET_M } from '../../lib/watch/rules/offer';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { useAshoreOverrides } from '../ashore/useAshoreOverrides';
import { Chart } from '../chart/Chart';
import type { ChartProps } from '../chart/chartProps';
import type { ChartScene } from '../chart/chartScene';
import { useWatchScene } from './useWatchScene';

interface Props extends Omit<ChartProps, 'scene'> {
  /** Added to the scene of the running watch, or replacing parts of it. */
  readonly overrides?: ChartScene;
}

/** The located anchor, unless the centre already marks it. */
function getSeparateAnchorPosition({ swing: { estimate }, anchoring, circle }: WatchState): LatLon | null {
  if (!estimate) return null;
  const isAtCentre = computeDistanceM(circle.centre, estimate.position) <= MIN_OFFER_OFFSET_M;
  return isAtCentre && isAnchorSource(anchoring.centreSource) ? null : estimate.position;
}

export function WatchChart({ overrides, ...chartProps }: Props): ReactElement {
  const scene = useWatchScene();
  const ashoreOverrides = useAshoreOverrides();
  const anchorPosition = useWatch(getSeparateAnchorPosition);
  const anchorOverrides = anchorPosition && { isCentreAnchor: false, dropPosition: anchorPosition };
  return <Chart {...chartProps} scene={{ ...scene, ...anchorOverrides, ...ashoreOverrides, ...overrides }} />;
}
