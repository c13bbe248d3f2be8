import type { SqlConnection } from '../../connection';

const SCRIPT = `
  -- The keep-out areas that are armed, or were at the end.
  ALTER TABLE Watch ADD COLUMN zonesJson TEXT NOT NULL DEFAULT '[]';

  -- Each "Anchor down": one before the start, and one for each re-anchoring.
  CREATE TABLE AnchorDrop (
    id INTEGER PRIMARY KEY,
    watchId TEXT NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
  CREATE INDEX AnchorDropByTime ON AnchorDrop (watchId, t);
  INSERT INTO AnchorDrop (watchId, t, lat, lon)
    SELECT watchId, t, centreLat, centreLon FROM WatchChange WHERE kind = 'anchorDropped';
  DELETE FROM WatchChange WHERE kind = 'anchorDropped';

  -- These are null in rows of version 1. zonesJson is also null where the areas did not change.
  ALTER TABLE WatchChange ADD COLUMN centreSource TEXT;
  ALTER TABLE WatchChange ADD COLUMN chainM REAL;
  ALTER TABLE WatchChange ADD COLUMN boatLengthM REAL;
  ALTER TABLE WatchChange ADD COLUMN zonesJson TEXT;

  -- SQLite cannot drop the CHECK on kind, so the table is copied. sound is the loudest of the episode.
  ALTER TABLE AlarmEvent RENAME TO AlarmEventVersion1;
  CREATE TABLE AlarmEvent (
    id TEXT PRIMARY KEY NOT NULL,
    watchId TEXT NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    distanceM REAL NOT NULL,
    acknowledgedAt INTEGER,
    sound TEXT,
    cause TEXT,
    zoneName TEXT
  );
  -- Version 1 did not store the sound, which stays null for the two kinds that had several.
  INSERT INTO AlarmEvent (id, watchId, kind, t, lat, lon, distanceM, acknowledgedAt, sound, cause)
    SELECT id, watchId, kind, t, lat, lon, distanceM, acknowledgedAt,
      iif(kind IN ('approach', 'battery'), NULL, 'repeating'), iif(kind = 'drag', 'outside', NULL)
    FROM AlarmEventVersion1;
  DROP TABLE AlarmEventVersion1;
  CREATE INDEX AlarmEventByTime ON AlarmEvent (watchId, t);
`;

export function upgradeWatchTables(connection: SqlConnection): Promise<void> {
  return connection.runScript(SCRIPT);
}
