import { createContext, type ComponentType } from 'react';

import type { LatLon } from '../../lib/geo/geodesy';
import type { BaseMap } from './BaseMapContext';
import type { Camera, Size } from './camera/mercator';
import type { ChartSources } from './overlay/features';
import type { OverlayLayer } from './overlay/layerTypes';

/** A view fills its parent and draws `layers` over its own base map. It holds no knowledge of the watch. */
export interface ChartViewProps {
  /** A collection keeps its identity until its content changes, so a view re-sends only the changed ones. */
  readonly sources: ChartSources;
  /** Bottom first. The identifiers and their order are constant. */
  readonly layers: readonly OverlayLayer[];
  readonly baseMap: BaseMap;
  /** The view moves here whenever the identity of this object changes. */
  readonly targetCamera: Camera;
  readonly size: Size;
  readonly isInteractive: boolean;
  /** Reports every camera change. `isGesture` is true if the user caused it. */
  readonly onCameraChange: (camera: Camera, isGesture: boolean) => void;
  readonly onPress: (position: LatLon) => void;
}

/** The map that every chart uses. Null selects the SVG plot. */
export const ChartViewContext = createContext<ComponentType<ChartViewProps> | null>(null);
