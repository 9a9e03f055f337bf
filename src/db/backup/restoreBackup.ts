import { not, sql } from 'drizzle-orm';
import intersectionBy from 'lodash/intersectionBy';
import pick from 'lodash/pick';
import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/preferences/preferences';
import type { Orm, QueryRunner } from '../database';
import { createDeviceRepository } from '../repositories/deviceRepository';
import { createPreferencesRepository } from '../repositories/preferencesRepository';
import { fuelMaps, sessions } from '../schema';
import { listDeviceIdentities, restoreControllers } from './restoreControllers';
import { readMapRecords, restoreMaps } from './restoreMaps';
import { restoreSessions } from './restoreSessions';
import { readWriteLog, restoreWriteLog } from './restoreWriteLog';

/** The link and the time of the last backup belong to one phone. */
const PORTABLE_PREFERENCE_KEYS = [
  'tempUnit',
  'afrMode',
  'sampleRateHz',
  'appearance',
  'isAlertSoundEnabled',
] as const;

export type BackupContents = Awaited<ReturnType<typeof readBackupContents>>;

/** The rows that are merged in JavaScript. Samples and trim tables stay in the file. */
export async function readBackupContents(runner: QueryRunner) {
  const { read } = runner;
  return {
    devices: await createDeviceRepository(runner).list(),
    identities: await read(listDeviceIdentities),
    mapRecords: await read(readMapRecords),
    writeLog: await read(readWriteLog),
    preferences: await createPreferencesRepository(runner).get(),
    sessionCount: await read((orm) => orm.$count(sessions, not(sessions.isDeleted))),
  };
}

/** True if the phone has at most connected, and has nothing of `backup`. */
async function isUnusedPhone(orm: Orm, backup: BackupContents) {
  return (
    (await orm.$count(sessions)) === 0 &&
    (await orm.$count(fuelMaps, not(fuelMaps.isOriginal))) === 0 &&
    intersectionBy(await readWriteLog(orm), backup.writeLog, 'id').length === 0
  );
}

/** On a phone that is in use, even a default value may be the rider's choice. */
async function restorePreferences(
  runner: QueryRunner,
  backup: BackupContents,
): Promise<Partial<Preferences>> {
  const repository = createPreferencesRepository(runner);
  const stored = await repository.get();
  const keys = PORTABLE_PREFERENCE_KEYS.filter(
    (key) => stored[key] === DEFAULT_PREFERENCES[key] && stored[key] !== backup.preferences[key],
  );
  if (keys.length === 0 || !(await runner.read((orm) => isUnusedPhone(orm, backup)))) return {};
  const changes = pick(backup.preferences, keys);
  await repository.update(changes);
  return changes;
}

const getChangeCount = async (orm: Orm) =>
  (await orm.values<[number]>(sql`select total_changes()`))[0]?.[0];

/** Adds what the attached, verified backup has and this phone lacks. `runner` is one transaction. */
export async function restoreBackup(
  runner: QueryRunner,
  backup: BackupContents,
  createUuid: () => string,
  onProgress: (fraction: number) => void,
) {
  const initialChangeCount = await runner.read(getChangeCount);
  const preferenceChanges = await restorePreferences(runner, backup);
  await restoreControllers(runner, backup.identities);
  await runner.write('writeLog', (orm) => restoreWriteLog(orm, backup.writeLog));
  const mapResult = await restoreMaps(runner, backup.mapRecords, createUuid);
  const sessionCount = await restoreSessions(runner, onProgress);
  const hasChanges = (await runner.read(getChangeCount)) !== initialChangeCount;
  return { result: { ...mapResult, sessionCount, hasChanges }, preferenceChanges };
}
