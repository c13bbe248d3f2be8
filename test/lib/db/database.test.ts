import { createDatabase, NewerDatabaseError } from '../../../src/lib/db/database';
import { MIGRATIONS } from '../../../src/lib/db/migrations';
import { createMemoryDatabase } from '../../fakes/sqlJsDatabase';
import { silenceConsole } from '../../support/silenceConsole';

const insertValue = (sql, key) => sql.run("INSERT INTO AppValue (key, json) VALUES (?, '1')", [key]);
const listKeys = async (database) => (await database.query('SELECT key FROM AppValue')).map(({ key }) => key);
const openDatabase = async () => createDatabase((await createMemoryDatabase()).openConnection);

async function createNewerFile() {
  const sqlite = await createMemoryDatabase();
  await insertValue(createDatabase(sqlite.openConnection), 'kept');
  sqlite.selectRows('PRAGMA journal_mode = DELETE');
  sqlite.selectRows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return sqlite.exportFile();
}

test('migrates an empty database to the current version', async () => {
  const database = await openDatabase();
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('refuses a newer database and leaves every byte of it unchanged', async () => {
  const file = await createNewerFile();
  const sqlite = await createMemoryDatabase(file.slice());
  await expect(insertValue(createDatabase(sqlite.openConnection), 'new')).rejects.toThrow(NewerDatabaseError);
  expect(Buffer.compare(sqlite.exportFile(), file)).toBe(0);
});

test('opens again after a failure to open', async () => {
  const { openConnection } = await createMemoryDatabase();
  const database = createDatabase(jest.fn(openConnection).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')));
  await expect(listKeys(database)).rejects.toThrow('SQLITE_CANTOPEN');
  expect(await listKeys(database)).toEqual([]);
});

test('rolls back a failed transaction without affecting an overlapping one', async () => {
  const database = await openDatabase();
  await Promise.allSettled([
    database.runTransaction(async (sql) => {
      await insertValue(sql, 'failed');
      await insertValue(sql, 'failed');
    }),
    database.runTransaction((sql) => insertValue(sql, 'committed')),
  ]);
  expect(await listKeys(database)).toEqual(['committed']);
});

test('recovers from a failed ROLLBACK that left its transaction open', async () => {
  silenceConsole('warn');
  const connection = await (await createMemoryDatabase()).openConnection();
  const database = createDatabase(async () => connection);
  await Promise.allSettled([
    database.runTransaction(async () => {
      jest.spyOn(connection, 'run').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
      throw new Error('SQLITE_IOERR');
    }),
    database.runTransaction(async () => undefined),
  ]);
  await database.runTransaction((sql) => insertValue(sql, 'committed'));
  expect(await listKeys(database)).toEqual(['committed']);
});
