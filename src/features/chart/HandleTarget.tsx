import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { LatLon } from '../../lib/geo/geodesy';
import { clampToRange } from '../../lib/limits';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { projectToOffset, unprojectOffset, type Camera, type PixelOffset, type Size } from './camera/mercator';
import type { ChartHandle } from './chartProps';

/** A touch that moves less than this is a tap. */
const MIN_DRAG_DISTANCE_PX = 4;
const STEP_PX = 16;
const STEP_OFFSETS = {
  moveNorth: { x: 0, y: -STEP_PX },
  moveEast: { x: STEP_PX, y: 0 },
  moveSouth: { x: 0, y: STEP_PX },
  moveWest: { x: -STEP_PX, y: 0 },
} as const;
type StepName = keyof typeof STEP_OFFSETS;
const STEP_NAMES = Object.keys(STEP_OFFSETS) as StepName[];

interface Props {
  readonly handle: ChartHandle;
  readonly camera: Camera;
  readonly size: Size;
  readonly onGrab: () => void;
  readonly onRelease: () => void;
}

function clampToHalf(value: number, length: number): number {
  return clampToRange(value, { min: -length / 2, max: length / 2 });
}

/** An invisible target over a handle that the map draws. It takes the touch, so the map does not pan. */
export function HandleTarget({ handle, camera, size, onGrab, onRelease }: Props): ReactElement {
  const { t } = useTranslator();
  // The target stays at the origin of a drag, from which the gesture measures its translation.
  const [dragOrigin, setDragOrigin] = useState<LatLon | null>(null);
  const { x, y } = projectToOffset(camera, dragOrigin ?? handle.position);

  function moveBy(translation: PixelOffset): void {
    const offset = { x: clampToHalf(x + translation.x, size.width), y: clampToHalf(y + translation.y, size.height) };
    handle.onMove?.(unprojectOffset(camera, offset));
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') return handle.onPress?.();
    moveBy(STEP_OFFSETS[actionName as StepName]);
    handle.onMoveEnd?.();
  }

  const pan = Gesture.Pan()
    .withTestId(`chart-${handle.id}-pan`)
    .enabled(handle.onMove !== undefined)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE_PX)
    .maxPointers(1)
    .onBegin(() => {
      setDragOrigin(handle.position);
      onGrab();
    })
    .onUpdate(({ translationX, translationY }) => moveBy({ x: translationX, y: translationY }))
    .onEnd(() => handle.onMoveEnd?.())
    .onFinalize(() => {
      setDragOrigin(null);
      onRelease();
    });
  const tap = Gesture.Tap()
    .withTestId(`chart-${handle.id}-tap`)
    .enabled(handle.onPress !== undefined)
    .runOnJS(true)
    .onStart(() => handle.onPress?.());

  const stepActions = handle.onMove ? STEP_NAMES.map((name) => ({ name, label: t(`chart.${name}`) })) : [];
  const placement = { left: (size.width - MIN_TARGET_SIZE) / 2 + x, top: (size.height - MIN_TARGET_SIZE) / 2 + y };
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        testID={`chart-${handle.id}-handle`}
        accessible
        role="button"
        aria-label={handle.label}
        accessibilityActions={[{ name: 'activate' }, ...stepActions]}
        onAccessibilityAction={runAccessibilityAction}
        collapsable={false}
        style={[styles.target, placement]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
});
