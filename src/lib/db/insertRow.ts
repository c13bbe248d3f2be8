import type { SqlExecutor, SqlValue } from './connection';

/** `table` and the keys of `row` are identifiers from source code, never user input. */
export function insertRow(sql: SqlExecutor, table: string, row: Readonly<Record<string, SqlValue>>): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return sql.run(`INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`, Object.values(row));
}
