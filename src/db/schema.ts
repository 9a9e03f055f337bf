import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FuelMap } from '../domain/fuelMap/fuelMap';
import type { Preferences } from '../domain/preferences/preferences';
import type { SessionSummary } from '../domain/recording/sessionSummary';
import type { AutomaticStopReason, Session } from '../domain/recording/session';
import type { RpmCorrection, SpoofSettings } from '../domain/tps/spoofSettings';
import type { TpsRange } from '../domain/tps/tpsCalibration';
import type { TrimTable } from '../domain/fuelMap/trimTable';

const defineJson = <Value>() => text({ mode: 'json' }).$type<Value>();
const defineBoolean = () => integer({ mode: 'boolean' });

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  firmwareVersion: text().notNull(),
  serial: text().notNull(),
  lastConnectedAt: text().notNull(),
  tpsCalibrated: defineBoolean().notNull(),
});

const defineDeviceKey = () =>
  text()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' });

export const tpsCalibrations = sqliteTable('tps_calibrations', {
  deviceId: defineDeviceKey(),
  closedRaw: integer().notNull(),
  openRaw: integer().notNull(),
  capturedAt: text(),
});

export const spoofSettings = sqliteTable('spoof_settings', {
  deviceId: defineDeviceKey(),
  enabled: defineBoolean().notNull(),
  throttleCap: integer().notNull(),
  rpmCorrection: defineJson<RpmCorrection[]>().notNull(),
});

/** Has no foreign key, so that the previous map outlives Forget device. */
export const controllerMaps = sqliteTable('controller_maps', {
  deviceId: text().primaryKey(),
  lastReadTable: defineJson<TrimTable>(),
  previousTable: defineJson<TrimTable>(),
  hasUnverifiedWrite: defineBoolean().notNull().default(false),
});

export const fuelMaps = sqliteTable('fuel_maps', {
  id: text().primaryKey(),
  name: text().notNull(),
  rpmBreakpoints: defineJson<number[]>().notNull(),
  tpsBreakpoints: defineJson<number[]>().notNull(),
  cells: defineJson<number[][]>().notNull(),
  source: text().$type<FuelMap['source']>().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  lastWrittenAt: text(),
  ecuHash: text(),
});

/** `deviceId` has no foreign key, so that rides outlive Forget device. */
export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    deviceId: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    sampleRateHz: integer().notNull(),
    sampleCount: integer().notNull(),
    state: text().$type<Session['state']>().notNull(),
    trimTable: defineJson<TrimTable>(),
    tpsCalibration: defineJson<TpsRange>(),
    spoofSettings: defineJson<SpoofSettings>(),
    /** Stored, because the system may end the app before the rider next looks at it. */
    unseenStopReason: text().$type<AutomaticStopReason>(),
  },
  (table) => [index('sessions_started_at').on(table.startedAt)],
);

/** Its migration adds WITHOUT ROWID, which Drizzle cannot express, so the key is stored once. */
export const samples = sqliteTable(
  'samples',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    t: integer().notNull(),
    rpm: integer().notNull(),
    tpsPct: real(),
    afr: real(),
    coolantC: real(),
    intakeC: real(),
    batteryV: real(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.t] })],
);

/** Chart buckets and statistics, computed once from the samples when a ride ends. */
export const sessionSummaries = sqliteTable('session_summaries', {
  sessionId: text()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  summary: defineJson<SessionSummary>().notNull(),
});

/** Keyed by throttle position and not by map, so that targets carry over to any other map. */
export const rowTargets = sqliteTable('row_targets', {
  tpsPct: real().primaryKey(),
  afr: real().notNull(),
  isEnabled: defineBoolean().notNull(),
});

/** Has at most one row. */
export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  tempUnit: text().$type<Preferences['tempUnit']>().notNull(),
  afrMode: text().$type<Preferences['afrMode']>().notNull(),
  sampleRateHz: integer().$type<Preferences['sampleRateHz']>().notNull(),
  appearance: text().$type<Preferences['appearance']>().notNull(),
  linkedDeviceId: text(),
});
