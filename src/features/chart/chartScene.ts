import type { LatLon } from '../../lib/geo/geodesy';
import type { DisplayTrack } from '../../lib/track/displayTrack';
import type { Circle } from '../../lib/watch/types';

export interface ChartBoat {
  readonly position: LatLon;
  /** Null hides the accuracy ring. */
  readonly accuracyM: number | null;
  readonly lengthM: number;
  /** A stale position is drawn in grey. */
  readonly isStale: boolean;
}

export interface ChartAnchorage {
  readonly id: string;
  readonly position: LatLon;
}

/** What a chart shows. An absent field is not drawn. */
export interface ChartScene {
  readonly boat?: ChartBoat;
  /** The watch circle, with the anchor marker at its centre. */
  readonly circle?: Circle;
  /** Radius of the dashed ring around `circle.centre`. */
  readonly alarmRadiusM?: number;
  /** Draws `circle` in the danger colour. */
  readonly isAlarming?: boolean;
  /** The circle that is still armed while `circle` previews an edit. */
  readonly armedCircle?: Circle;
  /** The circle of a centre offer. It takes the anchor marker, and `circle.centre` becomes a dot. */
  readonly offeredCircle?: Circle;
  /** An anchor marker without a circle: where the anchor was dropped. */
  readonly dropPosition?: LatLon;
  readonly startPosition?: LatLon;
  readonly track?: DisplayTrack;
  /** Not drawn. The camera keeps it in view, so that a track that left the circle shows whole. */
  readonly outermostPosition?: LatLon;
  /** The fall-back from the drop position to the start of the watch. */
  readonly dropTrack?: readonly LatLon[];
  readonly alarmPositions?: readonly LatLon[];
  /** Drawn as an arrow. */
  readonly creep?: { readonly from: LatLon; readonly to: LatLon };
  readonly anchorages?: readonly ChartAnchorage[];
}
