export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes access. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs several statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}
