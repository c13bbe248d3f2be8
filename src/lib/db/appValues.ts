import type { SqlExecutor } from './connection';

/** One typed JSON value in the `AppValue` table. */
export interface AppValue<Value> {
  read(sql: SqlExecutor): Promise<Value | null>;
  write(sql: SqlExecutor, value: Value): Promise<void>;
  remove(sql: SqlExecutor): Promise<void>;
}

export function defineAppValue<Value>(key: string): AppValue<Value> {
  return {
    async read(sql) {
      const [row] = await sql.query<{ json: string }>('SELECT json FROM AppValue WHERE key = ?', [key]);
      return row ? (JSON.parse(row.json) as Value) : null;
    },
    write: (sql, value) => sql.run('REPLACE INTO AppValue (key, json) VALUES (?, ?)', [key, JSON.stringify(value)]),
    remove: (sql) => sql.run('DELETE FROM AppValue WHERE key = ?', [key]),
  };
}
