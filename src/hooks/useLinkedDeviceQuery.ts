import { useQuery } from '@tanstack/react-query';
import type { EntityName } from '../db/database';
import { usePreferences } from './usePreferences';

/** What `entityNames` store about the linked controller. Its data is null if none is linked. */
export function useLinkedDeviceQuery<Row>(
  entityNames: [EntityName, ...EntityName[]],
  findRow: (serial: string) => Promise<Row>,
  isSubscribed = true,
) {
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  return useQuery({
    queryKey: [...entityNames, serial],
    queryFn: async () => (serial === null ? null : findRow(serial)),
    subscribed: isSubscribed,
  });
}
