import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LatLon } from '../../lib/geo/geodesy';
import { clampToRange } from '../../lib/limits';
import { projectToOffset, unprojectOffset, type Camera, type Size } from './camera/mercator';

const HANDLE_SIZE = 56;

interface Props {
  /** Where the anchor was when the drag began, or where it is if there is no drag. */
  readonly position: LatLon;
  readonly camera: Camera;
  readonly size: Size;
  readonly onGrab: () => void;
  readonly onMove: (position: LatLon) => void;
  readonly onRelease: () => void;
}

/** An invisible target over the anchor marker. It takes the touch, so the view below does not pan. */
export function AnchorHandle({ position, camera, size, onGrab, onMove, onRelease }: Props): ReactElement {
  const { x, y } = projectToOffset(camera, position);
  const clampToHalf = (value: number, length: number): number =>
    clampToRange(value, { min: -length / 2, max: length / 2 });

  const pan = Gesture.Pan()
    .withTestId('chart-anchor-pan')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(onGrab)
    .onUpdate(({ translationX, translationY }) => {
      const offset = { x: clampToHalf(x + translationX, size.width), y: clampToHalf(y + translationY, size.height) };
      onMove(unprojectOffset(camera, offset));
    })
    .onFinalize(onRelease);

  const placement = { left: (size.width - HANDLE_SIZE) / 2 + x, top: (size.height - HANDLE_SIZE) / 2 + y };
  return (
    <GestureDetector gesture={pan}>
      <View testID="chart-anchor-handle" collapsable={false} style={[styles.handle, placement]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE },
});
