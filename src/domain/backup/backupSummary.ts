export interface ItemCounts {
  sessionCount: number;
  mapCount: number;
  versionCount: number;
}

/** What a file holds. */
export interface BackupSummary extends ItemCounts {
  /** Null for a plain copy of the app's database. */
  createdAt: string | null;
  deviceNames: string[];
}

/** What a restore has added. */
export interface RestoreResult extends ItemCounts {
  /** Also true if only uncounted rows were added, such as targets or write log entries. */
  hasChanges: boolean;
  /** The current names of this phone's Originals that an earlier read has superseded. */
  formerOriginalNames: string[];
}
