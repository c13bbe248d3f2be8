// A backup is a ZIP file. `manifest.json` lists its members. Each stay has one member for its entry, pages of table rows
// and its photos. What a released version wrote must stay readable: a change here needs a new version and an upgrade.
import { z } from 'zod/v3';

import { latLonSchema } from '../geo/geodesy';
import { HOLDINGS, SEABEDS } from '../log/types';
import { ALARM_KINDS } from '../watch/alarmPolicy';
import { alarmSchema } from '../watch/alarms';
import { centreSourceSchema } from '../watch/circle';
import { WATCH_CHANGE_KINDS } from '../watch/changeKinds';

export const BACKUP_FORMAT = 'swingroom-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const SETTINGS_PATH = 'settings.json.gz';
export const PAGE_ROW_COUNT = 1_000;

const { lat, lon } = latLonSchema.shape;
/** The range of `Date`. */
const timeSchema = z.number().min(0).max(8.64e15);
const optionalNumberSchema = z.number().nullable();
const optionalTextSchema = z.string().nullable();
const circleColumns = { centreLat: lat, centreLon: lon, radiusM: z.number().positive() };

/** It is read alone first, so that a newer file is recognised whatever else has changed. */
export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().int().positive() });

export const manifestSchema = headerSchema.extend({
  createdAtMs: timeSchema,
  entryPaths: z.array(z.string()),
  /** The CRC-32 of every other member, by path. */
  checksums: z.record(z.string(), z.number()),
});

/** The values are checked by their own schemas, in which each field falls back to its default. */
export const backupSettingsSchema = z.object({
  settings: z.object({}).passthrough(),
  lastSetup: z.object({}).passthrough().nullable(),
  language: z.string(),
});

export const logEntryRowSchema = z.object({
  id: z.string(),
  title: z.string(),
  placeName: optionalTextSchema,
  startLat: lat,
  startLon: lon,
  createdAt: timeSchema,
  notes: z.string(),
  manoeuvre: optionalTextSchema,
  seabed: z.enum(SEABEDS).nullable(),
  holding: z.enum(HOLDINGS).nullable(),
  placeNameEditedAt: timeSchema.nullable(),
  manoeuvreEditedAt: timeSchema.nullable(),
  notesEditedAt: timeSchema.nullable(),
  seabedEditedAt: timeSchema.nullable(),
  holdingEditedAt: timeSchema.nullable(),
});

export const watchRowSchema = z.object({
  id: z.string(),
  mode: z.enum(['simple', 'classic']),
  ...circleColumns,
  boatLengthM: z.number().positive(),
  bearingDeg: optionalNumberSchema,
  chainM: optionalNumberSchema,
  depthM: optionalNumberSchema,
  startedAt: timeSchema,
  /** For a watch that was running, the time of its last position. */
  endedAt: timeSchema,
  thinnedUntil: timeSchema.nullable(),
  zonesJson: z.string(),
});

/** The identifier and the extension become a file name, so they can hold no separator. */
const photoSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  extension: z.string().regex(/^(\.\w{1,8})?$/),
  takenAt: timeSchema,
  lat: lat.nullable(),
  lon: lon.nullable(),
  path: z.string(),
});

export const entrySchema = z.object({
  logEntry: logEntryRowSchema,
  watch: watchRowSchema,
  photos: z.array(photoSchema),
  pagePaths: z.array(z.string()),
});

/** The tables whose rows belong to a watch and have a time, without `watchId` and integer keys. */
export const SERIES_ROW_SCHEMAS = {
  TrackPoint: z.object({ t: timeSchema, lat, lon, accuracyM: z.number(), speedMs: optionalNumberSchema }),
  AnchorDrop: z.object({ t: timeSchema, lat, lon }),
  AnchorEstimate: z.object({
    id: z.string(),
    t: timeSchema,
    lat,
    lon,
    fitRadiusM: z.number(),
    sweepDeg: z.number(),
    residualM: z.number(),
    offered: z.number().int(),
    accepted: z.number().int().nullable(),
  }),
  AlarmEvent: z.object({
    id: z.string(),
    kind: z.enum(ALARM_KINDS),
    t: timeSchema,
    lat,
    lon,
    distanceM: z.number(),
    acknowledgedAt: timeSchema.nullable(),
    sound: alarmSchema.shape.sound,
    cause: alarmSchema.shape.cause.unwrap().nullable(),
    zoneName: optionalTextSchema,
  }),
  WatchChange: z.object({
    kind: z.enum(WATCH_CHANGE_KINDS),
    t: timeSchema,
    ...circleColumns,
    centreSource: centreSourceSchema.nullable(),
    chainM: optionalNumberSchema,
    boatLengthM: optionalNumberSchema,
    zonesJson: optionalTextSchema,
  }),
};

export type SeriesTable = keyof typeof SERIES_ROW_SCHEMAS;
export const SERIES_TABLES = Object.keys(SERIES_ROW_SCHEMAS) as SeriesTable[];

/** The next rows of each table, in order of time. */
export const pageSchema = z.object({
  TrackPoint: z.array(SERIES_ROW_SCHEMAS.TrackPoint).max(PAGE_ROW_COUNT),
  AnchorDrop: z.array(SERIES_ROW_SCHEMAS.AnchorDrop).max(PAGE_ROW_COUNT),
  AnchorEstimate: z.array(SERIES_ROW_SCHEMAS.AnchorEstimate).max(PAGE_ROW_COUNT),
  AlarmEvent: z.array(SERIES_ROW_SCHEMAS.AlarmEvent).max(PAGE_ROW_COUNT),
  WatchChange: z.array(SERIES_ROW_SCHEMAS.WatchChange).max(PAGE_ROW_COUNT),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupSettings = z.infer<typeof backupSettingsSchema>;
export type BackupEntry = z.infer<typeof entrySchema>;
export type LogEntryRow = z.infer<typeof logEntryRowSchema>;
export type BackupPhoto = z.infer<typeof photoSchema>;
export type BackupPage = z.infer<typeof pageSchema>;
