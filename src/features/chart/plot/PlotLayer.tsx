import type { Position } from 'geojson';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { projectToOffset, type Camera, type PixelOffset } from '../camera/mercator';
import { toLatLon, type ChartCollection, type ChartFeature } from '../overlay/features';
import { ICON_PATHS, ICON_SIZE_PX, ICON_STROKE_WIDTH_PX } from '../overlay/icons';
import { getLayerRole, type OverlayLayer } from '../overlay/layerTypes';
import { HatchedPath } from './HatchedPath';
import { formatPolyline } from './svgPath';

interface Props {
  readonly layer: OverlayLayer;
  readonly collection: ChartCollection;
  /** The origin of the drawing's coordinates. */
  readonly camera: Camera;
  /** Points that are farther from the origin on either axis are not drawn. */
  readonly extentPx: number;
}

function listCoordinates({ geometry }: ChartFeature): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

function renderFeature(layer: OverlayLayer, feature: ChartFeature, offsets: PixelOffset[], key: number): ReactElement {
  const { x, y } = offsets[0]!;
  switch (layer.type) {
    case 'fill': {
      const { paint } = layer;
      const path = formatPolyline(offsets);
      const opacity = paint['fill-opacity'];
      if ('fill-pattern' in paint)
        return <HatchedPath key={key} path={path} image={paint['fill-pattern']} opacity={opacity} />;
      return <Path key={key} d={path} fill={paint['fill-color']} opacity={opacity} />;
    }
    case 'line': {
      const { 'line-width': width, 'line-opacity': opacity, 'line-dasharray': dashes } = layer.paint;
      return (
        <Path
          key={key}
          d={formatPolyline(offsets)}
          stroke={layer.paint['line-color']}
          strokeWidth={width}
          strokeOpacity={Array.isArray(opacity) ? feature.properties.opacity : opacity}
          strokeDasharray={dashes?.map((length) => length * width)}
        />
      );
    }
    case 'circle': {
      const { paint } = layer;
      const strokeWidth = paint['circle-stroke-width'] ?? 0;
      return (
        <Circle
          key={key}
          cx={x}
          cy={y}
          r={paint['circle-radius'] + strokeWidth / 2}
          fill={paint['circle-color']}
          fillOpacity={paint['circle-opacity']}
          stroke={paint['circle-stroke-color']}
          strokeWidth={strokeWidth}
        />
      );
    }
    case 'symbol': {
      const scale = layer.layout['icon-size'];
      const halfSize = (scale * ICON_SIZE_PX) / 2;
      return (
        <Path
          key={key}
          d={ICON_PATHS[layer.layout['icon-image']]}
          transform={`translate(${x - halfSize} ${y - halfSize}) scale(${scale})`}
          stroke={layer.paint['icon-color']}
          strokeWidth={ICON_STROKE_WIDTH_PX}
        />
      );
    }
  }
}

export const PlotLayer = memo(function PlotLayer({ layer, collection, camera, extentPx }: Props): ReactElement | null {
  const features = collection.features.filter((feature) => feature.properties.role === getLayerRole(layer));
  const isTransparent = layer.type === 'line' && layer.paint['line-opacity'] === 0;
  if (features.length === 0 || isTransparent) return null;
  return (
    <G testID={`chart-${layer.id}`} fill="none" strokeLinecap="round" strokeLinejoin="round">
      {features.map((feature, index) => {
        const offsets = listCoordinates(feature).map((position) => projectToOffset(camera, toLatLon(position)));
        const { x, y } = offsets[0]!;
        const isCulled = feature.geometry.type === 'Point' && Math.max(Math.abs(x), Math.abs(y)) > extentPx;
        return isCulled ? null : renderFeature(layer, feature, offsets, index);
      })}
    </G>
  );
});
