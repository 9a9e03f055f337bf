import { CONTROLLER_IDENTITY } from '../../../../dev/simulator/options';
import {
  createTable,
  DAY_MS,
  listFirstTrims,
  startConnectedPhone,
  startPhone,
  transferBackup,
  writeNewMap,
} from '../../../../test/support/backups';
import { getControllerRecord, writeMap } from '../../../../test/support/mapWrites';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';

const { serial: SERIAL } = CONTROLLER_IDENTITY;

const listChecks = (app) => app.services.controllerChecks.list(SERIAL);

describe.each(['before', 'after'])('a new phone that connects %s the restore', (order) => {
  async function startNewPhone(oldPhone) {
    const phone = await startPhone({ dayCount: 1 });
    phone.simulator.setOptions({ trimTable: oldPhone.simulator.getState().trimTable });
    if (order === 'before') await phone.connect();
    await transferBackup(oldPhone, phone);
    if (order === 'after') await phone.connect();
    expect(await transferBackup(oldPhone, phone)).toMatchObject({ hasChanges: false });
    return phone;
  }

  test('has the previous map and no notice, and can write a deleted map from the log', async () => {
    const oldPhone = await startConnectedPhone();
    await writeNewMap(oldPhone, 'Rain', 3);
    await oldPhone.services.mapLibrary.delete((await oldPhone.services.mapLibrary.list())[0].id);
    await writeNewMap(oldPhone, 'Street', 7);

    const phone = await startNewPhone(oldPhone);

    expect(await listChecks(phone)).toEqual([]);
    expect(await listFirstTrims(phone)).toMatchObject({ Original: [0], Street: [7] });
    expect(await getControllerRecord(phone)).toMatchObject({
      lastReadTable: createTable(7),
      previousTable: createTable(3),
    });
    const log = await phone.services.mapHistory.listLog(SERIAL, 0, 20);
    const { reference } = log.find(({ mapName }) => mapName === 'Rain');
    await writeMap(phone, { source: 'table', ...reference });
    expect(phone.simulator.getState().trimTable).toEqual(createTable(3));
  });

  test.each(['corrupted', 'pending'])(
    'warns of a damaged map after a %s write',
    async (outcome) => {
      const oldPhone = await startConnectedPhone();
      oldPhone.simulator.setOptions({ shouldCorruptWrites: true });
      await writeNewMap(oldPhone, 'Street', 7);
      if (outcome === 'pending') {
        oldPhone.storage.query(
          "UPDATE write_log SET outcome = 'pending', value_read_back = NULL WHERE origin = 'write'",
        );
      }

      const phone = await startNewPhone(oldPhone);

      const damagedHash = hashTrimTable(phone.simulator.getState().trimTable);
      expect(await phone.services.mapHistory.isCorruptedTable(damagedHash)).toBe(true);
      expect(await listChecks(phone)).toMatchObject([{ subject: 'map', kind: 'unverified' }]);
      await writeMap(phone, { source: 'previous' });
      expect(phone.simulator.getState().trimTable).toEqual(createTable(0));
      expect(await listChecks(phone)).toEqual([]);
    },
  );
});

test('no map matches the ECU until this phone has read it', async () => {
  const [oldPhone, phone] = [await startConnectedPhone(), await startPhone({ firstTrim: 9 })];

  await transferBackup(oldPhone, phone);
  await phone.restart();

  expect(phone.services.controllerMap.store.getState().lastRead).toBeNull();
  expect((await getControllerRecord(phone)).lastReadTable).toBeNull();
  await phone.connect();
  expect((await getControllerRecord(phone)).lastReadTable).toEqual(createTable(9));
});

test.each([-2, 2])(
  'entries from %d days later leave this phone’s status as it is',
  async (days) => {
    const phone = await startConnectedPhone();
    await writeNewMap(phone, 'Street', 7);
    const otherPhone = await startConnectedPhone({ dayCount: days, firstTrim: 1 });
    otherPhone.simulator.setOptions({ trimTable: createTable(2), shouldCorruptWrites: true });
    await writeNewMap(otherPhone, 'Track', 12);
    const record = await getControllerRecord(phone);

    await transferBackup(otherPhone, phone);

    expect(await getControllerRecord(phone)).toEqual(record);
    expect(await listChecks(phone)).toEqual([]);
    const log = await phone.services.mapHistory.listLog(SERIAL, 0, 20);
    expect(log.flatMap(({ mapName }) => mapName ?? [])).toEqual(
      days > 0 ? ['Track', 'Street'] : ['Street', 'Track'],
    );
  },
);

test('a phone that never connected follows a later backup, even after a clock change', async () => {
  const [oldPhone, phone] = [await startConnectedPhone(), await startPhone({ dayCount: 1 })];
  await writeNewMap(oldPhone, 'Street', 7);
  await transferBackup(oldPhone, phone);
  oldPhone.time.shiftWallClock(-DAY_MS);
  await writeNewMap(oldPhone, 'Track', 12);

  await transferBackup(oldPhone, phone);

  expect((await getControllerRecord(phone)).previousTable).toEqual(createTable(7));
});
