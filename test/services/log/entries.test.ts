import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { DAY_MS, HOUR_MS } from '../../../src/lib/time';
import { listTrackPoints } from '../../../src/lib/track/displayTrack';
import { addEntry, createAlarmRecord, NO_TEXT, SPECIAL_CHARACTER_NAME } from '../../support/logFixtures';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

let phone;
let log;
const listIds = async (searchText) => (await log.listEntries(searchText)).map((entry) => entry.id);

beforeEach(async () => {
  phone = await createTestPhone();
  log = phone.getServices().log;
});

describe('list', () => {
  test('puts the newest entry first', async () => {
    await addEntry(phone, 'new', { startedAtMs: START_TIME_MS - DAY_MS });
    await addEntry(phone, 'old', { startedAtMs: START_TIME_MS - 2 * DAY_MS });
    expect(await listIds()).toEqual(['new', 'old']);
  });

  test('reads no track point', async () => {
    await addEntry(phone, 'a');
    const query = jest.spyOn(phone.getServices().database, 'query');
    await log.listEntries();
    expect(query.mock.calls.map(([sql]) => sql)).toEqual([expect.not.stringContaining('TrackPoint')]);
  });

  test('leaves approach warnings out of the alarm kinds', async () => {
    await addEntry(phone, 'a', { records: [createAlarmRecord('approach', 1), createAlarmRecord('drag', 2)] });
    expect((await log.listEntries())[0].alarmKinds).toEqual(['drag']);
  });

  test('samples a long track for its thumbnail, including the position of an alarm', async () => {
    const startedAtMs = START_TIME_MS - DAY_MS;
    const records = [createAlarmRecord('drag', startedAtMs + 1_001 * 5_000)];
    const getDistanceM = (index) => (index === 1_001 ? 90 : 20);
    await addEntry(phone, 'a', { startedAtMs, durationMs: 12 * HOUR_MS, records, getDistanceM });

    const points = await log.readThumbnailTrack('a');

    expect(points).toHaveLength(182);
    expect(Math.max(...points.map((point) => computeDistanceM(CENTRE, point)))).toBeCloseTo(90);
  });
});

describe('search', () => {
  test.each([
    [SPECIAL_CHARACTER_NAME, SPECIAL_CHARACTER_NAME],
    [SPECIAL_CHARACTER_NAME, "ö'NEIL"],
    [SPECIAL_CHARACTER_NAME, '锚地'],
    [SPECIAL_CHARACTER_NAME, '%'],
    [SPECIAL_CHARACTER_NAME, '_'],
    ['Бухта Тихая', 'тИХАЯ'],
    ['Όρμος', 'ΟΡΜΟΣ'],
    ['Große Bucht', 'GROSSE'],
    ['İnceburun Sığlığı', 'inceburun SIĞLIĞI'],
    ['Cala Mondragó', ' mondrago '],
  ])('finds only %s by %s', async (placeName, searchText) => {
    await addEntry(phone, 'expected', { text: { placeName } });
    await addEntry(phone, 'other', { text: { placeName: 'Heron Sound' } });
    expect(await listIds(searchText)).toEqual(['expected']);
  });

  test.each(['notes', 'manoeuvre'])('looks in the %s', async (field) => {
    await addEntry(phone, 'a', { text: { [field]: 'Weed over sand' } });
    expect(await listIds('weed')).toEqual(['a']);
  });
});

describe('text', () => {
  beforeEach(() => addEntry(phone, 'a', { text: { placeName: 'Heron Sound' } }));

  test('is stored unchanged, whatever characters it has', async () => {
    const text = { placeName: SPECIAL_CHARACTER_NAME, manoeuvre: "'); DROP TABLE Watch; --", notes: 'One\ntwo ⚓️' };
    await log.saveText('a', text);
    expect(await log.readEntry('a')).toMatchObject(text);
  });

  test('is not cut off at a NUL character', async () => {
    await log.saveText('a', { ...NO_TEXT, notes: 'Sand\0 and mud' });
    expect((await log.readEntry('a')).notes).toBe('Sand and mud');
  });

  test.each([
    ['placeName', 200],
    ['notes', 20_000],
  ])('allows %s %i characters and no more', async (field, maxLength) => {
    await log.saveText('a', { ...NO_TEXT, [field]: '🐟'.repeat(maxLength) });
    await expect(log.saveText('a', { ...NO_TEXT, [field]: 'x'.repeat(maxLength + 1) })).rejects.toThrow(RangeError);
  });

  test('is written by the next maintenance after a failed save', async () => {
    phone.state.setState({ storageFault: 'write' });
    await expect(log.saveText('a', { ...NO_TEXT, notes: 'Mud' })).rejects.toThrow('SQLITE_FULL');

    phone.state.setState({ storageFault: 'none' });
    await log.runMaintenance();

    expect((await log.readEntry('a')).notes).toBe('Mud');
  });
});

describe('entry', () => {
  test('of seven days has at most 3,000 vertices, the outermost among them', async () => {
    const getDistanceM = (index) => (index === 54_321 ? 140 : 20 + (index % 7));
    await addEntry(phone, 'a', { startedAtMs: START_TIME_MS - 7 * DAY_MS, durationMs: 7 * DAY_MS, getDistanceM });

    const vertices = listTrackPoints((await log.readEntry('a')).track);

    expect(vertices.length).toBeLessThanOrEqual(3_000);
    expect(Math.max(...vertices.map((vertex) => computeDistanceM(CENTRE, vertex)))).toBeCloseTo(140);
  });

  test('of several days is drawn as one unbroken line', async () => {
    await addEntry(phone, 'a', { startedAtMs: START_TIME_MS - 2 * DAY_MS, durationMs: 2 * DAY_MS });
    const { track, endedAtMs } = await log.readEntry('a');
    expect(track.recent.at(-1)).toMatchObject({ segmentIndex: 0, timeMs: endedAtMs });
  });

  test.each([11.98, 179.9999])('that is reduced in SQL has the same maxDistanceM at longitude %d', async (lon) => {
    // One fix per minute lies 45 m west. At 179.9999° E, the other fixes lie across the antimeridian.
    const getDistanceM = (index) => (index % 12 === 6 ? -45 : 20);
    const centre = { ...CENTRE, lon };
    await addEntry(phone, 'a', { centre, startedAtMs: START_TIME_MS - DAY_MS, durationMs: DAY_MS, getDistanceM });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(45);
  });

  test('ignores a single bad fix in its greatest distance', async () => {
    await addEntry(phone, 'a', { getDistanceM: (index) => ({ 3: 90, 7: 30, 8: 30 })[index] ?? 20 });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(30);
  });

  test('measures its greatest distance from the centre that was armed at the time', async () => {
    await phone.startWatch();
    await phone.feedFixes(3, 30);
    await phone.getServices().watch.sendCommand({ type: 'resetCentre' });
    await phone.feedFixes(3, 55);
    expect((await log.readEntry(phone.getWatch().logEntryId)).maxDistanceM).toBeCloseTo(30);
  });

  test('separates the fall-back from the track', async () => {
    const dropTrack = [phone.createFix(0, { timeMs: START_TIME_MS - 3 * HOUR_MS })];
    await addEntry(phone, 'a', { dropTrack });
    const entry = await log.readEntry('a');
    expect(entry.dropTrack).toHaveLength(1);
    expect(listTrackPoints(entry.track)[0].timeMs).toBe(entry.startedAtMs);
  });
});
