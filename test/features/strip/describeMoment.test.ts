import { describeMoment } from '../../../src/features/strip/describeMoment';
import { createTranslator } from '../../../src/i18n/translator';
import { computeDestination } from '../../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../../src/lib/time';
import { createDisplayTrack } from '../../../src/lib/track/displayTrack';
import { CENTRE } from '../../support/watchConstants';

const translator = createTranslator({ language: 'en', formatTag: 'en' }, 'metres');
const HISTORY = { changes: [{ kind: 'started', timeMs: 0, circle: { centre: CENTRE, radiusM: 40 } }], alarms: [] };
const TRACK = createDisplayTrack(
  [10, 11, 30, 31].map((minute) => ({ ...computeDestination(CENTRE, 20, 90), timeMs: minute * MINUTE_MS })),
);

test.each([
  ['just before the first position', 9.9],
  ['between two joined positions', 10.5],
  ['just after the last position', 31.1],
])('states the distance %s', (_name, minute) => {
  expect(describeMoment(translator, TRACK, HISTORY, minute * MINUTE_MS)).toBe('20\u00a0m from the centre');
});

test.each([
  ['long before the first position', 5],
  ['in a gap', 20],
  ['long after the last position', 40],
])('states no distance %s', (_name, minute) => {
  expect(describeMoment(translator, TRACK, HISTORY, minute * MINUTE_MS)).toBe('No position');
});
