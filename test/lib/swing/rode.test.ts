import { RADIANS_PER_DEGREE } from '../../../src/lib/geo/geodesy';
import { estimateRode } from '../../../src/lib/swing/rode';
import { addNoise, addSwell, analyseTrack, createTrack, createWindShift, getYawAngleDeg } from './tracks';

const estimateTrackRode = (track, endMinute = 60) => estimateRode(analyseTrack(track, endMinute).history.blocks);

const getDirectionErrorDeg = ({ directionRad }, expectedDeg) =>
  Math.acos(Math.cos(directionRad - expectedDeg * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

test.each([0, 75, 180, 290])('points away from the anchor for a boat at %i°', (angleDeg) => {
  const track = addNoise(createTrack({ getAngleDeg: (minute) => angleDeg + getYawAngleDeg(minute) }), 1);
  expect(getDirectionErrorDeg(estimateTrackRode(track), angleDeg)).toBeLessThan(10);
});

test('gives the radius of the arc', () => {
  expect(estimateTrackRode(createTrack({ getAngleDeg: getYawAngleDeg })).radiusM).toBeCloseTo(35, -1);
});

test('follows a wind shift', () => {
  const rode = estimateTrackRode(createTrack({ getAngleDeg: createWindShift(150, 30, 20) }), 70);
  expect(getDirectionErrorDeg(rode, 150)).toBeLessThan(10);
});

test.each([
  ['swell', addSwell(() => ({ x: 20, y: 5 }), 30, 4)],
  ['noise', addNoise(() => ({ x: 20, y: 5 }), 2)],
  ['identical points', () => ({ x: 20, y: 5 })],
])('finds no rode in %s', (_name, track) => {
  expect(estimateTrackRode(track)).toBeNull();
});
