import once from 'lodash/once';
import type { ExclusiveOperation } from '../../domain/guards/guards';
import { createOperationStore } from '../../store/operationStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { GuardError } from './guardError';

/** Lets a single write, update or recording run at a time. A second one is refused, not queued. */
export interface OperationLock {
  store: ReadonlyStore<ExclusiveOperation | null>;
  /** Returns the idempotent function that releases the lock. */
  acquire: (operation: ExclusiveOperation) => () => void;
}

export function createOperationLock(): OperationLock {
  const store = createOperationStore();
  return {
    store,
    acquire(operation) {
      if (store.getState() !== null) throw new GuardError(operation, 'operationActive');
      store.setState(operation);
      return once(() => store.setState(null));
    },
  };
}
