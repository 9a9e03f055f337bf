import { createStore } from 'zustand/vanilla';
import type { TableDiff } from '../../../domain/fuelMap/tableDiff';
import type { TrimTable } from '../../../domain/fuelMap/trimTable';
import type { TrimTableViolation } from '../../../domain/fuelMap/trimTableRules';
import type { UserMessage } from '../../../utils/appError';
import type { ConnectedController } from '../../ecu/connectionStore';

/** What the rider confirms. It is valid only on the connection of `controller`. */
export interface WriteReview {
  controller: ConnectedController;
  mapName: string;
  table: TrimTable;
  /** The controller's map. An invalid one can be neither compared nor backed up. */
  replaced:
    | { isValid: true; table: TrimTable; hash: string; diff: TableDiff }
    | { isValid: false; violation: TrimTableViolation };
}

export interface WriteProgress {
  step: 'backup' | 'send' | 'readBack';
  /** The saved map that equals the replaced one. */
  backupName: string | null;
  /** Why `writeMap` received no `ok`. */
  sendFailure: UserMessage | null;
}

export interface WriteOutcome {
  isVerified: boolean;
  /** Which table the read-back returned. `previous` is the one that Restore writes. */
  readBack: 'written' | 'previous' | 'other' | 'unavailable';
}

export type MapWriteState =
  /** Waiting for the controller, or for its map. */
  | { status: 'reading' }
  | { status: 'reviewFailed'; error: unknown }
  | { status: 'reviewing'; review: WriteReview }
  | { status: 'writing'; review: WriteReview; progress: WriteProgress }
  | { status: 'finished'; review: WriteReview; progress: WriteProgress; outcome: WriteOutcome };

export const createMapWriteStore = () => createStore<MapWriteState>(() => ({ status: 'reading' }));
