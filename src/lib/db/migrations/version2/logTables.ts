import { createSearchText } from '../../../log/searchText';
import type { EntryText } from '../../../log/types';
import type { SqlConnection } from '../../connection';

const PAGE_SIZE = 100;

const SCRIPT = `
  ALTER TABLE LogEntry ADD COLUMN seabed TEXT;
  ALTER TABLE LogEntry ADD COLUMN holding TEXT;
  -- When the user last changed each field; null if never. Version 1 did not store it.
  ALTER TABLE LogEntry ADD COLUMN placeNameEditedAt INTEGER;
  ALTER TABLE LogEntry ADD COLUMN manoeuvreEditedAt INTEGER;
  ALTER TABLE LogEntry ADD COLUMN notesEditedAt INTEGER;
  ALTER TABLE LogEntry ADD COLUMN seabedEditedAt INTEGER;
  ALTER TABLE LogEntry ADD COLUMN holdingEditedAt INTEGER;
  UPDATE LogEntry SET
    placeNameEditedAt = iif(placeName <> '', createdAt, NULL),
    manoeuvreEditedAt = iif(manoeuvre <> '', createdAt, NULL),
    notesEditedAt = iif(notes <> '', createdAt, NULL);

  CREATE INDEX WatchByLatitude ON Watch (centreLat);

  -- Version 1 did not store the sound. A battery alarm always had one, and a silent warning was never acknowledged.
  UPDATE AlarmEvent SET sound = iif(kind = 'approach' AND acknowledgedAt IS NULL, 'none', 'chime') WHERE sound IS NULL;
  CREATE INDEX AudibleAlarmEvent ON AlarmEvent (watchId, kind, sound, cause) WHERE sound <> 'none';
`;

async function rebuildSearchTexts(connection: SqlConnection): Promise<void> {
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const rows: (EntryText & { id: string })[] = await connection.query(
      `SELECT id, coalesce(placeName, '') AS placeName, coalesce(manoeuvre, '') AS manoeuvre, notes
       FROM LogEntry WHERE id > ? AND searchText <> '' ORDER BY id LIMIT ?`,
      [lastId, PAGE_SIZE],
    );
    for (const row of rows) {
      await connection.run('UPDATE LogEntry SET searchText = ? WHERE id = ?', [createSearchText(row), row.id]);
    }
    lastId = rows[PAGE_SIZE - 1]?.id;
  }
}

/** Runs after `upgradeWatchTables`. */
export async function upgradeLogTables(connection: SqlConnection): Promise<void> {
  await connection.runScript(SCRIPT);
  await rebuildSearchTexts(connection);
}
