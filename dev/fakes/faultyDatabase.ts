import type { SqlConnection } from '../../src/lib/db/connection';
import type { PhoneStore } from './phoneState';

const TRANSACTION_CONTROL = /^(BEGIN|ROLLBACK)/;

/** Wraps a real SQLite connection, and fails as the phone's `storageFault` says. */
export async function openFaultyDatabase(
  phone: PhoneStore,
  openDatabase: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  if (phone.getState().storageFault === 'open') throw new Error('SQLITE_CANTOPEN: unable to open database file');
  const connection = await openDatabase();
  return {
    ...connection,
    async run(sql, parameters) {
      const isFailing = phone.getState().storageFault === 'write' && !TRANSACTION_CONTROL.test(sql);
      if (isFailing) throw new Error('SQLITE_FULL: database or disk is full');
      return connection.run(sql, parameters);
    },
  };
}
