import once from 'lodash/once';
import { createStore } from 'zustand/vanilla';
import type { ExclusiveOperation } from '../../domain/guards/guards';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { GuardError } from './guardError';

/** Lets a single write, update or recording run at a time. A second one is refused, not queued. */
export interface OperationLock {
  /** The operation that holds the lock, or null. */
  store: ReadonlyStore<ExclusiveOperation | null>;
  /** Returns the idempotent function that releases the lock. */
  acquire: (operation: ExclusiveOperation) => () => void;
}

export function createOperationLock(): OperationLock {
  const store = createStore<ExclusiveOperation | null>(() => null);
  return {
    store,
    acquire(operation) {
      if (store.getState() !== null) throw new GuardError(operation, 'operationActive');
      store.setState(operation);
      return once(() => store.setState(null));
    },
  };
}
