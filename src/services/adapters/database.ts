import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../../lib/db/connection';

export async function openDatabase(fileName = 'swingroom.db'): Promise<SqlConnection> {
  // A cached connection is shared on Android, and releasing either JavaScript object closes it for both.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    async run(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
