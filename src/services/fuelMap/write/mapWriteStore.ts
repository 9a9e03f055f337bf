import { createStore } from 'zustand/vanilla';
import type { VersionLabel } from '../../../domain/fuelMap/fuelMap';
import type { TableDiff } from '../../../domain/fuelMap/tableDiff';
import type { TrimTable } from '../../../domain/fuelMap/trimTable';
import type { TrimTableViolation } from '../../../domain/fuelMap/trimTableRules';
import type { WriteLogEntry } from '../../../domain/writeLog/writeLogEntry';
import type { UserMessage } from '../../../utils/appError';
import type { ConnectedController } from '../../ecu/connectionStore';

export interface SourceTable {
  table: TrimTable;
  tableHash: string;
  mapName: string;
  /** Null if no saved map has the table. */
  label: VersionLabel | null;
  /** The controller that the map belongs to, unless it is the connected one. */
  otherControllerName: string | null;
}

/** What the rider confirms. It is valid only on the connection of `controller`. */
export interface WriteReview extends SourceTable {
  controller: ConnectedController;
  /** True if `table` was read back after a corrupted write. */
  isCorrupted: boolean;
  /** The controller's map. An invalid one can be neither compared nor backed up. */
  replaced:
    | { isValid: true; table: TrimTable; hash: string; diff: TableDiff }
    | { isValid: false; violation: TrimTableViolation };
}

export interface WriteProgress {
  step: 'backup' | 'send' | 'readBack';
  /** Why `writeMap` received no `ok`. */
  sendFailure: UserMessage | null;
}

export interface WriteOutcome {
  /** The log entry from which the other fields derive. */
  entry: WriteLogEntry;
  isVerified: boolean;
  /**
   * Which table the read-back returned. `previous` is the verified one from before the write, and
   * `unsaved` any that could not be stored in the log.
   */
  readBack: 'written' | 'previous' | 'other' | 'unavailable' | 'unsaved';
}

export type MapWriteState =
  /** Waiting for the controller, or for its map. */
  | { status: 'reading' }
  | { status: 'reviewFailed'; error: unknown }
  | { status: 'reviewing'; review: WriteReview }
  | { status: 'writing'; review: WriteReview; progress: WriteProgress }
  | { status: 'finished'; review: WriteReview; progress: WriteProgress; outcome: WriteOutcome };

export const createMapWriteStore = () => createStore<MapWriteState>(() => ({ status: 'reading' }));
