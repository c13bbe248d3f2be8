import type { StyleProp, ViewStyle } from 'react-native';

import type { LatLon } from '../../lib/geo/geodesy';
import type { Viewport } from './camera/fitCamera';
import type { Camera, Size } from './camera/mercator';
import type { ChartScene } from './chartScene';

/** A position that the user can drag. The camera does not move during a drag. */
export interface ChartHandle {
  /** Must not change during a drag. */
  readonly id: string;
  readonly position: LatLon;
  /** `corner` is a ring, `selected` a filled ring, `move` four arrows and `halo` a tinted disc. */
  readonly kind: 'corner' | 'selected' | 'move' | 'halo';
  /** For screen readers, which move the handle with four actions. */
  readonly label: string;
  readonly onMove?: (position: LatLon) => void;
  readonly onMoveEnd?: () => void;
  readonly onPress?: () => void;
}

export interface ChartProps {
  readonly scene: ChartScene;
  /** A later handle lies above an earlier one. */
  readonly handles?: readonly ChartHandle[];
  /** Lets the user drag the centre of the circle, or move it with a tap. */
  readonly onMoveCentre?: (position: LatLon) => void;
  /** A tap that hit no handle or anchorage. `metresPerPixel` converts a touch tolerance to a distance. */
  readonly onPress?: (position: LatLon, metresPerPixel: number) => void;
  readonly onPressAnchorage?: (id: string) => void;
  /** Called with the first camera, and on every frame of a camera move. */
  readonly onCameraChange?: (camera: Camera, viewport: Viewport) => void;
  /** False passes all touches to the parent, such as a scroll view. */
  readonly isInteractive?: boolean;
  /** Height of the strip at the top that controls cover. */
  readonly topInset?: number;
  /** Size of the area in the top right corner that buttons cover. */
  readonly cornerInset?: Size;
  readonly style?: StyleProp<ViewStyle>;
}
