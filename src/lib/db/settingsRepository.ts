import { DEFAULT_SETTINGS, type Settings } from '../settings';
import type { SqlExecutor } from './connection';
import type { Database } from './database';
import { insertRow } from './insertRow';

type SettingsRow = { [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key] } & { id: 1 };

export async function readSettings(sql: SqlExecutor): Promise<Settings> {
  const [row] = await sql.query<SettingsRow>('SELECT * FROM Settings');
  if (!row) return DEFAULT_SETTINGS;
  const { id: _id, ...values } = row;
  return {
    ...values,
    isApproachRepeated: Boolean(row.isApproachRepeated),
    isVolumeOverridden: Boolean(row.isVolumeOverridden),
    isNightMode: Boolean(row.isNightMode),
    isOnboarded: Boolean(row.isOnboarded),
    areSeamarksShown: Boolean(row.areSeamarksShown),
    isNightModeFromSunset: Boolean(row.isNightModeFromSunset),
  };
}

export function writeSettings(database: Database, settings: Settings): Promise<void> {
  const row: SettingsRow = {
    ...settings,
    id: 1,
    isApproachRepeated: Number(settings.isApproachRepeated),
    isVolumeOverridden: Number(settings.isVolumeOverridden),
    isNightMode: Number(settings.isNightMode),
    isOnboarded: Number(settings.isOnboarded),
    areSeamarksShown: Number(settings.areSeamarksShown),
    isNightModeFromSunset: Number(settings.isNightModeFromSunset),
  };
  return database.runTransaction(async (sql) => {
    await sql.run('DELETE FROM Settings');
    await insertRow(sql, 'Settings', row);
  });
}
