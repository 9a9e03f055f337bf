import { BackupError } from './backupError';

export const SQLITE_HEADER_BYTE_COUNT = 100;
const MAGIC = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;

/** Throws unless `header` starts an SQLite file whose pages all fit in `fileByteCount`. */
export function assertCompleteSqliteFile(header: Uint8Array, fileByteCount: number): void {
  const prefix = String.fromCharCode(...header.subarray(0, MAGIC.length));
  if (!MAGIC.startsWith(prefix)) throw new BackupError('foreign');
  if (header.length < SQLITE_HEADER_BYTE_COUNT) throw new BackupError('truncated');

  const view = new DataView(header.buffer, header.byteOffset);
  const expectedByteCount = view.getUint16(PAGE_SIZE_OFFSET) * view.getUint32(PAGE_COUNT_OFFSET);
  if (fileByteCount < expectedByteCount) throw new BackupError('truncated');
}
