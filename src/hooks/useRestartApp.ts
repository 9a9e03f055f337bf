import { createContext, use } from 'react';
import type { AppRuntime } from '../services/appRuntime';

export const RestartContext = createContext<AppRuntime['restart'] | null>(null);

export function useRestartApp(): AppRuntime['restart'] {
  const restart = use(RestartContext);
  if (!restart) throw new Error('useRestartApp was called outside RestartContext');
  return restart;
}
