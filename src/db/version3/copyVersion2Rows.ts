import snakeCase from 'lodash/snakeCase';
import { getPlaceholderSerial } from '../../domain/ecu/device';
import type { SqlConnection } from '../../platform/sqlConnection';
import { planMapRows } from './planMapRows';
import { extractTrimTables } from './version2Data';

/** Forget device deleted the `devices` row, and with it the serial. */
const RECREATE_FORGOTTEN_DEVICES = `
  INSERT INTO old_devices (id, serial, name, firmware_version, last_connected_at, tps_calibrated)
  SELECT device_id, ? || device_id, 'Forgotten controller', '', max(seen_at), 0
  FROM (
    SELECT device_id, started_at AS seen_at FROM old_sessions
    UNION ALL
    SELECT device_id, coalesce((SELECT min(created_at) FROM old_fuel_maps), strftime('%Y-%m-%dT%H:%M:%fZ'))
    FROM old_controller_maps)
  WHERE device_id NOT IN (SELECT id FROM old_devices)
  GROUP BY device_id`;

const REPLACE_EMPTY_SERIALS = `UPDATE old_devices SET serial = ? || id WHERE trim(serial) = ''`;

/** If a serial has several BLE ids, OR IGNORE keeps the rows of the one that connected last. */
const COPY_PLAIN_ROWS = `
  INSERT OR IGNORE INTO devices (serial, id, name, firmware_version, last_connected_at, tps_calibrated)
  SELECT serial, id, name, firmware_version, last_connected_at, tps_calibrated
  FROM old_devices ORDER BY last_connected_at DESC;

  INSERT INTO tps_calibrations (serial, closed_raw, open_raw, captured_at)
  SELECT serial, closed_raw, open_raw, captured_at FROM old_tps_calibrations JOIN devices ON id = device_id;

  INSERT INTO spoof_settings (serial, enabled, throttle_cap, rpm_correction)
  SELECT serial, enabled, throttle_cap, rpm_correction FROM old_spoof_settings JOIN devices ON id = device_id;

  INSERT INTO row_targets (serial, tps_pct, afr, is_enabled)
  SELECT serial, tps_pct, afr, is_enabled FROM old_row_targets, devices;

  INSERT INTO sessions (id, name, serial, device_id, started_at, ended_at, sample_rate_hz,
    sample_count, state, tps_calibration, spoof_settings, unseen_stop_reason)
  SELECT old_sessions.id, old_sessions.name, serial, device_id, started_at, ended_at, sample_rate_hz,
    sample_count, state, tps_calibration, spoof_settings, unseen_stop_reason
  FROM old_sessions JOIN old_devices ON old_devices.id = device_id ORDER BY old_sessions.rowid;

  INSERT INTO preferences (id, temp_unit, afr_mode, sample_rate_hz, appearance, linked_device_id, linked_serial)
  SELECT old_preferences.id, temp_unit, afr_mode, sample_rate_hz, appearance, linked_device_id, serial
  FROM old_preferences LEFT JOIN old_devices ON old_devices.id = linked_device_id`;

const DROP_OLD_TABLES = `
  DROP TABLE old_controller_maps; DROP TABLE old_devices; DROP TABLE old_fuel_maps;
  DROP TABLE old_preferences; DROP TABLE old_row_targets; DROP TABLE old_sessions;
  DROP TABLE old_spoof_settings; DROP TABLE old_tps_calibrations`;

/**
 * Fills the tables of format version 3 from the `old_` copies that its SQL script made. This part
 * is not in that script because SQLite has no SHA-256.
 */
export async function copyVersion2Rows(connection: SqlConnection): Promise<void> {
  const { runScript, runStatement } = connection;
  await runStatement(RECREATE_FORGOTTEN_DEVICES, [getPlaceholderSerial('')]);
  await runStatement(REPLACE_EMPTY_SERIALS, [getPlaceholderSerial('')]);
  await runScript(COPY_PLAIN_ROWS);

  const data = await extractTrimTables(connection);
  for (const { id, tableHash } of data.sessions) {
    await runStatement('UPDATE sessions SET table_hash = ? WHERE id = ?', [tableHash, id]);
  }
  for (const [tableName, rows] of Object.entries(planMapRows(data))) {
    for (const row of rows) {
      const columnNames = Object.keys(row).map(snakeCase);
      await runStatement(
        `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${columnNames.map(() => '?').join()})
         ON CONFLICT DO NOTHING`,
        Object.values(row),
      );
    }
  }
  await runScript(DROP_OLD_TABLES);
}
