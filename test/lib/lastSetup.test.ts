import { DEFAULT_SETUP, lastSetupSchema } from '../../src/lib/lastSetup';

test.each([
  ['mode', 'expert'],
  ['boatRadiusM', 5000],
  ['anchorRadiusM', '40'],
  ['depthM', -1],
  ['bearingReference', null],
])('replaces the invalid %s with its default and keeps the other fields', (key, value) => {
  expect(lastSetupSchema.parse({ chainM: 30, [key]: value })).toEqual({ ...DEFAULT_SETUP, chainM: 30 });
});

test('replaces a value that is no object with the defaults', () => {
  expect(lastSetupSchema.parse('text')).toEqual(DEFAULT_SETUP);
});
