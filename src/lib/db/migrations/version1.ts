import type { SqlConnection } from '../connection';

// Times are milliseconds since the epoch.
const SCHEMA = `
  -- isDeleted hides an entry at once, while its track is removed in batches. searchText is the typed text, case-folded.
  -- The long texts come last, so that reading the other columns loads no overflow page.
  CREATE TABLE LogEntry (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    placeName TEXT,
    startLat REAL NOT NULL,
    startLon REAL NOT NULL,
    createdAt INTEGER NOT NULL,
    isDeleted INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL DEFAULT '',
    notes TEXT NOT NULL DEFAULT '',
    manoeuvre TEXT
  );

  -- The track before thinnedUntil has been thinned.
  CREATE TABLE Watch (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('simple', 'classic')),
    centreLat REAL NOT NULL,
    centreLon REAL NOT NULL,
    radiusM REAL NOT NULL,
    boatLengthM REAL NOT NULL,
    bearingDeg REAL,
    chainM REAL,
    depthM REAL,
    state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'suspended', 'blind', 'alarm', 'ended')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    thinnedUntil INTEGER,
    logEntryId TEXT NOT NULL UNIQUE REFERENCES LogEntry (id) ON DELETE CASCADE
  );
  CREATE UNIQUE INDEX OneRunningWatch ON Watch ((endedAt IS NULL)) WHERE endedAt IS NULL;

  -- The engine state of the running watch, as JSON. The swing history is large and rarely changes, so it has its own row.
  CREATE TABLE EngineState (
    watchId TEXT PRIMARY KEY NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    json TEXT NOT NULL
  );
  CREATE TABLE SwingHistory (
    watchId TEXT PRIMARY KEY NOT NULL REFERENCES EngineState (watchId) ON DELETE CASCADE,
    json TEXT NOT NULL
  );

  -- Points before Watch.startedAt are the drop track.
  CREATE TABLE TrackPoint (
    id INTEGER PRIMARY KEY,
    watchId TEXT NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    speedMs REAL
  );
  -- It covers the position, so that reading a track needs no table lookup.
  CREATE INDEX TrackPointByTime ON TrackPoint (watchId, t, lat, lon);

  CREATE TABLE AnchorEstimate (
    id TEXT PRIMARY KEY NOT NULL,
    watchId TEXT NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fitRadiusM REAL NOT NULL,
    sweepDeg REAL NOT NULL,
    residualM REAL NOT NULL,
    offered INTEGER NOT NULL,
    accepted INTEGER
  );
  CREATE INDEX AnchorEstimateByTime ON AnchorEstimate (watchId, t);

  CREATE TABLE AlarmEvent (
    id TEXT PRIMARY KEY NOT NULL,
    watchId TEXT NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('drag', 'approach', 'blind', 'suspended', 'creep', 'battery')),
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    distanceM REAL NOT NULL,
    acknowledgedAt INTEGER
  );
  CREATE INDEX AlarmEventByTime ON AlarmEvent (watchId, t);
  CREATE INDEX AlarmEventWithoutApproach ON AlarmEvent (watchId, kind, t) WHERE kind <> 'approach';

  -- Each row holds the circle as it is after the change.
  CREATE TABLE WatchChange (
    id INTEGER PRIMARY KEY,
    watchId TEXT NOT NULL REFERENCES Watch (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    t INTEGER NOT NULL,
    centreLat REAL NOT NULL,
    centreLon REAL NOT NULL,
    radiusM REAL NOT NULL
  );
  CREATE INDEX WatchChangeByTime ON WatchChange (watchId, t);

  -- uri is relative to the document directory, whose absolute path changes when iOS updates the app.
  CREATE TABLE Photo (
    id TEXT PRIMARY KEY NOT NULL,
    logEntryId TEXT NOT NULL REFERENCES LogEntry (id) ON DELETE CASCADE,
    uri TEXT NOT NULL,
    takenAt INTEGER NOT NULL,
    lat REAL,
    lon REAL
  );
  CREATE INDEX PhotoByTime ON Photo (logEntryId, takenAt);

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    boatLengthM REAL NOT NULL,
    units TEXT NOT NULL,
    approachPct INTEGER NOT NULL,
    consecutiveFixes INTEGER NOT NULL,
    soundId TEXT NOT NULL,
    theme TEXT NOT NULL,
    isApproachRepeated INTEGER NOT NULL,
    isVolumeOverridden INTEGER NOT NULL,
    isNightMode INTEGER NOT NULL,
    isOnboarded INTEGER NOT NULL
  );

  -- Small JSON values that must survive the process.
  CREATE TABLE AppValue (
    key TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  );
  `;

export function migrateToVersion1(connection: SqlConnection): Promise<void> {
  return connection.runScript(SCHEMA);
}
