import type { SqlConnection } from '../../src/lib/db/connection';
import type { PhoneStore } from './phoneState';

/**
 * Wraps a real SQLite connection, and fails as the phone's `storageFault` says. Like SQLite in WAL mode on a full disk,
 * it accepts every statement of a transaction and fails at COMMIT.
 */
export async function openFaultyDatabase(
  phone: PhoneStore,
  openDatabase: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  if (phone.getState().storageFault === 'open') throw new Error('SQLITE_CANTOPEN: unable to open database file');
  const connection = await openDatabase();
  let isInTransaction = false;
  return {
    ...connection,
    async run(sql, parameters) {
      if (sql.startsWith('BEGIN')) isInTransaction = true;
      if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
      const isFailing = phone.getState().storageFault === 'write' && !isInTransaction && sql !== 'ROLLBACK';
      if (isFailing) throw new Error('SQLITE_FULL: database or disk is full');
      return connection.run(sql, parameters);
    },
  };
}
