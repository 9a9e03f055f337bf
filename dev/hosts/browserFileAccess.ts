import type { FileAccess, PickedFile } from '../../src/platform/fileAccess';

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

  // A download is not cached.
  deleteCachedFiles: () => Promise.resolve(),
};
