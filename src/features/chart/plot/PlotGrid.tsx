import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { LatLon } from '../../../lib/geo/geodesy';
import { usePalette } from '../../../theme/ThemeContext';
import { projectToOffset, type Camera, type Size } from '../camera/mercator';

const MIN_SPACING_PX = 36;
/** Any fixed position serves: the grid only has to move with the water. */
const GRID_ORIGIN: LatLon = { lat: 0, lon: 0 };

function listLinePositions(origin: number, spacing: number, length: number): number[] {
  const first = ((origin % spacing) + spacing) % spacing;
  return Array.from({ length: Math.ceil(length / spacing) }, (_, index) => first + index * spacing);
}

/** Makes a pan or zoom visible where there is no coast. */
export function PlotGrid({ camera, size }: { readonly camera: Camera; readonly size: Size }): ReactElement {
  const { width, height } = size;
  const spacing = MIN_SPACING_PX * 2 ** (camera.zoom % 1);
  const origin = projectToOffset(camera, GRID_ORIGIN);
  const columns = listLinePositions(origin.x + width / 2, spacing, width).map((x) => `M${x.toFixed(1)} 0V${height}`);
  const rows = listLinePositions(origin.y + height / 2, spacing, height).map((y) => `M0 ${y.toFixed(1)}H${width}`);
  return <Path d={[...columns, ...rows].join('')} stroke={usePalette().outline} strokeOpacity={0.16} fill="none" />;
}
