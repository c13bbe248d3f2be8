import type { SqlConnection } from '../../connection';
import { upgradeSettings } from './settings';

export async function migrateToVersion2(connection: SqlConnection): Promise<void> {
  await upgradeSettings(connection);
}
