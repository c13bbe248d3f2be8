import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { projectToOffset } from '../camera/mercator';
import type { ChartViewProps } from '../ChartViewContext';
import { PlotGrid } from './PlotGrid';
import { PlotLayer } from './PlotLayer';
import { usePlotCamera } from './usePlotCamera';

/** A pan only translates the drawing. It is projected again once it has moved this far. */
const MAX_TRANSLATION_PX = 200;
const MAX_MARKER_RADIUS_PX = 32;

/** Draws the overlay without a base map. It needs no token, network or map library. */
export function PlotChartView(props: ChartViewProps): ReactElement {
  const { sources, layers, size } = props;
  const { camera, gesture } = usePlotCamera(props);

  const [drawingCamera, setDrawingCamera] = useState(camera);
  const { x, y } = projectToOffset(camera, drawingCamera.centre);
  const isOutdated = drawingCamera.zoom !== camera.zoom || Math.hypot(x, y) > MAX_TRANSLATION_PX;
  if (isOutdated && drawingCamera !== camera) setDrawingCamera(camera);
  const extentPx = Math.max(size.width, size.height) / 2 + MAX_TRANSLATION_PX + MAX_MARKER_RADIUS_PX;

  return (
    <GestureDetector gesture={gesture}>
      <View testID="chart-plot" collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          <PlotGrid camera={camera} size={size} />
          <G transform={`translate(${size.width / 2 + x} ${size.height / 2 + y})`}>
            {layers.map((layer) => (
              <PlotLayer
                key={layer.id}
                layer={layer}
                collection={sources[layer.source]}
                camera={drawingCamera}
                extentPx={extentPx}
              />
            ))}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
