import type { SqlExecutor, SqlValue } from './connection';

type Row = Readonly<Record<string, SqlValue>>;

/** One statement. `table` and the keys of the first row are identifiers from source code, never user input. */
export async function insertRows(
  sql: SqlExecutor,
  table: string,
  rows: readonly Row[],
  command: 'INSERT' | 'REPLACE' = 'INSERT',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  await sql.run(
    `${command} INTO ${table} (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}`,
    rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
  );
}

export function insertRow(sql: SqlExecutor, table: string, row: Row): Promise<void> {
  return insertRows(sql, table, [row]);
}
