import type { LatLon } from '../geo/geodesy';
import type { Photo } from '../log/types';
import type { SqlExecutor } from './connection';
import { insertRow } from './insertRow';

export interface NewPhoto extends Photo {
  readonly logEntryId: string;
  readonly takenAtMs: number;
  readonly position: LatLon | null;
}

export function insertPhoto(sql: SqlExecutor, { id, logEntryId, path, takenAtMs, position }: NewPhoto): Promise<void> {
  const coordinates = { lat: position?.lat ?? null, lon: position?.lon ?? null };
  return insertRow(sql, 'Photo', { id, logEntryId, uri: path, takenAt: takenAtMs, ...coordinates });
}

export function readPhotos(sql: SqlExecutor, logEntryId: string): Promise<Photo[]> {
  return sql.query('SELECT id, uri AS path FROM Photo WHERE logEntryId = ? ORDER BY takenAt, rowid', [logEntryId]);
}

export async function readPhotoPaths(sql: SqlExecutor): Promise<Set<string>> {
  const rows = await sql.query<{ uri: string }>('SELECT uri FROM Photo');
  return new Set(rows.map((row) => row.uri));
}

export function deletePhoto(sql: SqlExecutor, photoId: string): Promise<void> {
  return sql.run('DELETE FROM Photo WHERE id = ?', [photoId]);
}
