import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor, SqlValue } from './connection';
import { MIGRATIONS } from './migrations';
import { openWithStorageErrors } from './storageError';

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`database user_version ${version} is newer than the supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/**
 * One connection behind one queue, because overlapping transactions on a connection roll each other back. The alarm
 * path shares the queue, so every call must be short.
 */
export interface Database extends SqlExecutor {
  /** `work` must use the executor that it is given: a call on the database would wait for the transaction to end. */
  runTransaction<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates on first use. If that fails, the next call tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const queue = new Mutex();
  let connection: SqlConnection | undefined;

  function runQueued<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      connection ??= await prepareConnection(await openWithStorageErrors(openConnection));
      return work(connection);
    });
  }

  return {
    run: (sql, parameters) => runQueued((openedConnection) => openedConnection.run(sql, parameters)),
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      runQueued((openedConnection) => openedConnection.query<Row>(sql, parameters)),
    runTransaction: (work) => runQueued((openedConnection) => runInTransaction(openedConnection, work)),
  };
}

async function prepareConnection(connection: SqlConnection): Promise<SqlConnection> {
  try {
    await connection.runScript('PRAGMA busy_timeout = 2000');
    // The version is read before anything is written, so that a newer database stays untouched.
    const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

    // With WAL, NORMAL survives a killed process without a disk sync per fix; a power cut can lose the last commits.
    await connection.runScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON');
    for (const [index, runMigration] of MIGRATIONS.entries()) {
      if (index < version) continue;
      await runInTransaction(connection, async () => {
        await runMigration(connection);
        await connection.runScript(`PRAGMA user_version = ${index + 1}`);
      });
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  work: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  try {
    // BEGIN fails if an earlier ROLLBACK left its transaction open; the ROLLBACK below then frees the connection.
    await connection.run('BEGIN IMMEDIATE');
    const result = await work(connection);
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails; `error` is the cause.
    await connection.run('ROLLBACK').catch((rollbackError: unknown) => console.warn('ROLLBACK failed', rollbackError));
    throw error;
  }
}
