import { createStore } from 'zustand/vanilla';
import type { WidebandState } from '../domain/telemetry';

export const createWidebandStore = () => createStore<WidebandState>(() => 'unknown');
