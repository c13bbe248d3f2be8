import { NO_ZOOM, panZoom, scaleZoom } from '../../../src/features/log/photos/zoom';

const SIZE = { width: 400, height: 600 };

test('keeps the corner under the fingers in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 0, y: 0 }, SIZE)).toEqual({ scale: 2, x: 200, y: 300 });
});

test('returns to the middle when the photo is pinched back', () => {
  const zoom = scaleZoom({ scale: 2, x: 200, y: 300 }, 0.1, { x: 50, y: 50 }, SIZE);
  expect(zoom).toEqual({ scale: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('stops a pan at the edge of the photo', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -50 }, SIZE)).toEqual({ scale: 2, x: 200, y: -50 });
});
