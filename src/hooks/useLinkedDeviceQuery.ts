import { useQuery } from '@tanstack/react-query';
import type { EntityName } from '../db/database';
import { usePreferences } from './usePreferences';

/** The stored `entityName` row of the linked controller. Its data is null if none is linked. */
export function useLinkedDeviceQuery<Row>(
  entityName: EntityName,
  findRow: (deviceId: string) => Promise<Row>,
  isSubscribed = true,
) {
  const deviceId = usePreferences(({ linkedDeviceId }) => linkedDeviceId);
  return useQuery({
    queryKey: [entityName, deviceId],
    queryFn: async () => (deviceId === null ? null : findRow(deviceId)),
    subscribed: isSubscribed,
  });
}
