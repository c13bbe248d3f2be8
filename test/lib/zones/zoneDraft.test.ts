import { computeDestination, computeDistanceM, projectToLatLon } from '../../../src/lib/geo/geodesy';
import { computeZoneDistanceM } from '../../../src/lib/watch/boundary';
import { MAX_CORNER_COUNT, MAX_ZONE_COUNT, zoneSchema } from '../../../src/lib/watch/zone';
import { computeCentroid, createSquare } from '../../../src/lib/zones/polygon';
import { createZoneDraft, reduceZoneDraft } from '../../../src/lib/zones/zoneDraft';
import { createArea, createSector } from '../../../src/lib/zones/zoneShapes';
import { findShapeFault, findTouchedZone } from '../../../src/lib/zones/zoneValidation';

const BOAT_LENGTH_M = 10;

const editZone = (zone, ...actions) => actions.reduce(reduceZoneDraft, createZoneDraft([zone]));
const createDragAction = (vertexIndex, position) => ({ type: 'drag', vertexIndex, position });
const createSelectAction = (vertexIndex) => ({ type: 'selectPart', vertexIndex });

describe.each([
  ['at a middle latitude', { lat: 54.5, lon: 12 }],
  ['on the antimeridian', { lat: -16.8, lon: 180 }],
  ['at 80° latitude', { lat: 80, lon: -179.9999 }],
])('%s', (_name, centre) => {
  const getPosition = (x, y) => projectToLatLon(centre, { x, y });
  const anchorage = { circle: { centre, radiusM: 90 }, boatPosition: centre, boatLengthM: BOAT_LENGTH_M };
  /** Corners clockwise from the north-west, 20 m from `centre` on each axis. */
  const square = { id: 'square', name: '', corners: createSquare(centre, 20) };

  describe.each([
    ['area', createArea],
    ['sector', createSector],
  ])('a new %s', (_kind, createZone) => {
    test('can be stored', () => {
      const zone = createZone('id', anchorage, []);
      expect(zoneSchema.parse(zone)).toEqual(zone);
    });

    test('has a valid shape', () => {
      expect(findShapeFault(createZone('id', anchorage, []))).toBeNull();
    });

    test.each([15, 40, 300])('is clear of a boat at the centre of a %d m circle', (radiusM) => {
      const zone = createZone('id', { ...anchorage, circle: { centre, radiusM } }, []);
      expect(findTouchedZone([zone], centre, BOAT_LENGTH_M)).toBeNull();
    });

    test.each([30, 80])('is clear of a boat that lies %d m out on the preferred bearing', (distanceM) => {
      const boatPosition = computeDestination(centre, distanceM, 225);
      const zone = createZone('id', { ...anchorage, boatPosition }, []);
      expect(findTouchedZone([zone], boatPosition, BOAT_LENGTH_M)).toBeNull();
    });

    test('does not cover the previous one', () => {
      const first = createZone('first', anchorage, []);
      const second = createZone('second', anchorage, [first]);
      expect(computeZoneDistanceM(second, computeCentroid(first.corners))).toBeGreaterThan(0);
    });
  });

  describe('an area', () => {
    test('keeps its size when it is dragged whole', () => {
      const [moved] = editZone(square, createDragAction(null, getPosition(150, -60))).zones;
      expect(computeZoneDistanceM(moved, getPosition(150, -60))).toBeCloseTo(-20, 1);
    });

    test('gets a corner on the edge that was tapped', () => {
      const position = getPosition(22, 5);
      const [edited] = editZone(square, { type: 'tapChart', position, toleranceM: 5 }).zones;
      expect(edited.corners[2]).toEqual(position);
    });

    test('gets a corner midway along the edge that follows the selected corner', () => {
      const [edited] = editZone(square, createSelectAction(0), { type: 'addCorner' }).zones;
      expect(computeDistanceM(edited.corners[1], getPosition(0, 20))).toBeLessThan(0.01);
    });

    test('is self-intersecting once a corner is dragged across the opposite edge', () => {
      expect(findShapeFault(editZone(square, createDragAction(0, getPosition(40, 0))).zones[0])).toBe(
        'selfIntersecting',
      );
    });

    test('may be concave', () => {
      expect(findShapeFault(editZone(square, createDragAction(0, getPosition(10, -10))).zones[0])).toBeNull();
    });

    test('is too wide with a corner 6 km away', () => {
      expect(findShapeFault(editZone(square, createDragAction(1, getPosition(6000, 20))).zones[0])).toBe('tooWide');
    });

    test('is touched by a boat within half its length of an edge', () => {
      expect(findTouchedZone([square], getPosition(24, 0), BOAT_LENGTH_M)).toBe(square);
    });

    test('stays valid when corners are added up to the limit and none is moved', () => {
      const additions = Array(MAX_CORNER_COUNT).fill({ type: 'addCorner' });
      expect(findShapeFault(editZone(square, createSelectAction(0), ...additions).zones[0])).toBeNull();
    });
  });

  describe('a sector from 195° to 255°', () => {
    const sector = createSector('sector', anchorage, []);
    const getRimPosition = (bearingDeg) => computeDestination(centre, 80, bearingDeg);

    test('widens across north', () => {
      const [widened] = editZone(sector, createDragAction(1, getRimPosition(40))).zones;
      expect(computeZoneDistanceM(widened, getRimPosition(20))).toBeLessThan(0);
    });

    test('stays narrow when one side is dragged past the other', () => {
      expect(editZone(sector, createDragAction(0, getRimPosition(300))).zones[0].sector.sweepDeg).toBe(10);
    });

    test('has a valid shape at its widest', () => {
      const drags = [0, 110, 210].map((bearingDeg) => createDragAction(1, getRimPosition(bearingDeg)));
      expect(findShapeFault(editZone(sector, ...drags).zones[0])).toBeNull();
    });
  });
});

