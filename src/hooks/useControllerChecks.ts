import { useQuery } from '@tanstack/react-query';
import { isChangingController } from '../domain/guards/guards';
import type { ControllerCheck } from '../domain/writeLog/controllerCheck';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** What the rider has to check on the linked controller. Null until it has loaded. */
export function useControllerChecks(isSubscribed = true): ControllerCheck[] | null {
  const { controllerChecks, operationLock } = useServices();
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  // A write is pending in the log while it runs, which is no reason to warn yet.
  const subscribed = useStore(
    operationLock.store,
    (operation) =>
      isSubscribed && (!isChangingController(operation) || operation === 'firmwareUpdate'),
  );
  const { data } = useQuery({
    queryKey: ['writeLog', 'fuelMaps', 'checks', serial],
    queryFn: () => controllerChecks.list(serial),
    subscribed,
  });
  return data ?? null;
}
