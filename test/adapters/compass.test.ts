import { watchHeadingAsync } from 'expo-location';

import { createCompass } from '../../src/services/adapters/compass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

async function convertHeading(heading) {
  const listener = jest.fn();
  await createCompass().subscribeToHeading(listener);
  watchHeadingAsync.mock.lastCall[0]({ trueHeading: 90, magHeading: 87, accuracy: 3, ...heading });
  return listener.mock.lastCall[0];
}

test('reports both headings', async () => {
  expect(await convertHeading({})).toEqual({ trueDeg: 90, magneticDeg: 87, isCalibrated: true });
});

test('reports an unknown true heading as null', async () => {
  expect(await convertHeading({ trueHeading: -1 })).toMatchObject({ trueDeg: null });
});

test('wraps a true heading that a westerly declination made negative', async () => {
  expect(await convertHeading({ trueHeading: -4.5 })).toMatchObject({ trueDeg: 355.5 });
});

test('reports low accuracy as uncalibrated', async () => {
  expect(await convertHeading({ accuracy: 1 })).toMatchObject({ isCalibrated: false });
});
