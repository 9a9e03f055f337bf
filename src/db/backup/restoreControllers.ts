import { notLike, sql } from 'drizzle-orm';
import { getPlaceholderSerial } from '../../domain/ecu/device';
import type { Orm, QueryRunner } from '../database';
import { createDeviceRepository } from '../repositories/deviceRepository';
import { devices, rowTargets, sessions, spoofSettings, tpsCalibrations, writeLog } from '../schema';
import { copyRows } from './rowTransfer';

export interface DeviceIdentity {
  deviceId: string;
  serial: string;
}

const HAS_SERIAL = notLike(sql`serial`, getPlaceholderSerial('%'));

/** The serial of each BLE id under which a controller has connected or was recorded. */
export async function listDeviceIdentities(orm: Orm): Promise<DeviceIdentity[]> {
  const { deviceId, serial } = sessions;
  return orm
    .select({ deviceId: devices.id, serial: devices.serial })
    .from(devices)
    .where(HAS_SERIAL)
    .union(orm.select({ deviceId, serial }).from(sessions).where(HAS_SERIAL));
}

export async function replacePlaceholderSerials(runner: QueryRunner, identities: DeviceIdentity[]) {
  const repository = createDeviceRepository(runner);
  for (const { deviceId, serial } of identities) {
    await repository.replacePlaceholderSerial(deviceId, serial);
  }
}

/**
 * Leaves out `controller_maps`, so that "matches ECU" needs a new read, and `firmware_jobs`, which
 * would report an update from the time of the backup.
 */
export async function restoreControllers(runner: QueryRunner, identities: DeviceIdentity[]) {
  const { write } = runner;
  await write('tpsCalibrations', (orm) =>
    copyRows(orm, tpsCalibrations, {
      // A known controller without a row was last seen uncalibrated.
      where: sql`serial not in
        (select serial from main.devices except select serial from main.tps_calibrations)`,
      onConflict: sql`do update set captured_at = excluded.captured_at
        where captured_at is null and excluded.captured_at is not null
          and (closed_raw, open_raw) = (excluded.closed_raw, excluded.open_raw)`,
    }),
  );
  await write('spoofSettings', (orm) => copyRows(orm, spoofSettings));
  await write('devices', (orm) =>
    copyRows(orm, devices, {
      onConflict: sql`do update set hot_limit_c = excluded.hot_limit_c
        where hot_limit_c is null and excluded.hot_limit_c is not null`,
    }),
  );
  // Entries that gain their serial are restored again, so that they merge with the log of that serial.
  await write('writeLog', (orm) =>
    orm
      .delete(writeLog)
      .where(
        sql`not ${HAS_SERIAL} and id in (select id from backup.write_log where ${HAS_SERIAL})`,
      ),
  );
  await replacePlaceholderSerials(runner, identities);
  await write('rowTargets', (orm) => copyRows(orm, rowTargets));
}
