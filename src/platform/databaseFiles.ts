/** The database that the app runs on. */
export const DATABASE_FILE_NAME = 'mainjet.db';

/**
 * The `.db` files in the app's database directory, each together with its WAL. A database must be
 * closed first. No operation needs free space or a valid file, and every failure is an `AppError`.
 */
export interface DatabaseFiles {
  listNames: () => Promise<string[]>;
  /** Opens the share sheet. */
  share: (fileName: string) => Promise<void>;
  rename: (fileName: string, newFileName: string) => Promise<void>;
  delete: (fileName: string) => Promise<void>;
}
