import { createDatabase } from '../../../src/lib/db/database';
import { readRunningWatch } from '../../../src/lib/db/readRunningWatch';
import { readTrack } from '../../../src/lib/db/trackQueries';
import { writeWatchState } from '../../../src/lib/db/watchRepository';
import { writeRecord } from '../../../src/lib/db/writeRecord';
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
  'AnchorDrop',
  'WatchChange',
  'Photo',
];

function saveWatch(database, savedState, state, records) {
  return database.runTransaction(async (sql) => {
    for (const record of records) await writeRecord(sql, state.id, record);
    await writeWatchState(sql, savedState, state);
  });
}

const readWatch = (database, { state }) => readRunningWatch(database, state.settings, state.nowMs);

async function createStoredWatch() {
  const database = createDatabase((await createMemoryDatabase()).openConnection);
  const watch = createDraggingWatch();
  watch.sendEvent('editCircle', { circle: { centre: CENTRE, radiusM: 39 } });
  const records = [
    ...watch.startRecords,
    ...watch.records,
    { type: 'estimate', estimate: ESTIMATE, isOffered: true },
    { type: 'anchorDrop', timeMs: START_TIME_MS, position: CENTRE },
  ];
  await saveWatch(database, null, watch.state, records);

  async function saveEvents(sendEvents) {
    const savedState = watch.state;
    watch.records = [];
    sendEvents();
    await saveWatch(database, savedState, watch.state, watch.records);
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
  expect((await readWatch(database, watch)).state).toEqual(JSON.parse(JSON.stringify(watch.state)));
});

test('finds no running watch after Stop', async () => {
  const { database, watch, saveEvents } = await createStoredWatch();
  await saveEvents(() => watch.sendEvent('stop'));
  expect(await readWatch(database, watch)).toBeNull();
});

test('keeps the first acknowledgement time of an episode', async () => {
  const { database, watch, saveEvents } = await createStoredWatch();
  const acknowledgedAt = watch.getTimeMs();
  await saveEvents(() => {
    watch.acknowledge();
    watch.feedFixesFor(3 * MINUTE_MS, OUTSIDE_M);
    watch.acknowledge();
  });
  expect(await database.query("SELECT acknowledgedAt FROM AlarmEvent WHERE kind = 'drag'")).toEqual([
    { acknowledgedAt },
  ]);
});

test('stores the answer to an offer', async () => {
  const { database, watch } = await createStoredWatch();
  await saveWatch(database, watch.state, watch.state, [
    { type: 'offerAnswered', estimateId: ESTIMATE.id, isAccepted: false },
  ]);
  expect(await database.query('SELECT offered, accepted FROM AnchorEstimate')).toEqual([{ offered: 1, accepted: 0 }]);
});

test('ends a watch that is still stored as running when the next is created', async () => {
  const { database, watch } = await createStoredWatch();
  const [createdRecord] = watch.startRecords;
  await saveWatch(database, null, { ...watch.state, id: 'second' }, [{ ...createdRecord, logEntryId: 'second' }]);
  expect(await database.query('SELECT id FROM Watch WHERE endedAt IS NULL')).toEqual([{ id: 'second' }]);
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
  expect(await readTrack(database, 'watch', 1)).toHaveLength(12_006);
});
