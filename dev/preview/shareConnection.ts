import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '../../src/lib/db/connection';

/**
 * A browser allows one connection, so every simulated process uses `connection`. Opening it has the effect of the
 * previous process's death: its open transaction is rolled back, and its later statements are rejected.
 */
export function shareConnection(connection: SqlConnection): () => Promise<SqlConnection> {
  const queue = new Mutex();
  let latestProcessId = 0;

  return async () => {
    latestProcessId += 1;
    const processId = latestProcessId;

    function runIfAlive<Result>(runStatement: () => Promise<Result>): Promise<Result> {
      return queue.runExclusive(() => {
        if (processId !== latestProcessId) throw new Error(`simulated process ${processId} has been killed`);
        return runStatement();
      });
    }

    // A savepoint opens a transaction if none is open, so the rollback cannot fail.
    await runIfAlive(() => connection.runScript('SAVEPOINT beforeAbort; ROLLBACK'));
    return {
      run: (sql, parameters) => runIfAlive(() => connection.run(sql, parameters)),
      query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
        runIfAlive(() => connection.query<Row>(sql, parameters)),
      runScript: (sql) => runIfAlive(() => connection.runScript(sql)),
      close: async () => undefined,
    };
  };
}
