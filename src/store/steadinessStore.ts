import { createStore } from 'zustand/vanilla';
import type { Steadiness } from '../domain/tps/throttleCapture';

export const createSteadinessStore = () => createStore<Steadiness>(() => ({ status: 'stale' }));
