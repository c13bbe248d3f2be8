import { insertEndedWatch } from '../../dev/demoLog/insertEndedWatch';
import { computeDestination } from '../../src/lib/geo/geodesy';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/time';
import { SETUP } from './testPhone';
import { CENTRE, START_TIME_MS } from './watchConstants';

export const SPECIAL_CHARACTER_NAME = `Ö'Neil <Bay> & "%_" 锚地/..`;
export const NO_TEXT = { placeName: '', manoeuvre: '', notes: '' };

export function createAlarmRecord(kind, timeMs, fields = {}) {
  const alarm = {
    id: `${kind}:${timeMs}`,
    kind,
    raisedAtMs: timeMs,
    sound: 'repeating',
    isAcknowledged: false,
    ...fields,
  };
  return { type: 'alarmRaised', alarm, position: computeDestination(CENTRE, 60, 90), distanceM: 60 };
}

export function createChangeRecord(kind, timeMs, fields = {}) {
  const values = { circle: SETUP.circle, centreSource: 'classic', chainM: null, boatLengthM: 10, zones: null };
  return { type: 'change', kind, timeMs, ...values, ...fields };
}

export function createZone(name, distanceM = 30) {
  const corners = [350, 0, 10].map((bearingDeg, index) =>
    computeDestination(CENTRE, distanceM + (index % 2) * 20, bearingDeg),
  );
  return { id: name, name, corners };
}

/** Stores an ended watch with a fix every 5 s, by default 20 m east of `centre`. Its watch has the same `id`. */
export async function addEntry(phone, id, options = {}) {
  const { startedAtMs = START_TIME_MS - 2 * HOUR_MS, durationMs = MINUTE_MS, getDistanceM = () => 20 } = options;
  const { text = {}, records = [], dropTrack = [], photoCount = 0, centre = CENTRE, setup = {} } = options;
  const circle = { ...SETUP.circle, centre };
  const { database, log } = phone.getServices();
  const fixes = Array.from({ length: durationMs / 5_000 + 1 }, (_, index) =>
    phone.createFix(0, { ...computeDestination(centre, getDistanceM(index), 90), timeMs: startedAtMs + index * 5_000 }),
  );
  const fullSetup = { ...SETUP, centreSource: 'classic', circle, ...setup };
  const { centreSource, chainM, zones } = fullSetup;
  const start = createChangeRecord('started', startedAtMs, { circle: fullSetup.circle, centreSource, chainM, zones });
  const lastChange = records.findLast(({ type }) => type === 'change') ?? start;
  await insertEndedWatch(database, {
    id,
    setup: fullSetup,
    finalCircle: lastChange.circle,
    fixes,
    dropTrack,
    records: [start, ...records, { ...lastChange, kind: 'ended', timeMs: startedAtMs + durationMs, zones: null }],
  });
  await log.saveText(id, { ...NO_TEXT, ...text });
  const sourceUris = Array.from({ length: photoCount }, (_, index) => `file:///cache/${id}-${index}.jpg`);
  await log.importPhotos({ logEntryId: id, position: null }, sourceUris);
}

/** Makes the matching calls of `database[method]` reject, after `allowedCount` of them have succeeded. */
export function failStatements(phone, method, pattern, allowedCount = 0) {
  const { database } = phone.getServices();
  const original = database[method];
  let matchCount = 0;
  return jest.spyOn(database, method).mockImplementation(async (sql, parameters) => {
    if (pattern.test(sql) && (matchCount += 1) > allowedCount) throw new Error('SQLITE_IOERR: disk I/O error');
    return original(sql, parameters);
  });
}
