import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getDatabaseDirectory } from '../../../../test/support/native/fakeExpoSqlite';
import { nativeDatabaseFiles as databaseFiles } from '../nativeDatabaseFiles';

test('a WAL is renamed, shared and deleted together with its database', async () => {
  const directory = getDatabaseDirectory();
  directory.create({ intermediates: true });
  for (const name of ['a.db', 'a.db-wal', 'a.db-shm', 'other'])
    new File(directory, name).write(name);

  await databaseFiles.rename('a.db', 'b.db');
  expect(await databaseFiles.listNames()).toEqual(['b.db']);

  await databaseFiles.share('b.db');
  const sharedFiles = jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
  expect(sharedFiles.map((file) => [file.name, file.textSync()])).toEqual([
    ['b.db', 'a.db'],
    ['b.db-wal', 'a.db-wal'],
  ]);

  await databaseFiles.delete('b.db');
  expect(directory.list().map(({ name }) => name)).toEqual(['other']);
  await expect(databaseFiles.share('b.db')).rejects.toThrow('file operation share failed');
});
