import type { SqlConnection } from '../../connection';
import { upgradeAnchorDrop, upgradeEngineState } from './engineState';
import { upgradeLastSetup } from './lastSetup';
import { upgradeLogTables } from './logTables';
import { upgradeSettings } from './settings';
import { upgradeSwingHistory } from './swingState';
import { upgradeWatchTables } from './watchTables';

export async function migrateToVersion2(connection: SqlConnection): Promise<void> {
  await upgradeSettings(connection);
  await upgradeWatchTables(connection);
  await upgradeLogTables(connection);
  await upgradeEngineState(connection);
  await upgradeSwingHistory(connection);
  await upgradeAnchorDrop(connection);
  await upgradeLastSetup(connection);
}
