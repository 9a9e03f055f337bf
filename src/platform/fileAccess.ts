/** A private copy of a file, which SQLite may change. */
interface ScratchDatabase {
  /** For `openSqlConnection` and for ATTACH. */
  path: string;
  delete: () => Promise<void>;
}

/** Readable until the next `pickFile` or `createScratchDatabase`. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes: (byteOffset: number, byteCount: number) => Promise<Uint8Array>;
  createScratchDatabase: () => Promise<ScratchDatabase>;
}

/** Every failure of the file system or the share sheet is an `AppError`. */
export interface FileAccess {
  /** Opens the system file picker. Resolves to null if the rider cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /**
   * Creates `fileName` in the cache directory, fills it with the text that `writeContent` appends,
   * and opens the share sheet. If `writeContent` rejects, nothing is shared and its error is rethrown.
   */
  shareTextFile: (
    fileName: string,
    mimeType: string,
    writeContent: (appendText: (text: string) => void) => Promise<void> | void,
  ) => Promise<void>;
  /** As `shareTextFile`, but `writeContent` has SQLite fill the empty file at `path`. */
  shareDatabaseFile: (
    fileName: string,
    writeContent: (path: string) => Promise<void>,
  ) => Promise<void>;
  /** Deletes exported files and the cached copies of picked files. */
  deleteCachedFiles: () => Promise<void>;
}
