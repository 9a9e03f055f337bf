import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { FirmwareJob } from '../domain/firmware/firmwareJob';
import type { FuelMap } from '../domain/fuelMap/fuelMap';
import type { Preferences } from '../domain/preferences/preferences';
import type { AutomaticStopReason, Session } from '../domain/recording/session';
import { spoofSettingsSchema, tpsRangeSchema } from '../domain/tps/settingSchemas';
import type { WriteLogEntry } from '../domain/writeLog/writeLogEntry';
import { defineJson } from './jsonColumn';

const defineBoolean = () => integer({ mode: 'boolean' });

/**
 * Every controller that has connected, also after Forget device. Other tables refer to `serial`
 * without a foreign key, so that a failed write of this row blocks no other.
 */
export const devices = sqliteTable('devices', {
  serial: text().primaryKey(),
  /** The BLE id at the last connection. iOS gives each phone another. */
  id: text().notNull(),
  name: text().notNull(),
  firmwareVersion: text().notNull(),
  lastConnectedAt: text().notNull(),
  tpsCalibrated: defineBoolean().notNull(),
  /** Null selects the default. */
  hotLimitC: real(),
  /** Identifies the next-step card that the rider dismissed last. */
  dismissedNextStep: text(),
});

export const tpsCalibrations = sqliteTable('tps_calibrations', {
  serial: text().primaryKey(),
  closedRaw: integer().notNull(),
  openRaw: integer().notNull(),
  capturedAt: text(),
});

export const spoofSettings = sqliteTable('spoof_settings', {
  serial: text().primaryKey(),
  enabled: defineBoolean().notNull(),
  throttleCap: integer().notNull(),
  rpmCorrection: defineJson(spoofSettingsSchema.shape.rpmCorrection).notNull(),
});

/** Keyed by throttle position and not by map, so that targets carry over to any other map. */
export const rowTargets = sqliteTable(
  'row_targets',
  {
    serial: text().notNull(),
    tpsPct: real().notNull(),
    afr: real().notNull(),
    isEnabled: defineBoolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.serial, table.tpsPct] })],
);

/** Content-addressed: versions, sessions and the write log share one row for each distinct table. */
export const trimTables = sqliteTable('trim_tables', {
  /** The SHA-256 of `json`. A mismatch means that the row is damaged. */
  hash: text().primaryKey(),
  json: text().notNull(),
});

export const controllerMaps = sqliteTable('controller_maps', {
  serial: text().primaryKey(),
  /** Null from a connection or the start of a write until the next read, and for an invalid table. */
  lastReadHash: text(),
});

export const fuelMaps = sqliteTable('fuel_maps', {
  id: text().primaryKey(),
  name: text().notNull(),
  serial: text(),
  source: text().$type<FuelMap['source']>().notNull(),
  isOriginal: defineBoolean().notNull(),
  /** That of the latest version. */
  versionNumber: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  lastWrittenAt: text(),
  ecuHash: text(),
});

const defineMapId = () =>
  text()
    .notNull()
    .references(() => fuelMaps.id, { onDelete: 'cascade' });

/** Only `note` is ever updated. */
export const mapVersions = sqliteTable(
  'map_versions',
  {
    id: text().primaryKey(),
    mapId: defineMapId(),
    versionNumber: integer().notNull(),
    tableHash: text().notNull(),
    note: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('map_versions_number').on(table.mapId, table.versionNumber),
    index('map_versions_table_hash').on(table.tableHash),
  ],
);

/** The unsaved edits of a map. */
export const mapDrafts = sqliteTable('map_drafts', {
  mapId: defineMapId().primaryKey(),
  /** The map's latest table at the time of the edit. The draft is outdated once the map has another. */
  baseTableHash: text().notNull(),
  /** JSON text. */
  cells: text().notNull(),
  /** The sessions whose suggestion the edits include, for the note of the next version. */
  sourceName: text(),
  updatedAt: text().notNull(),
});

