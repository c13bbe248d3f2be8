import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../src/services/adapters/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = { runAsync: jest.fn(), getAllAsync: jest.fn(), execAsync: jest.fn() };

beforeEach(() => openDatabaseAsync.mockResolvedValue(database));

test('opens a connection that is not shared', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('swingroom.db', { useNewConnection: true });
});

test.each([
  ['run', 'runAsync'],
  ['query', 'getAllAsync'],
])('%s binds its parameters', async (method, libraryMethod) => {
  await (await openDatabase())[method]('SELECT ?, ?', [1, null]);
  expect(database[libraryMethod]).toHaveBeenCalledWith('SELECT ?, ?', [1, null]);
});

test('runScript executes several statements', async () => {
  await (await openDatabase()).runScript('BEGIN; COMMIT');
  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});
