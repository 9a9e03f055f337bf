import { createStore } from 'zustand/vanilla';
import type { Preferences } from '../domain/preferences/preferences';

export const createPreferencesStore = (storedPreferences: Preferences) =>
  createStore<Preferences>(() => storedPreferences);
