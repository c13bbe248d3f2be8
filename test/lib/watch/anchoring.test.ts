import { computeDestination } from '../../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../../src/lib/time';
import { getAnchorPosition } from '../../../src/lib/watch/selectors';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { CENTRE, OUTSIDE_M } from '../../support/watchConstants';

const NEW_ANCHOR = computeDestination(CENTRE, 90, 90);
const createWatchOnChain = () => createTestWatch({ setup: { centreSource: 'classic', chainM: 13, depthM: 12 } });

function createReanchoredWatch() {
  const watch = createDraggingWatch();
  watch.sendEvent('pause', { reason: 'reanchor' });
  watch.feedFixes(1, 90);
  watch.sendEvent('markAnchorDrop', { position: NEW_ANCHOR });
  watch.sendEvent('reanchor', { circle: { centre: NEW_ANCHOR, radiusM: 35 } });
  return watch;
}

describe('more chain', () => {
  test('enlarges the radius by the gain in horizontal scope', () => {
    const watch = createWatchOnChain();
    watch.sendEvent('addChain', { lengthM: 7 });
    expect(watch.state.circle.radiusM).toBeCloseTo(40 + 16 - 5);
  });

  test('enlarges the radius by its length when the chain is unknown', () => {
    const watch = createTestWatch();
    watch.sendEvent('addChain', { lengthM: 10 });
    expect(watch.state.circle.radiusM).toBe(50);
  });

  test('updates the chain length', () => {
    const watch = createWatchOnChain();
    watch.sendEvent('addChain', { lengthM: 7 });
    expect(watch.state.anchoring.chainM).toBe(20);
  });

  test('can be undone', () => {
    const watch = createWatchOnChain();
    watch.sendEvent('addChain', { lengthM: 7 });
    watch.sendEvent('undoCircleChange');
    expect(watch.state).toMatchObject({ circle: { radiusM: 40 }, anchoring: { chainM: 13 } });
  });

  test('ends a drag alarm once the circle includes the boat', () => {
    const watch = createDraggingWatch();
    watch.sendEvent('addChain', { lengthM: 20 });
    expect(watch.getStatus()).toBe('active');
  });

  test('stops at the largest radius', () => {
    const watch = createTestWatch({ radiusM: 295 });
    watch.sendEvent('addChain', { lengthM: 20 });
    expect(watch.state.circle.radiusM).toBe(300);
  });
});

describe('re-anchoring', () => {
  test('arms the new circle', () => {
    const watch = createReanchoredWatch();
    watch.feedFixes(5, 40);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });

  test('keeps the failed position', () => {
    expect(createReanchoredWatch().state.anchoring.failedPositions).toEqual([CENTRE]);
  });

  test('logs the new drop', () => {
    expect(createReanchoredWatch().listRecords('anchorDrop')).toMatchObject([{ position: NEW_ANCHOR }]);
  });

  test('keeps the mark when its pause expires', () => {
    const watch = createDraggingWatch();
    watch.sendEvent('pause', { reason: 'reanchor' });
    watch.sendEvent('markAnchorDrop', { position: NEW_ANCHOR });
    watch.tickAfter(31 * MINUTE_MS);
    expect(watch.state.anchoring.pendingDrop.position).toEqual(NEW_ANCHOR);
  });

  test('returns to the old circle after 30 minutes if it is abandoned', () => {
    const watch = createDraggingWatch();
    watch.sendEvent('pause', { reason: 'reanchor' });
    watch.feedFixesFor(31 * MINUTE_MS, OUTSIDE_M);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });
});

describe('the anchor position', () => {
  test('is unknown on a circle around the boat', () => {
    expect(getAnchorPosition(createTestWatch().state)).toBeNull();
  });

  test('is the centre after the user has moved it', () => {
    const watch = createTestWatch();
    watch.sendEvent('editCircle', { circle: { centre: NEW_ANCHOR, radiusM: 100 } });
    expect(getAnchorPosition(watch.state)).toEqual(NEW_ANCHOR);
  });

  test('is unknown again after a reset of the centre', () => {
    const watch = createWatchOnChain();
    watch.sendEvent('resetCentre');
    expect(getAnchorPosition(watch.state)).toBeNull();
  });
});
