import { memo, type ReactElement } from 'react';
import Svg, { Circle as SvgCircle, Path, Rect } from 'react-native-svg';

import { projectToPlane, type LatLon } from '../../lib/geo/geodesy';
import { simplifyTrack } from '../../lib/track/simplifyTrack';
import type { Circle } from '../../lib/watch/types';
import { usePalette } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { formatPolyline } from './plot/svgPath';

const MAX_POINT_COUNT = 200;
/** The share of the size that the circle and the track may span. */
const CONTENT_RATIO = 0.84;

interface Props {
  readonly circle: Circle;
  readonly points: readonly LatLon[];
  readonly size: number;
}

/** A decorative square picture of a watch: its circle, centre and track. */
export const TrackThumbnail = memo(function TrackThumbnail({ circle, points, size }: Props): ReactElement {
  const palette = usePalette();
  const planePoints = simplifyTrack(points, MAX_POINT_COUNT).map((point) => projectToPlane(circle.centre, point));
  const extentM = Math.max(circle.radiusM, ...planePoints.map(({ x, y }) => Math.max(Math.abs(x), Math.abs(y))));
  const middle = size / 2;
  const scale = (middle * CONTENT_RATIO) / extentM;
  const path = formatPolyline(planePoints.map(({ x, y }) => ({ x: middle + x * scale, y: middle - y * scale })));

  return (
    <Svg testID="track-thumbnail" width={size} height={size} aria-hidden>
      <Rect width={size} height={size} rx={RADII.thumbnail} fill={palette.water} />
      <SvgCircle
        cx={middle}
        cy={middle}
        r={circle.radiusM * scale}
        fill="none"
        stroke={palette.primary}
        strokeOpacity={0.7}
      />
      <Path d={path} fill="none" stroke={palette.track} strokeOpacity={0.85} strokeLinejoin="round" />
      <SvgCircle cx={middle} cy={middle} r={2.5} fill={palette.primary} />
    </Svg>
  );
});
