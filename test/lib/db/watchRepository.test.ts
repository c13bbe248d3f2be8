import { createDatabase } from '../../../src/lib/db/database';
import { readTrack } from '../../../src/lib/db/trackQueries';
import { insertWatch, readRunningWatch, updateWatch } from '../../../src/lib/db/watchRepository';
import { MINUTE_MS } from '../../../src/lib/time';
import { createMemoryDatabase } from '../../fakes/sqlJsDatabase';
import { createDraggingWatch } from '../../support/testWatch';
import { CENTRE, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

const ESTIMATE = {
  id: 'estimate',
  timeMs: START_TIME_MS,
  position: CENTRE,
  fitRadiusM: 25,
  sweepDeg: 120,
  residualM: 1,
};
const CHILD_TABLES = [
  'Watch',
  'EngineState',
  'SwingHistory',
  'TrackPoint',
  'AnchorEstimate',
  'AlarmEvent',
  'WatchChange',
  'Photo',
];

async function createStoredWatch() {
  const database = createDatabase((await createMemoryDatabase()).openConnection);
  const watch = createDraggingWatch();
  watch.sendEvent('editCircle', { circle: { centre: CENTRE, radiusM: 39 } });
  const records = [...watch.records, { type: 'estimate', estimate: ESTIMATE, isOffered: true }];
  await database.runTransaction((sql) => insertWatch(sql, watch.state, records));

  async function saveEvents(sendEvents) {
    const savedState = watch.state;
    watch.records = [];
    sendEvents();
    await database.runTransaction((sql) => updateWatch(sql, savedState, watch.state, watch.records));
  }
  return { database, watch, saveEvents };
}

async function listTablesWithRows(database) {
  const rows = await Promise.all(CHILD_TABLES.map((table) => database.query(`SELECT 1 FROM ${table}`)));
  return CHILD_TABLES.filter((_table, index) => rows[index].length > 0);
}

test('reads back the state that was saved, with its swing history', async () => {
  const { database, watch, saveEvents } = await createStoredWatch();
  await saveEvents(() => watch.feedFixesFor(6 * MINUTE_MS, OUTSIDE_M));
  expect(await readRunningWatch(database)).toEqual(JSON.parse(JSON.stringify(watch.state)));
});

test('finds no running watch after Stop', async () => {
  const { database, watch, saveEvents } = await createStoredWatch();
  await saveEvents(() => watch.sendEvent('stop'));
  expect(await readRunningWatch(database)).toBeNull();
});

test('keeps the first acknowledgement time of an episode', async () => {
  const { database, watch, saveEvents } = await createStoredWatch();
  const acknowledgedAt = watch.getTimeMs();
  await saveEvents(() => {
    watch.sendEvent('acknowledge');
    watch.feedFixesFor(3 * MINUTE_MS, OUTSIDE_M);
    watch.sendEvent('acknowledge');
  });
  expect(await database.query("SELECT acknowledgedAt FROM AlarmEvent WHERE kind = 'drag'")).toEqual([
    { acknowledgedAt },
  ]);
});

test('stores the answer to an offer', async () => {
  const { database, watch } = await createStoredWatch();
  await updateWatch(database, watch.state, watch.state, [
    { type: 'offerAnswered', estimateId: ESTIMATE.id, isAccepted: false },
  ]);
  expect(await database.query('SELECT offered, accepted FROM AnchorEstimate')).toEqual([{ offered: 1, accepted: 0 }]);
});

test('refuses a second running watch', async () => {
  const { database, watch } = await createStoredWatch();
  const secondState = { ...watch.state, id: 'second', logEntryId: 'second' };
  await expect(database.runTransaction((sql) => insertWatch(sql, secondState, []))).rejects.toThrow('UNIQUE');
});

test('deletes every row of a watch with its log entry', async () => {
  const { database } = await createStoredWatch();
  await database.run("INSERT INTO Photo (id, logEntryId, uri, takenAt) VALUES ('photo', 'entry', 'photo.jpg', 0)");
  expect(await listTablesWithRows(database)).toEqual(CHILD_TABLES);

  await database.run('DELETE FROM LogEntry');
  expect(await listTablesWithRows(database)).toEqual([]);
});

test('reads a track of several pages whole', async () => {
  const { database } = await createStoredWatch();
  await database.run(
    `WITH RECURSIVE Series (t) AS (SELECT 1 UNION ALL SELECT t + 1 FROM Series WHERE t < 12000)
     INSERT INTO TrackPoint (watchId, t, lat, lon, accuracyM) SELECT 'watch', t, 0, 0, 5 FROM Series`,
  );
  expect(await readTrack(database, 'watch', 1)).toHaveLength(12_005);
});
