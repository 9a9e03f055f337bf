import type { Dialogs } from '../store/dialogStore';
import { useServices } from './useServices';

export function useDialogs(): Dialogs {
  return useServices().dialogs;
}
