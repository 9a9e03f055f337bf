import type { FuelMap, MapWriteSource } from '../../../domain/fuelMap';
import { hashTrimTable, type TrimTable } from '../../../domain/trimTable';
import { getIsoDateTime } from '../../../platform/clock';
import type { WriteOutcome, WriteProgress, WriteReview } from '../../../store/mapWriteStore';
import { AppError, getUserMessage } from '../../../utils/appError';
import { CommandRejectedError } from '../../ecu/link/commandErrors';
import type { OperationScope } from '../../guards/guards';
import { assertSameConnection } from '../../guards/assertSameConnection';
import { getBackupBaseName } from '../mapLibrary';
import type { WriteServices } from './writeServices';

interface WriteJob {
  request: MapWriteSource;
  review: WriteReview;
  onProgress: (changes: Partial<WriteProgress>) => void;
}

/** Saves the requested map if it is unsaved. Returns the saved map. */
function saveSourceMap(
  services: WriteServices,
  { request, review }: WriteJob,
): Promise<FuelMap | null> {
  switch (request.source) {
    case 'editor':
      return services.mapEditor.save();
    case 'library':
      return services.repositories.fuelMaps.find(request.mapId);
    case 'previous':
      return services.mapLibrary.ensureBackup(review.table, 'Restored');
  }
}

/** Backs up the replaced map, and selects the table that Restore writes back after this write. */
async function backUpReplacedMap(
  { controllerMap, mapLibrary }: WriteServices,
  { controller, replaced }: WriteReview,
): Promise<{ backupName: string | null; previousTable: TrimTable | null }> {
  const record = await controllerMap.getRecord(controller.deviceId);
  const { previousTable, hasUnverifiedWrite } = record;
  if (!replaced.isValid) return { backupName: null, previousTable };
  return {
    backupName: (await mapLibrary.ensureBackup(replaced.table, getBackupBaseName(record))).name,
    previousTable: hasUnverifiedWrite ? previousTable : replaced.table,
  };
}

function assertReviewedHash(
  subject: string,
  hash: string | undefined,
  reviewedHash: string | undefined,
) {
  if (hash === reviewedHash) return;
  throw new AppError(
    `hash of the ${subject} is ${String(hash)}, expected ${String(reviewedHash)}`,
    {
      title: 'The map changed after you reviewed it',
      detail: 'Check the changes again.',
    },
  );
}

/** Saves, backs up, sends and reads back the reviewed table. Rejects only if nothing was sent. */
export async function executeWrite(
  services: WriteServices,
  job: WriteJob,
  scope: OperationScope,
): Promise<WriteOutcome> {
  const { controllerMap, repositories, clock, backgroundErrors } = services;
  const { review, onProgress } = job;
  const hash = hashTrimTable(review.table);
  const replacedHash = review.replaced.isValid ? review.replaced.hash : undefined;
  assertSameConnection(scope.controller, review.controller);
  assertReviewedHash('last read map', controllerMap.store.getState().lastRead?.hash, replacedHash);

  const savedMap = await saveSourceMap(services, job);
  assertReviewedHash('saved map', savedMap ? hashTrimTable(savedMap) : undefined, hash);
  // The backup follows the save, which can overwrite the only copy of the replaced map.
  const { backupName, previousTable } = await backUpReplacedMap(services, review);

  onProgress({ step: 'send', backupName });
  const { sendError } = await controllerMap.send(review.table, previousTable, scope);

  onProgress({ step: 'readBack', sendFailure: sendError ? getUserMessage(sendError) : null });
  // After an `err` such as `storageFailure`, a table that reads back may not survive a power cycle.
  const isRejected = sendError instanceof CommandRejectedError;
  const reading = await controllerMap.readBack(isRejected ? null : hash).catch(() => null);
  if (!reading) return { isVerified: false, readBack: 'unavailable' };
  if (reading.hash !== hash) {
    return { isVerified: false, readBack: reading.hash === replacedHash ? 'replaced' : 'other' };
  }

  if (savedMap && !isRejected) {
    // The outcome does not depend on this update, and every later query runs after it.
    repositories.fuelMaps
      .update(savedMap.id, { lastWrittenAt: getIsoDateTime(clock), ecuHash: hash })
      .catch(backgroundErrors.emit);
  }
  return { isVerified: !isRejected, readBack: 'written' };
}
