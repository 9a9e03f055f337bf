import { isChangingController } from '../../domain/guards/guards';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

/** Appends to a dialog's `detail` that its action is delayed, if a write or update is running. */
export function useDetailWithDelayNote(detail: string): string {
  const mustWait = useStore(useServices().operationLock.store, isChangingController);
  return mustWait
    ? `${detail} Mainjet waits for the running write or update to finish first.`
    : detail;
}
