import { useLayoutEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { scaleCamera, unprojectOffset, type Camera, type PixelOffset } from '../camera/mercator';
import type { ChartViewProps } from '../ChartViewContext';

const MAX_TAP_DISTANCE_PX = 10;

interface PlotCameraState {
  readonly targetCamera: Camera;
  readonly camera: Camera;
}

/** Gives the plot what a map library has built in: a camera that pans, pinches and reports taps. */
export function usePlotCamera(props: ChartViewProps): { camera: Camera; gesture: ComposedGesture } {
  const { targetCamera, size, isInteractive, onCameraChange, onPress } = props;
  const [state, setState] = useState<PlotCameraState>({ targetCamera, camera: targetCamera });
  if (state.targetCamera !== targetCamera) setState({ targetCamera, camera: targetCamera });

  useLayoutEffect(() => onCameraChange(state.camera, state.camera !== state.targetCamera), [state, onCameraChange]);

  const moveCamera = (move: (camera: Camera) => Camera): void =>
    setState((current) => ({ ...current, camera: move(current.camera) }));
  const toOffset = (x: number, y: number): PixelOffset => ({ x: x - size.width / 2, y: y - size.height / 2 });

  const pan = Gesture.Pan()
    .withTestId('chart-plot-pan')
    .enabled(isInteractive)
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MAX_TAP_DISTANCE_PX)
    .onChange(({ changeX, changeY }) =>
      moveCamera((camera) => ({ ...camera, centre: unprojectOffset(camera, { x: -changeX, y: -changeY }) })),
    );
  const pinch = Gesture.Pinch()
    .withTestId('chart-plot-pinch')
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((camera) => scaleCamera(camera, scaleChange, toOffset(focalX, focalY))),
    );
  const tap = Gesture.Tap()
    .withTestId('chart-plot-tap')
    .enabled(isInteractive)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => onPress(unprojectOffset(state.camera, toOffset(x, y))));

  return { camera: state.camera, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap) };
}
