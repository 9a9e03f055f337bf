import type { ControllerMapRecord } from '../../../db/repositories/controllerMapRepository';
import type { MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import type { TrimTable } from '../../../domain/fuelMap/trimTable';
import type { WriteReview } from './mapWriteStore';

/** What Restore writes back, from the start of a write and from its verification. */
interface PreviousTables {
  tableBeforeVerification: TrimTable | null;
  tableAfterVerification: TrimTable | null;
}

export function planPreviousTables(
  { previousTable, hasUnverifiedWrite }: ControllerMapRecord,
  { source }: MapWriteSource,
  { table, replaced }: WriteReview,
  tableHash: string,
): PreviousTables {
  // What an unverified write left may be damaged.
  const trustedTable = replaced.isValid && !hasUnverifiedWrite ? replaced.table : previousTable;
  const isUnchanged = replaced.isValid && replaced.hash === tableHash;
  return {
    // After a failed restore, Retry and Restore must not write the map that was being removed.
    tableBeforeVerification: source === 'previous' ? table : trustedTable,
    tableAfterVerification: isUnchanged ? (previousTable ?? trustedTable) : trustedTable,
  };
}
