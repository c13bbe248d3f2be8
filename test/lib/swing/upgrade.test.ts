import { upgradeSwingFields, swingFieldsSchema } from '../../../src/lib/db/migrations/version2/swingState';
import { computeDestination } from '../../../src/lib/geo/geodesy';
import { approachSchema } from '../../../src/lib/watch/rules/approach';
import { swingSchema } from '../../../src/lib/watch/rules/swingState';
import { getHoldingVerdict } from '../../../src/lib/watch/verdict';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

function upgradeWatch(overrides = {}) {
  const { approach, swing } = upgradeSwingFields(
    swingFieldsSchema.parse({
      ...{ startedAtMs: START_TIME_MS, nowMs: START_TIME_MS, nextAnalysisTimeMs: START_TIME_MS + 300_000 },
      ...{ isApproachArmed: true, approachCount: 0, lastChimeDistanceM: null },
      ...{ swingSamples: [], estimate: null, offer: null, lastOfferPosition: null, creep: null },
      ...overrides,
    }),
  );
  const watch = createTestWatch();
  watch.state = { ...watch.state, approach: approachSchema.parse(approach), swing: swingSchema.parse(swing) };
  return watch;
}

test('the next analysis reads the samples of version 1', () => {
  const watch = upgradeWatch({ swingSamples: [{ timeMs: START_TIME_MS + 5000, x: 3, y: 4 }] });
  watch.tickAfter(300_000);
  expect(watch.state.swingHistory.points).toMatchObject([{ x: 3, y: 4 }]);
});

test('a creep of version 1 becomes the verdict', () => {
  const watch = upgradeWatch({ creep: { from: CENTRE, to: computeDestination(CENTRE, 13, 135), durationMs: 1 } });
  expect(getHoldingVerdict(watch.state)).toMatchObject({
    kind: 'crept',
    distanceM: expect.closeTo(13),
    bearingDeg: expect.closeTo(135),
  });
});
