import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/lib/db/connection';

const sqlJsPromise = initSqlJs();

/** Real SQLite in memory. Its content outlives each connection, like a file. */
export interface MemoryDatabase {
  openConnection(): Promise<SqlConnection>;
  /** Reads past the app's own queue, for assertions. */
  selectRows<Row = Record<string, SqlValue>>(sql: string, parameters?: readonly SqlValue[]): Row[];
  exportFile(): Uint8Array;
  /** What the death of the process does to an open transaction. */
  abortTransaction(): void;
}

export async function createMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  const database: Database = new (await sqlJsPromise).Database(file);

  function selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
    const statement = database.prepare(sql, [...parameters]);
    try {
      const rows: Row[] = [];
      // `getAsObject` reads the column names again for every row, which would dominate the benchmarks.
      const columnNames = statement.getColumnNames();
      while (statement.step()) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        columnNames.forEach((name, index) => (row[name] = values[index]));
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    selectRows,
    exportFile: () => database.export(),
    // A savepoint opens a transaction if none is open, so the rollback cannot fail.
    abortTransaction: () => void database.exec('SAVEPOINT beforeAbort; ROLLBACK'),
    openConnection: async () => ({
      run: async (sql, parameters) => void selectRows(sql, parameters),
      query: async (sql, parameters) => selectRows(sql, parameters),
      runScript: async (sql) => void database.exec(sql),
      close: async () => undefined,
    }),
  };
}
