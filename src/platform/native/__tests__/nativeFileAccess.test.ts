import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlConnection } from '../expoSqlConnection';
import { nativeFileAccess as files } from '../nativeFileAccess';

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);
const shareText = (fileName, text) =>
  files.shareTextFile(fileName, 'text/csv', (appendText) => appendText(text));
const expectFailure = (promise, title) =>
  expect(promise).rejects.toMatchObject({ userMessage: { title } });

function preparePickedFile(bytes, copyName = 'copy.bin') {
  const copy = new File(Paths.cache, 'DocumentPicker', copyName);
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    copy.create({ intermediates: true });
    copy.write(bytes);
    // Android's providers may omit the size.
    return { canceled: false, assets: [{ name: 'MJ1 0.43.bin', uri: copy.uri }] };
  });
  return copy;
}

afterEach(async () => {
  jest.clearAllMocks();
  await files.deleteCachedFiles();
});

test('picks a file of any type and reads ranges of it', async () => {
  preparePickedFile(Uint8Array.of(1, 2, 3, 4, 5));

  const file = await files.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(file).toMatchObject({ name: 'MJ1 0.43.bin', byteCount: 5 });
  expect([...(await file.readBytes(3, 10))]).toEqual([4, 5]);
  expect([...(await file.readBytes(0, 2))]).toEqual([1, 2]);
});

test('only the latest picked file stays in the cache', async () => {
  const copies = ['first.bin', 'second.bin'].map((name) =>
    preparePickedFile(Uint8Array.of(1), name),
  );

  await files.pickFile();
  await files.pickFile();

  expect(copies.map((copy) => copy.exists)).toEqual([false, true]);
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('a failed pick and a read of an evicted copy are explained', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('injected picker failure'));
  await expectFailure(files.pickFile(), 'Could not read the file');

  const copy = preparePickedFile(Uint8Array.of(1));
  const file = await files.pickFile();
  copy.delete();
  await expectFailure(file.readBytes(0, 1), 'Could not read the file');
});

test('shares the appended text as UTF-8, replacing an earlier export of that name', async () => {
  await shareText('ride.csv', 'a longer, earlier export\n');

  await files.shareTextFile('ride.csv', 'text/csv', async (appendText) => {
    appendText('clt °C\n');
    await Promise.resolve();
    appendText('88\n');
  });

  expect(await getSharedFile().text()).toBe('clt °C\n88\n');
  expect(jest.mocked(shareAsync).mock.lastCall[1]).toMatchObject({ mimeType: 'text/csv' });
});

test.each(['Ride [wet] ^2.csv', '100% #1.csv', 'Col d’Izoard 🏍.csv'])(
  'the URI of %s has only characters that java.net.URI accepts',
  async (fileName) => {
    await shareText(fileName, '1\n');

    expect(getSharedFile().uri).toMatch(/^file:\/\/(\/[\w.%-]+)+$/);
    expect(getSharedFile().name).toBe(fileName);
  },
);

test('an error of writeContent is rethrown, and nothing is shared or kept', async () => {
  const error = new Error('injected query failure');

  const result = files.shareTextFile('ride.csv', 'text/csv', (appendText) => {
    appendText('1\n');
    throw error;
  });

  await expect(result).rejects.toBe(error);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
});

test('a full disk is explained, and the handle is closed', async () => {
  const handle = {
    close: jest.fn(),
    writeBytes() {
      throw new Error('injected ENOSPC');
    },
  };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);

  await expectFailure(shareText('ride.csv', '1\n'), 'Could not create the file');

  expect(handle.close).toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed share sheet is explained', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('injected share failure'));

  await expectFailure(shareText('ride.csv', '1\n'), 'Could not share the file');
});

test('deleteCachedFiles deletes exports and picked copies only', async () => {
  const font = new File(Paths.cache, 'font.ttf');
  font.create();
  const copy = preparePickedFile(Uint8Array.of(1));
  await files.pickFile();
  await shareText('ride.csv', '1\n');

  await files.deleteCachedFiles();

  expect([getSharedFile().exists, copy.exists, font.exists]).toEqual([false, false, true]);
});

test('SQLite opens the picker’s copy under a plain path, until it is deleted', async () => {
  const copy = preparePickedFile('contents', 'copy.db (1)');

  const scratch = await (await files.pickFile()).createScratchDatabase();
  await openExpoSqlConnection(scratch.path);

  const [fileName, , directory] = jest.mocked(openDatabaseAsync).mock.lastCall;
  const file = new File(`file://${scratch.path}`);
  expect([fileName, directory + fileName]).toEqual(['scratch.db', scratch.path]);
  expect([file.textSync(), copy.exists]).toEqual(['contents', false]);
  await scratch.delete();
  expect(file.exists).toBe(false);
});

test('a database is shared from the path that SQLite wrote to', async () => {
  await files.shareDatabaseFile('backup.db', async (path) => {
    new File(`file://${path}`).write('contents');
  });

  expect([getSharedFile().name, getSharedFile().textSync()]).toEqual(['backup.db', 'contents']);
});
