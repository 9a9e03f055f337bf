import { createStore } from 'zustand/vanilla';
import type { WidebandState } from '../domain/ecu/telemetry';

export const createWidebandStore = () => createStore<WidebandState>(() => 'unknown');
