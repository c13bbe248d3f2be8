import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../settings';
import type { SqlExecutor, SqlValue } from './connection';
import type { Database } from './database';
import { insertRow } from './insertRow';

/** An invalid column falls back to its default. */
export async function readSettings(sql: SqlExecutor): Promise<Settings> {
  const [row = {}] = await sql.query<Record<string, SqlValue>>('SELECT * FROM Settings');
  // SQLite stores a boolean as 0 or 1.
  const values = Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => [
    name,
    typeof defaultValue === 'boolean' && typeof row[name] === 'number' ? row[name] !== 0 : row[name],
  ]);
  return settingsSchema.parse(Object.fromEntries(values));
}

export function writeSettings(database: Database, settings: Settings): Promise<void> {
  const values = Object.entries(settings).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? Number(value) : value,
  ]);
  return database.runTransaction(async (sql) => {
    await sql.run('DELETE FROM Settings');
    await insertRow(sql, 'Settings', { ...Object.fromEntries(values), id: 1 });
  });
}
