import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { projectToOffset } from '../../../src/features/chart/camera/mercator';
import { pressRefitButton, renderChart, VIEWPORT } from './fixtures';

const fireGesture = (testId, events) => act(async () => fireGestureHandler(getByGestureTestId(testId), events));
const panPlot = (distancePx) =>
  fireGesture(
    'chart-plot-pan',
    [0, 0, distancePx].map((translationX) => ({ translationX })),
  );

function renderPlot() {
  const onCameraChange = jest.fn();
  renderChart({ onCameraChange });
  const getCamera = () => onCameraChange.mock.lastCall[0];
  return { initialCamera: getCamera(), getCamera };
}

/** The horizontal screen position of the anchor's disc, with the translation of the drawing. */
function getAnchorX() {
  const findProps = (predicate) => screen.UNSAFE_root.find(({ props }) => predicate(props)).props;
  const { transform } = findProps((props) => /^translate\([^)]*\)$/.test(props.transform));
  const disc = screen.getByTestId('chart-anchor-disc').findAll(({ props }) => props.cx !== undefined)[0];
  return parseFloat(transform.slice('translate('.length)) + disc.props.cx;
}

test.each([40, 210])('a pan of %i px moves the drawing as far', async (distancePx) => {
  renderPlot();
  const expectedX = getAnchorX() + distancePx;
  await panPlot(distancePx);
  expect(getAnchorX()).toBeCloseTo(expectedX);
});

test('a pan moves the camera against the finger', async () => {
  const { initialCamera, getCamera } = renderPlot();
  await panPlot(40);
  expect(projectToOffset(initialCamera, getCamera().centre).x).toBeCloseTo(-40);
});

test('a pinch to twice the size adds one zoom level', async () => {
  const { initialCamera, getCamera } = renderPlot();
  const focus = { focalX: VIEWPORT.width / 2, focalY: VIEWPORT.height / 2 };
  await fireGesture(
    'chart-plot-pinch',
    [1, 1, 2].map((scale) => ({ ...focus, scale })),
  );
  expect(getCamera().zoom).toBeCloseTo(initialCamera.zoom + 1);
});

test('the refit button undoes a pan', async () => {
  const { initialCamera, getCamera } = renderPlot();
  await panPlot(40);
  pressRefitButton();
  expect(getCamera()).toEqual(initialCamera);
});
