import { computeDestination, computeDistanceM } from '../../../src/lib/geo/geodesy';
import { DAY_MS, MINUTE_MS } from '../../../src/lib/time';
import { addEntry, createAlarmRecord, createChangeRecord, createZone } from '../../support/logFixtures';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

const getStartMs = (daysAgo) => START_TIME_MS - daysAgo * DAY_MS;

let phone;
let log;
const addStay = (daysAgo, options = {}) =>
  addEntry(phone, `stay-${daysAgo}`, { startedAtMs: getStartMs(daysAgo), durationMs: 35 * MINUTE_MS, ...options });
const addDraggedStay = (daysAgo, fields) =>
  addStay(daysAgo, { records: [createAlarmRecord('drag', getStartMs(daysAgo) + 5_000, fields)] });
const readPlace = () => log.readPlaceNear(CENTRE);

beforeEach(async () => {
  phone = await createTestPhone();
  log = phone.getServices().log;
});

test('counts the stays within 500 m, named or not', async () => {
  await addStay(1, { centre: computeDestination(CENTRE, 450, 0) });
  await addStay(2, { text: { placeName: 'Demo Bay' } });
  await addStay(3, { centre: computeDestination(CENTRE, 550, 90), text: { placeName: 'Next Bay' } });
  expect(await readPlace()).toMatchObject({ name: 'Demo Bay', stayCount: 2, dragCount: 0 });
});

test('finds a stay across the antimeridian', async () => {
  await addStay(1, { centre: { lat: -16.8, lon: 179.999 } });
  expect(await log.readPlaceNear({ lat: -16.8, lon: -179.999 })).toMatchObject({ stayCount: 1 });
});

test('does not count the running watch', async () => {
  await phone.startWatch();
  expect(await readPlace()).toBeNull();
});

test('offers the chain that was out at the end of the latest stay that states one', async () => {
  const circle = { centre: CENTRE, radiusM: 50 };
  const records = [createChangeRecord('chainAdded', getStartMs(2) + 5_000, { chainM: 40, circle })];
  await addStay(2, { setup: { chainM: 30, depthM: 6 }, records });
  await addStay(1);
  expect((await readPlace()).setup).toEqual({ chainM: 40, depthM: 6, radiusM: 50, isAnchorCentred: true });
});

test('offers the areas of the latest stay that had any', async () => {
  await addStay(3, { setup: { zones: [createZone('Old rocks')] } });
  await addStay(2, { setup: { zones: [createZone('Rocks')] } });
  await addStay(1);
  expect((await readPlace()).zones).toEqual([createZone('Rocks')]);
});

test('has the seabed that the user chose', async () => {
  await addStay(1);
  await log.saveGround('stay-1', { seabed: 'sand', holding: null });
  expect((await readPlace()).seabed).toBe('sand');
});

describe('holding', () => {
  test('marks the anchor of a stay with a drag alarm', async () => {
    await addDraggedStay(1);
    expect(await readPlace()).toMatchObject({ dragCount: 1, anchors: [{ hasDragged: true }] });
  });

  test('does not count a swing out of the circle', async () => {
    await addDraggedStay(1, { cause: 'swing' });
    expect(await readPlace()).toMatchObject({ dragCount: 0, anchors: [{ hasDragged: false }] });
  });

  test("lets the user's verdict override a drag alarm", async () => {
    await addDraggedStay(1);
    await log.saveGround('stay-1', { seabed: null, holding: 'good' });
    expect(await readPlace()).toMatchObject({ dragCount: 0, anchors: [{ hasDragged: false }] });
  });

  test('counts a drag that only the user reports', async () => {
    await addStay(1);
    await log.saveGround('stay-1', { seabed: null, holding: 'dragged' });
    expect(await readPlace()).toMatchObject({ dragCount: 1, anchors: [{ hasDragged: true }] });
  });

  test('counts a stay of 30 minutes without an alarm as held', async () => {
    await addStay(1, { durationMs: 30 * MINUTE_MS });
    expect(await readPlace()).toMatchObject({ heldCount: 1, anchors: [{ hasDragged: false }] });
  });

  test('takes a shorter stay as evidence of neither', async () => {
    await addStay(1, { durationMs: 29 * MINUTE_MS });
    expect(await readPlace()).toMatchObject({ stayCount: 1, heldCount: 0, dragCount: 0, anchors: [] });
  });

  test("takes the user's verdict on a short stay", async () => {
    await addStay(1, { durationMs: MINUTE_MS });
    await log.saveGround('stay-1', { seabed: null, holding: 'good' });
    expect(await readPlace()).toMatchObject({ heldCount: 1, anchors: [{ hasDragged: false }] });
  });

  test('omits an anchor that was set again shortly before the end', async () => {
    await addStay(1, { records: [createChangeRecord('reanchored', getStartMs(1) + 30 * MINUTE_MS)] });
    expect((await readPlace()).anchors).toMatchObject([{ hasDragged: true }]);
  });

  test('does not take the verdict "dragged" as evidence that the later anchor held', async () => {
    await addStay(1, { records: [createChangeRecord('reanchored', getStartMs(1) + 30 * MINUTE_MS)] });
    await log.saveGround('stay-1', { seabed: null, holding: 'dragged' });
    expect((await readPlace()).anchors).toMatchObject([{ hasDragged: true }]);
  });

  test('does not count the time ashore of a watch that was stopped ashore', async () => {
    await addStay(1, { records: [createChangeRecord('wentAshore', getStartMs(1) + MINUTE_MS)] });
    expect(await readPlace()).toMatchObject({ heldCount: 0, anchors: [] });
  });

  test('counts a stay as held if the watch resumed after the time ashore', async () => {
    const records = [
      createChangeRecord('wentAshore', getStartMs(1) + MINUTE_MS),
      createChangeRecord('resumed', getStartMs(1) + 33 * MINUTE_MS),
    ];
    await addStay(1, { records });
    expect(await readPlace()).toMatchObject({ heldCount: 1, anchors: [{ hasDragged: false }] });
  });

  test('keeps both the failed and the later position of a re-anchoring', async () => {
    const circle = { centre: computeDestination(CENTRE, 80, 0), radiusM: 40 };
    await addStay(1, { records: [createChangeRecord('reanchored', getStartMs(1) + 5_000, { circle })] });
    const anchors = (await readPlace()).anchors.map(({ centre, hasDragged }) => ({
      distanceM: computeDistanceM(CENTRE, centre),
      hasDragged,
    }));
    expect(anchors).toEqual([
      { distanceM: expect.closeTo(80), hasDragged: false },
      { distanceM: 0, hasDragged: true },
    ]);
  });
});

describe('a new entry', () => {
  test('inherits the name of the place, and is found by it', async () => {
    await addStay(1, { text: { placeName: 'Sælø' } });
    await phone.startWatch();
    expect((await log.listEntries('saelo'))[0]).toMatchObject({ placeName: 'Sælø', endedAtMs: null });
  });

  test('inherits no name from another place', async () => {
    await addStay(1, { centre: computeDestination(CENTRE, 2_000, 90), text: { placeName: 'Sælø' } });
    await phone.startWatch();
    expect((await log.listEntries())[0].placeName).toBe('');
  });
});