/** No row is deleted, and a row's values and outcome never change once it is settled. */
export const writeLog = sqliteTable(
  'write_log',
  {
    /** Orders the log, since wall time can jump. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    serial: text().notNull(),
    subject: text().$type<WriteLogEntry['subject']>().notNull(),
    origin: text().$type<WriteLogEntry['origin']>().notNull(),
    createdAt: text().notNull(),
    valueBefore: text(),
    valueAfter: text(),
    valueReadBack: text(),
    reply: text(),
    isReplyRequired: defineBoolean().notNull().default(false),
    outcome: text().$type<WriteLogEntry['outcome']>().notNull(),
    isUnseen: defineBoolean().notNull().default(false),
    versionId: text(),
    mapName: text(),
    versionNumber: integer(),
  },
  (table) => [
    index('write_log_subject').on(table.serial, table.subject),
    index('write_log_value_read_back').on(table.valueReadBack),
    index('write_log_version_id').on(table.versionId),
  ],
);

/** The latest firmware job of each controller. One that is unfinished at launch was interrupted. */
export const firmwareJobs = sqliteTable('firmware_jobs', {
  serial: text().primaryKey(),
  id: text().notNull(),
  fromVersion: text().notNull(),
  toVersion: text().notNull(),
  fileSize: integer().notNull(),
  state: text().$type<FirmwareJob['state']>().notNull(),
  startedAt: text().notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    serial: text().notNull(),
    deviceId: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    sampleRateHz: integer().notNull(),
    sampleCount: integer().notNull(),
    state: text().$type<Session['state']>().notNull(),
    tableHash: text(),
    tpsCalibration: defineJson(tpsRangeSchema),
    spoofSettings: defineJson(spoofSettingsSchema),
    /** Stored, because the system may end the app before the rider next looks at it. */
    unseenStopReason: text().$type<AutomaticStopReason>(),
    /** Hides the session while its samples are deleted in batches. */
    isDeleted: defineBoolean().notNull().default(false),
  },
  (table) => [
    index('sessions_started_at').on(table.startedAt),
    index('sessions_table_hash').on(table.tableHash),
  ],
);

const defineSessionId = () =>
  text()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

/** Its migration adds WITHOUT ROWID, which Drizzle cannot express, so the key is stored once. */
export const samples = sqliteTable(
  'samples',
  {
    sessionId: defineSessionId(),
    t: integer().notNull(),
    rpm: integer().notNull(),
    tpsPct: real(),
    afr: real(),
    coolantC: real(),
    intakeC: real(),
    batteryV: real(),
    overRangeAfr: real(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.t] })],
);

/** The instants at which the rider tapped Mark. */
export const sessionMarkers = sqliteTable(
  'session_markers',
  { sessionId: defineSessionId(), t: integer().notNull() },
  (table) => [primaryKey({ columns: [table.sessionId, table.t] })],
);

/** Results computed from a session's samples. Any row can be deleted and computed again. */
export const sessionCaches = sqliteTable(
  'session_caches',
  {
    sessionId: defineSessionId(),
    name: text().notNull(),
    /** Identifies the method's version and its inputs other than the samples. */
    inputKey: text().notNull(),
    content: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.name] })],
);

/** The diagnostic log. */
export const logEntries = sqliteTable('log_entries', {
  sequence: integer().primaryKey(),
  line: text().notNull(),
});

/** Has at most one row. */
export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  tempUnit: text().$type<Preferences['tempUnit']>().notNull(),
  afrMode: text().$type<Preferences['afrMode']>().notNull(),
  sampleRateHz: integer().$type<Preferences['sampleRateHz']>().notNull(),
  appearance: text().$type<Preferences['appearance']>().notNull(),
  linkedDeviceId: text(),
  linkedSerial: text(),
  isAlertSoundEnabled: defineBoolean().notNull().default(true),
  lastBackupAt: text(),
});
