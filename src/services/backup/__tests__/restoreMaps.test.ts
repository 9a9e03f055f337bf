import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {
  createBackup,
  createTable,
  dumpTables,
  editMap,
  findMap,
  listFirstTrims,
  restoreFile,
  saveVersion,
  startConnectedPhone,
  startPhone,
  transferBackup,
} from '../../../../test/support/backups';
import { checkProperty } from '../../../../test/support/checkProperty';

/** Two phones that both have version 1 of Street. */
async function startSyncedPhones() {
  const [first, second] = [await startPhone(), await startPhone({ dayCount: 1 })];
  await first.services.mapLibrary.addMap(createTable(1), 'Street');
  await transferBackup(first, second);
  return [first, second];
}

const listOriginals = async (app) =>
  (await app.services.mapLibrary.list()).filter(({ isOriginal }) => isOriginal);

const listDrafts = async (app) =>
  (await app.services.mapEditor.listStoredDrafts()).map(({ savedMap, cells }) => [
    savedMap.name,
    cells[0][0],
  ]);

test('a backup that is ahead adds its versions, and one that is behind adds nothing', async () => {
  const [first, second] = await startSyncedPhones();
  const { id, versionId } = await findMap(first, 'Street');
  await saveVersion(first, 'Street', 2);
  await first.services.mapHistory.saveNote(versionId, 'From the backup');
  await second.services.mapHistory.saveNote(versionId, 'From this phone');
  await second.services.mapLibrary.rename(id, 'Town');

  expect(await transferBackup(second, first)).toMatchObject({ hasChanges: false });
  expect(await transferBackup(first, second)).toMatchObject({ mapCount: 0, versionCount: 1 });

  expect(await listFirstTrims(second)).toEqual({ Town: [1, 2] });
  expect(await second.services.mapHistory.listVersions(id, 0, 9)).toMatchObject([
    { versionNumber: 2, note: '1 cell' },
    { versionNumber: 1, note: 'From this phone' },
  ]);
});

test('where both sides changed a map both survive, and later versions follow the fork', async () => {
  const [first, second] = await startSyncedPhones();
  await saveVersion(first, 'Street', 2);
  await saveVersion(second, 'Street', 3);
  const backup = await createBackup(first);

  await restoreFile(second, backup);
  const tables = dumpTables(second);
  await restoreFile(second, backup);
  expect(dumpTables(second)).toEqual(tables);

  await saveVersion(first, 'Street', 4);
  await transferBackup(first, second);
  await transferBackup(second, first);
  expect(await listFirstTrims(second)).toEqual({ Street: [1, 3], 'Street (restored)': [2, 4] });
  expect(await listFirstTrims(first)).toEqual({ Street: [1, 2, 4], 'Street (restored)': [3] });
});

test('another map of the same name is renamed once', async () => {
  const [first, second] = [await startPhone(), await startPhone()];
  await first.services.mapLibrary.addMap(createTable(1), 'Street');
  await first.services.mapLibrary.addMap(createTable(2), 'Street (restored)');
  await second.services.mapLibrary.addMap(createTable(3), 'STREET');

  await transferBackup(first, second);

  expect(await transferBackup(first, second)).toMatchObject({ hasChanges: false });
  expect(await listFirstTrims(second)).toEqual({
    STREET: [3],
    'Street (restored)': [2],
    'Street (restored) (2)': [1],
  });
});

test('unsaved edits stay valid on this phone, and those of the backup follow their version', async () => {
  const [first, second] = await startSyncedPhones();
  await saveVersion(first, 'Street', 2);
  await editMap(first, 'Street', 8);
  await editMap(second, 'Street', 9);

  await transferBackup(first, second);

  expect(await listDrafts(second)).toEqual([
    ['Street', 9],
    ['Street (restored)', 8],
  ]);
});

test('a deleted map returns, and a damaged table is repaired but never copied', async () => {
  const [first, second] = await startSyncedPhones();
  second.storage.query("UPDATE trim_tables SET json = replace(json, '[[1,', '[[40,')");

  expect(await transferBackup(second, first)).toMatchObject({ hasChanges: false });
  await transferBackup(first, second);
  await first.services.mapLibrary.delete((await findMap(first, 'Street')).id);
  await transferBackup(second, first);

  expect(await listFirstTrims(first)).toEqual({ Street: [1] });
});

test.each(['old', 'new'])('the earliest read is the only Original on the %s phone', async (age) => {
  const phones = [
    await startConnectedPhone({ firstTrim: -5 }),
    await startConnectedPhone({ firstTrim: 7, dayCount: 1 }),
  ];
  const [source, target] = age === 'new' ? phones : phones.reverse();

  const { formerOriginalNames } = await transferBackup(source, target);

  expect(formerOriginalNames).toEqual(age === 'new' ? ['ECU map'] : []);
  expect(await transferBackup(source, target)).toMatchObject({ hasChanges: false });
  await transferBackup(target, source);
  for (const phone of phones) {
    expect(await listFirstTrims(phone)).toEqual({ Original: [-5], 'ECU map': [7] });
    expect(await listOriginals(phone)).toMatchObject([{ name: 'Original' }]);
  }
});

test('two phones that first read the same map share one Original', async () => {
  const [first, second] = [await startConnectedPhone(), await startConnectedPhone({ dayCount: 1 })];
  await editMap(first, 'Original', 4);

  await transferBackup(first, second);

  expect(await listFirstTrims(second)).toEqual({ Original: [0] });
  expect(await listDrafts(second)).toEqual([['Original', 4]]);
});

test('after any saves and restores among three phones, each ends with every version once', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('save', 'save', 'add', 'restore', 'restore'),
    phoneIndex: fc.nat(2),
    choice: fc.nat(20),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 20 });

  return checkProperty(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const phones = [...(await startSyncedPhones()), await startPhone()];
      let lastTrim = 1;
      async function restoreTwice(source, target) {
        const [backup, before] = [await createBackup(source), dumpTables(target).map_versions];
        await restoreFile(target, backup);
        expect(dumpTables(target).map_versions).toEqual(expect.arrayContaining(before));
        expect(await restoreFile(target, backup)).toMatchObject({ hasChanges: false });
      }

      for (const { action, phoneIndex, choice } of steps) {
        const phone = phones[phoneIndex];
        const maps = await phone.services.mapLibrary.list();
        if (action === 'restore') await restoreTwice(phones[choice % 3], phone);
        else if (action === 'save' && maps.length > 0)
          await saveVersion(phone, maps[choice % maps.length].name, ++lastTrim);
        else await phone.services.mapLibrary.addMap(createTable(++lastTrim), 'Street');
      }

      for (const index of range(4)) await restoreTwice(phones[index % 3], phones[(index + 1) % 3]);
      for (const phone of phones) {
        const trims = Object.values(await listFirstTrims(phone)).flat();
        expect(sortBy(trims)).toEqual(range(1, lastTrim + 1));
      }
    }),
    6,
  );
});
