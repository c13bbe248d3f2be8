import type { LatLon } from '../../lib/geo/geodesy';
import type { DisplayTrack } from '../../lib/track/displayTrack';
import type { Circle } from '../../lib/watch/types';
import type { Zone } from '../../lib/watch/zone';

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

/** The anchor position of an earlier watch. */
export interface ChartEarlierAnchor {
  readonly position: LatLon;
  readonly hasDragged: boolean;
  readonly label: string;
  /** Radius of a dotted ring around `position`. */
  readonly radiusM?: number;
}

/** The user is ashore. `ChartScene.boat` is then the position at which the boat was left. */
export interface ChartAway {
  /** Null if the phone has no position. */
  readonly walkerPosition: LatLon | null;
  /** Draws the walker in grey. */
  readonly isStale: boolean;
  /** Shown above the circle. */
  readonly boatLabel: string;
}

/** What a chart shows. An absent field is not drawn. */
export interface ChartScene {
  readonly boat?: ChartBoat;
  readonly circle?: Circle;
  /** Draws an anchor at `circle.centre` and points the hull at it. Otherwise the centre is a plain ring. */
  readonly isCentreAnchor?: boolean;
  /** Radius of the dashed ring around `circle.centre`. */
  readonly alarmRadiusM?: number;
  /** Draws `circle` in the danger colour. */
  readonly isAlarming?: boolean;
  /** The circle that is still armed while `circle` previews an edit. */
  readonly armedCircle?: Circle;
  /** The circle of a centre offer. It takes the anchor marker, and `circle.centre` becomes a dot. */
  readonly offeredCircle?: Circle;
  /** Hatched, each with its name. */
  readonly zones?: readonly Zone[];
  /** The zone that is being edited or that raised the alarm. It gets a heavier outline. */
  readonly selectedZoneId?: string;
  /** The zones that are still armed while `zones` previews an edit. */
  readonly armedZones?: readonly Zone[];
  /** An anchor marker without a circle: where the anchor was dropped. */
  readonly dropPosition?: LatLon;
  readonly startPosition?: LatLon;
  readonly track?: DisplayTrack;
  /** Not drawn. The camera keeps it in view, so that a track that left the circle shows whole. */
  readonly outermostPosition?: LatLon;
  /** Not drawn. The camera keeps them in view, and then moves only when one would leave it. For editors. */
  readonly fitPositions?: readonly LatLon[];
  /** The track from the drop position to the start of the watch. */
  readonly dropTrack?: readonly LatLon[];
  readonly alarmPositions?: readonly LatLon[];
  /** Positions at which the anchor did not hold during this watch. */
  readonly failedPositions?: readonly LatLon[];
  /** Newest first: a label that would overlap an earlier one is omitted. */
  readonly earlierAnchors?: readonly ChartEarlierAnchor[];
  /** Drawn as an arrow. */
  readonly creep?: { readonly from: LatLon; readonly to: LatLon };
  /** Direction of the boat's movement, drawn as an arrow from the boat. */
  readonly driftBearingDeg?: number;
  readonly away?: ChartAway;
  /** The camera fits all of them if the scene has no boat, circle or drop position. */
  readonly anchorages?: readonly ChartAnchorage[];
}

/** Returns the position of the anchor marker, or undefined if the scene has no known anchor. */
export function getAnchorMarkerPosition(scene: ChartScene): LatLon | undefined {
  const { offeredCircle, circle, isCentreAnchor, dropPosition } = scene;
  return offeredCircle?.centre ?? (isCentreAnchor ? circle?.centre : undefined) ?? dropPosition;
}
