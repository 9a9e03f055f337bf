import { deleteDatabaseAsync } from 'expo-sqlite';
import type { FileAccess, PickedFile } from '../../src/platform/fileAccess';
import { readDatabaseFile, writeDatabaseFile } from './browserSqliteFiles';

const SCRATCH_PATH = 'scratch.db';

async function deleteScratchDatabase() {
  for (const suffix of ['', '-journal']) await deleteDatabaseAsync(SCRATCH_PATH + suffix);
}

export function downloadFile(fileName: string, parts: BlobPart[]): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob(parts));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (byteOffset, byteCount) =>
      new Uint8Array(await file.slice(byteOffset, byteOffset + byteCount).arrayBuffer()),
    async createScratchDatabase() {
      await deleteScratchDatabase();
      await writeDatabaseFile(SCRATCH_PATH, new Uint8Array(await file.arrayBuffer()));
      return { path: SCRATCH_PATH, delete: deleteScratchDatabase };
    },
  };
}

/** Picking opens the browser's file chooser, and sharing downloads. */
export const browserFileAccess: FileAccess = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? wrapFile(file) : null);
      };
      input.click();
    }),

  async shareTextFile(fileName, _mimeType, writeContent) {
    // A Blob is held outside the JavaScript heap, as a file's contents are.
    const parts: Blob[] = [];
    await writeContent((text) => parts.push(new Blob([text])));
    downloadFile(fileName, parts);
  },

  async shareDatabaseFile(fileName, writeContent) {
    try {
      await writeContent(SCRATCH_PATH);
      downloadFile(fileName, [await readDatabaseFile(SCRATCH_PATH)]);
    } finally {
      await deleteScratchDatabase();
    }
  },

  deleteCachedFiles: deleteScratchDatabase,
};
