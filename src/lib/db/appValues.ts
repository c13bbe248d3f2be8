import type { z } from 'zod/v3';

import type { SqlExecutor } from './connection';
import { parseStoredJson } from './parseStoredJson';

/** One typed JSON value in the `AppValue` table. */
export interface AppValue<Value> {
  /** Resolves to null if the value is missing or invalid. */
  read(sql: SqlExecutor): Promise<Value | null>;
  write(sql: SqlExecutor, value: Value): Promise<void>;
  remove(sql: SqlExecutor): Promise<void>;
}

export function defineAppValue<Value>(key: string, schema: z.ZodType<Value, z.ZodTypeDef, unknown>): AppValue<Value> {
  return {
    async read(sql) {
      const [row] = await sql.query<{ json: string }>('SELECT json FROM AppValue WHERE key = ?', [key]);
      return row ? parseStoredJson(key, schema, row.json) : null;
    },
    write: (sql, value) => sql.run('REPLACE INTO AppValue (key, json) VALUES (?, ?)', [key, JSON.stringify(value)]),
    remove: (sql) => sql.run('DELETE FROM AppValue WHERE key = ?', [key]),
  };
}
