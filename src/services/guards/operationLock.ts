import once from 'lodash/once';
import { createStore } from 'zustand/vanilla';
import type { LockHolder } from '../../domain/guards/guards';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { GuardError } from './guardError';

/** Lets one write, update, recording or backup run at a time. A second is refused, not queued. */
export interface OperationLock {
  /** The operation that holds the lock, or null. */
  store: ReadonlyStore<LockHolder | null>;
  /** Returns the idempotent function that releases the lock. */
  acquire: (operation: LockHolder) => () => void;
}

export function createOperationLock(): OperationLock {
  const store = createStore<LockHolder | null>(() => null);
  return {
    store,
    acquire(operation) {
      if (store.getState() !== null) throw new GuardError(operation, 'operationActive');
      store.setState(operation);
      return once(() => store.setState(null));
    },
  };
}
