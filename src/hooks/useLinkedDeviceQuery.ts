import { useQuery } from '@tanstack/react-query';
import type { EntityName } from '../db/database';
import { usePreferences } from './usePreferences';

/** The stored `entityName` row of the linked controller. Its data is null if none is linked. */
export function useLinkedDeviceQuery<Row>(
  entityName: EntityName,
  findRow: (serial: string) => Promise<Row>,
) {
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  return useQuery({
    queryKey: [entityName, serial],
    queryFn: async () => (serial === null ? null : findRow(serial)),
  });
}
