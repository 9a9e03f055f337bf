import omit from 'lodash/omit';
import { CONTROLLER_IDENTITY } from '../../../../dev/simulator/options';
import {
  createBackup,
  dumpTables,
  restoreFile,
  startConnectedPhone,
  startPhone,
  transferBackup,
  writeNewMap,
} from '../../../../test/support/backups';
import { insertSession, recordSession, startRecording } from '../../../../test/support/recording';
import { buildSamples } from '../../../../test/support/samples';

const { serial: SERIAL } = CONTROLLER_IDENTITY;

const createTarget = (tpsPct, afr) => ({ tpsPct, afr, isEnabled: true });

test('a new phone gets everything, and tunes from a ride under another BLE id', async () => {
  const oldPhone = await startConnectedPhone();
  await writeNewMap(oldPhone, 'Street', 7);
  await oldPhone.services.preferences.update({ afrMode: 'lambda' });
  const { session } = await recordSession(oldPhone, async () => {
    await oldPhone.time.advance(3000);
    await oldPhone.services.recorder.addMarker();
  });
  const backup = await createBackup(oldPhone);
  const { lastBackupAt } = oldPhone.services.preferences.store.getState();
  const phone = await startPhone({ dayCount: 1, firstTrim: 7 });
  const confirmRestore = jest.fn(async () => true);

  const result = await restoreFile(phone, backup, confirmRestore);

  const counts = { sessionCount: 1, mapCount: 2, versionCount: 2 };
  expect(oldPhone.phone.state.sharedDatabases[0].fileName).toBe('mainjet-backup-2027-01-07.db');
  expect(Date.parse(lastBackupAt)).toBe(oldPhone.time.appClock.getWallMs());
  expect(confirmRestore.mock.calls).toEqual([
    [{ ...counts, createdAt: lastBackupAt, deviceNames: ['MJ-2041'] }],
  ]);
  expect(result).toMatchObject(counts);
  const localTableNames = ['controller_maps', 'preferences', 'session_caches'];
  expect(dumpTables(phone)).toMatchObject(omit(dumpTables(oldPhone), localTableNames));
  expect(phone.services.preferences.store.getState()).toMatchObject({
    afrMode: 'lambda',
    linkedDeviceId: null,
    lastBackupAt: null,
  });

  await phone.connect();
  expect(await phone.services.sessionSuggester.load(session.id)).toMatchObject({
    sessionIds: [session.id],
    conflict: null,
  });
});

test('settings fill only what this phone has not set', async () => {
  const [oldPhone, phone] = [
    await startConnectedPhone(),
    await startConnectedPhone({ dayCount: 1 }),
  ];
  await oldPhone.services.warningSettings.saveHotLimit(SERIAL, 120);
  await oldPhone.services.preferences.update({ appearance: 'light', tempUnit: 'fahrenheit' });
  const oldTargets = [createTarget(0, 14), createTarget(100, 13)];
  await oldPhone.services.repositories.rowTargets.save(SERIAL, oldTargets);
  const { preferences, repositories, warningSettings } = phone.services;
  await repositories.rowTargets.save(SERIAL, [createTarget(100, 12.5)]);
  await preferences.update({ appearance: 'system' });

  await transferBackup(oldPhone, phone);

  expect(warningSettings.store.getState()).toEqual({
    hotLimitC: 120,
    storedTargets: [createTarget(0, 14), createTarget(100, 12.5)],
    tempUnit: 'fahrenheit',
  });
  expect(await repositories.devices.find(SERIAL)).toMatchObject({ id: phone.deviceId });
  expect(await repositories.preferences.get()).toMatchObject({
    appearance: 'system',
    linkedDeviceId: phone.deviceId,
  });

  await warningSettings.saveHotLimit(SERIAL, 100);
  await preferences.update({ tempUnit: 'celsius' });
  expect(await transferBackup(oldPhone, phone)).toMatchObject({ hasChanges: false });
});

test('a ride that is being deleted and the diagnostic log stay out of the file', async () => {
  const phone = await startPhone();
  await insertSession(phone, buildSamples(60_000), { name: 'private ride', isDeleted: true });
  phone.storage.query("INSERT INTO log_entries (line) VALUES ('private line')");

  const text = Buffer.from(await createBackup(phone)).toString('latin1');

  expect(text.match(/private \w{4}/g)).toBeNull();
});

test('a copy of the database restores its recording as ended, without a deleted ride', async () => {
  const [oldPhone, phone] = [await startPhone(), await startPhone()];
  await insertSession(oldPhone, buildSamples(1000), { isDeleted: true });
  await insertSession(oldPhone, buildSamples(2050), { state: 'recording', endedAt: null });

  await restoreFile(phone, oldPhone.storage.exportFile());

  const sessions = await phone.services.sessionLibrary.list(0, 10);
  expect(sessions).toMatchObject([{ state: 'interrupted', sampleCount: 41 }]);
  expect(Date.parse(sessions[0].endedAt) - Date.parse(sessions[0].startedAt)).toBe(2000);
  expect(await phone.services.repositories.sessions.findUnseenStopReason()).toBeNull();
});

test('a ride that is restored during its deletion stays whole', async () => {
  const phone = await startPhone();
  const { sessions } = phone.services.repositories;
  const sessionId = await insertSession(phone, buildSamples(250_000));
  const backup = await createBackup(phone);
  await sessions.update(sessionId, { isDeleted: true });
  await sessions.deleteBatch(sessionId);

  await restoreFile(phone, backup);

  expect(await sessions.deleteBatch(sessionId)).toBe(true);
  expect(await sessions.find(sessionId)).toMatchObject({ sampleCount: 5000 });
  expect(phone.storage.query('SELECT count(*) FROM samples')).toEqual([[5000]]);
});

test('neither action runs during a recording, and no recording starts during a restore', async () => {
  const phone = await startConnectedPhone();
  const { backup, guards, recorder } = phone.services;
  const bytes = await createBackup(phone);
  const refusal = { userMessage: { title: 'Stop recording first' } };

  await expect(restoreFile(phone, bytes, () => startRecording(phone))).rejects.toMatchObject(
    refusal,
  );
  await expect(backup.shareBackup()).rejects.toMatchObject(refusal);

  await recorder.stop();
  const blockReasons = {};
  backup.store.subscribe(
    ({ status }) => (blockReasons[status] = guards.getBlockReason('recording')),
  );
  await restoreFile(phone, bytes);
  expect(blockReasons).toEqual({
    checking: null,
    confirming: null,
    restoring: 'backupActive',
    idle: null,
  });
});
