import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { DAY_MS, HOUR_MS } from '../../../src/lib/time';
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

  test('leaves silent banners out of the alarms', async () => {
    const records = [createAlarmRecord('approach', 1, { sound: 'none' }), createAlarmRecord('drag', 2)];
    await addEntry(phone, 'a', { records });
    expect((await log.listEntries())[0].audibleAlarms).toMatchObject([{ kind: 'drag' }]);
  });

  test('samples a long track for its thumbnail, including the position of an alarm', async () => {
    const startedAtMs = START_TIME_MS - DAY_MS;
    const records = [createAlarmRecord('drag', startedAtMs + 1_001 * 5_000)];
    const getDistanceM = (index) => (index === 1_001 ? 90 : 20);
    await addEntry(phone, 'a', { startedAtMs, durationMs: 2 * HOUR_MS, records, getDistanceM });

    const points = await log.readThumbnailTrack('a');

    expect(points.length).toBeLessThan(200);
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
    ['Skipper’s Rest', "skipper's"],
    ["Skipper's Rest", 'skipper’s'],
    ['Sælø', 'sælo'],
    ['Sælø', 'saelo'],
    ['Łeba', 'leba'],
    ['Cala <Sa> "Font"', 'cala font'],
    ['Heron Bay', 'bay heron'],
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

  test('gets a later edit time with each edit, also after the clock was set back', async () => {
    const readEditTimeMs = () => phone.sqlite.selectRows('SELECT notesEditedAt FROM LogEntry')[0].notesEditedAt;
    await log.saveText('a', { ...NO_TEXT, notes: 'Sand' });
    const firstEditTimeMs = readEditTimeMs();
    phone.clock.stepClock(-DAY_MS);
    await log.saveText('a', { ...NO_TEXT, notes: 'Mud' });
    expect(readEditTimeMs()).toBeGreaterThan(firstEditTimeMs);
  });

  test('is written by the next maintenance after a failed save', async () => {
    phone.state.setState({ storageFault: 'write' });
    await expect(log.saveText('a', { ...NO_TEXT, notes: 'Mud' })).rejects.toThrow('SQLITE_FULL');

    phone.state.setState({ storageFault: 'none' });
    await log.runMaintenance();

    expect((await log.readEntry('a')).notes).toBe('Mud');
  });
});
