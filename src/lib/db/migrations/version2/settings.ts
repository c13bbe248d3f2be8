import type { SqlConnection } from '../../connection';

export function upgradeSettings(connection: SqlConnection): Promise<void> {
  return connection.runScript(`
    ALTER TABLE Settings ADD COLUMN bowHeightM REAL;
    ALTER TABLE Settings ADD COLUMN draughtM REAL;
    ALTER TABLE Settings ADD COLUMN chainOnBoardM REAL;
    ALTER TABLE Settings ADD COLUMN bowOffsetM REAL;
    ALTER TABLE Settings ADD COLUMN chartLayer TEXT NOT NULL DEFAULT 'chart';
    ALTER TABLE Settings ADD COLUMN areSeamarksShown INTEGER NOT NULL DEFAULT 1;
    ALTER TABLE Settings ADD COLUMN isNightModeFromSunset INTEGER NOT NULL DEFAULT 0;
  `);
}
