import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileAccess, PickedFile } from '../fileAccess';
import { createFileError, runFileOperation } from './fileErrors';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory to which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function runWithHandle<Result>(file: File, mode: FileMode, run: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return run(handle);
  } finally {
    handle.close();
  }
}

function deleteCacheDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** SQL takes a path, not a URI. */
const getPath = ({ uri }: File) => decodeURIComponent(uri.replace(/^file:\/+/, '/'));

/** `file` is the picker's own copy, so no second one is needed. */
function createScratchDatabase(file: File) {
  // expo-sqlite parses a path as a URI, and the picker keeps the extension, whatever it contains.
  file.rename('scratch.db');
  return {
    path: getPath(file),
    delete: () => runFileOperation('delete', () => deleteCacheDirectory(PICKER_DIRECTORY_NAME)),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  // A MIME filter hides valid files on Android, so the caller checks the contents.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    readBytes: (byteOffset, byteCount) =>
      runFileOperation('read', () =>
        runWithHandle(file, FileMode.ReadOnly, (handle) => {
          handle.offset = byteOffset;
          return handle.readBytes(byteCount);
        }),
      ),
    createScratchDatabase: () => runFileOperation('write', () => createScratchDatabase(file)),
  };
}

function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  // `File` does not escape the brackets of a path segment, and Android rejects them in a URI.
  const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** On a full disk, an appending `File.write` crashes iOS, whereas a handle throws. */
function appendText(file: File, text: string) {
  const bytes = new TextEncoder().encode(text);
  try {
    runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  } catch (cause) {
    throw createFileError('write', cause);
  }
}

async function shareFile(
  fileName: string,
  mimeType: string,
  writeContent: (file: File) => Promise<void> | void,
) {
  const file = await runFileOperation('write', () => createExportFile(fileName));
  try {
    await writeContent(file);
  } catch (error) {
    await Promise.allSettled([runFileOperation('delete', () => file.delete())]);
    throw error;
  }
  // The file stays, because on Android the receiving app can read it after the sheet has closed.
  await runFileOperation('share', () => shareAsync(file.uri, { mimeType }));
}

export const nativeFileAccess: FileAccess = {
  pickFile: () => runFileOperation('read', pickFile),
  deleteCachedFiles: () =>
    runFileOperation('delete', () =>
      [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME].forEach(deleteCacheDirectory),
    ),
  shareTextFile: (fileName, mimeType, writeContent) =>
    shareFile(fileName, mimeType, (file) => writeContent((text) => appendText(file, text))),
  shareDatabaseFile: (fileName, writeContent) =>
    shareFile(fileName, 'application/octet-stream', (file) => writeContent(getPath(file))),
};