describe('the draft', () => {
  const centre = { lat: 54.5, lon: 12 };
  const getPosition = (x, y) => projectToLatLon(centre, { x, y });
  const square = { id: 'square', name: '', corners: createSquare(centre, 20) };

  test('undoes a whole drag in one step', () => {
    const drags = [createDragAction(0, getPosition(-30, 30)), createDragAction(0, getPosition(-40, 40))];
    expect(editZone(square, ...drags, { type: 'endDrag' }, { type: 'undo' }).zones).toEqual([square]);
  });

  test('undoes only the last of two drags', () => {
    const position = getPosition(-30, 30);
    const actions = [
      createDragAction(0, position),
      { type: 'endDrag' },
      createDragAction(0, getPosition(-40, 40)),
      { type: 'undo' },
    ];
    expect(editZone(square, ...actions).zones[0].corners[0]).toEqual(position);
  });

  test('selects another area that is tapped', () => {
    const other = { ...square, id: 'other', corners: createSquare(getPosition(100, 0), 20) };
    const tap = { type: 'tapChart', position: centre, toleranceM: 5 };
    expect(editZone(square, { type: 'addZone', zone: other }, tap).zoneIndex).toBe(0);
  });

  test('refuses an eleventh area', () => {
    const draft = editZone(square, ...Array(MAX_ZONE_COUNT).fill({ type: 'addZone', zone: square }));
    expect(draft.refusal).toBe('tooManyZones');
    expect(draft.zones).toHaveLength(MAX_ZONE_COUNT);
  });

  test('refuses a 51st corner', () => {
    const draft = editZone(square, ...Array(MAX_CORNER_COUNT).fill({ type: 'addCorner' }));
    expect(draft.refusal).toBe('tooManyCorners');
    expect(draft.zones[0].corners).toHaveLength(MAX_CORNER_COUNT);
  });

  test('refuses to remove a corner of a triangle', () => {
    const draft = editZone(square, createSelectAction(3), { type: 'removeCorner' }, { type: 'removeCorner' });
    expect(draft.refusal).toBe('tooFewCorners');
    expect(draft.zones[0].corners).toHaveLength(3);
  });
});
