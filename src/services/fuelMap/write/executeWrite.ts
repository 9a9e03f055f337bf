import type { FuelMap, MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';
import { getIsoDateTime } from '../../../platform/clock';
import type { WriteOutcome, WriteProgress, WriteReview } from './mapWriteStore';
import { AppError, getUserMessage } from '../../../utils/appError';
import { CommandRejectedError } from '../../ecu/link/commandErrors';
import type { GuardScope } from '../../guards/guards';
import { assertSameConnection } from '../../guards/assertSameConnection';
import { getBackupBaseName } from '../mapLibrary';
import { planPreviousTables } from './planPreviousTables';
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
  scope: GuardScope,
): Promise<WriteOutcome> {
  const { controllerMap, mapLibrary, repositories, clock, backgroundErrors } = services;
  const { request, review, onProgress } = job;
  const hash = hashTrimTable(review.table);
  const replacedHash = review.replaced.isValid ? review.replaced.hash : undefined;
  assertSameConnection(scope.controller, review.controller);
  assertReviewedHash('last read map', controllerMap.store.getState().lastRead?.hash, replacedHash);

  const savedMap = await saveSourceMap(services, job);
  assertReviewedHash('saved map', savedMap ? hashTrimTable(savedMap) : undefined, hash);
  // The backup follows the save, which can overwrite the only copy of the replaced map.
  const record = await controllerMap.getRecord(review.controller.deviceId);
  const backup = review.replaced.isValid
    ? await mapLibrary.ensureBackup(review.replaced.table, getBackupBaseName(record))
    : null;

  onProgress({ step: 'send', backupName: backup?.name ?? null });
  const { tableBeforeVerification, tableAfterVerification } = planPreviousTables(
    record,
    request,
    review,
    hash,
  );
  const { sendError } = await controllerMap.send(review.table, tableBeforeVerification, scope);

  onProgress({ step: 'readBack', sendFailure: sendError ? getUserMessage(sendError) : null });
  // After an `err` such as `storageFailure`, a table that reads back may not survive a power cycle.
  const isRejected = sendError instanceof CommandRejectedError;
  const verification = isRejected ? null : { hash, previousTable: tableAfterVerification };
  const reading = await controllerMap.readBack(verification).catch(() => null);
  if (!reading) return { isVerified: false, readBack: 'unavailable' };
  if (reading.hash !== hash) {
    const isPrevious =
      tableBeforeVerification !== null && reading.hash === hashTrimTable(tableBeforeVerification);
    return { isVerified: false, readBack: isPrevious ? 'previous' : 'other' };
  }

  if (savedMap && !isRejected) {
    // The outcome does not depend on this update, and every later query runs after it.
    repositories.fuelMaps
      .update(savedMap.id, { lastWrittenAt: getIsoDateTime(clock), ecuHash: hash })
      .catch(backgroundErrors.emit);
  }
  return { isVerified: !isRejected, readBack: 'written' };
}
