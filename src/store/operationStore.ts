import { createStore } from 'zustand/vanilla';
import type { ExclusiveOperation } from '../domain/guards/guards';

/** Holds the operation that has the lock, or null. */
export const createOperationStore = () => createStore<ExclusiveOperation | null>(() => null);
