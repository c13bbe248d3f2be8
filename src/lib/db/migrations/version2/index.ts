import type { SqlConnection } from '../../connection';
import { upgradeAnchorDrop, upgradeEngineState } from './engineState';
import { upgradeSettings } from './settings';
import { upgradeWatchTables } from './watchTables';

export async function migrateToVersion2(connection: SqlConnection): Promise<void> {
  await upgradeSettings(connection);
  await upgradeWatchTables(connection);
  await upgradeEngineState(connection);
  await upgradeAnchorDrop(connection);
}
