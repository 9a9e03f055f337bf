import { createContext, use } from 'react';
import type { Dialogs } from '../store/dialogStore';

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs was called outside DialogsContext');
  return dialogs;
}
