import type { FuelMap, MapWriteSource } from '../../../domain/fuelMap';
import { hashTrimTable, type TrimTable } from '../../../domain/trimTable';
import { getIsoDateTime } from '../../../platform/clock';
import { TransportError } from '../../../platform/transportError';
import type { WriteOutcome, WriteProgress, WriteReview } from '../../../store/mapWriteStore';
import { AppError, getUserMessage } from '../../../utils/appError';
import { CommandRejectedError } from '../../ecu/link/commandErrors';
import type { OperationScope } from '../../guards/guards';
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
  { repositories, mapLibrary }: WriteServices,
  { controller, replaced }: WriteReview,
): Promise<{ backupName: string | null; previousTable: TrimTable | null }> {
  const { previousTable, hasUnverifiedWrite } = await repositories.controllerMaps.get(
    controller.deviceId,
  );
  if (!replaced.isValid) return { backupName: null, previousTable };
  // What an unverified write left may be damaged, so it must not pass for a known good map.
  const baseName = hasUnverifiedWrite ? 'Unverified backup' : 'Backup';
  return {
    backupName: (await mapLibrary.ensureBackup(replaced.table, baseName)).name,
    previousTable: hasUnverifiedWrite ? previousTable : replaced.table,
  };
}

function classifyReadBack(
  table: TrimTable,
  expectedHash: string,
  { replaced }: WriteReview,
): WriteOutcome['readBack'] {
  const hash = hashTrimTable(table);
  if (hash === expectedHash) return 'written';
  return replaced.isValid && hash === hashTrimTable(replaced.table) ? 'replaced' : 'other';
}

/** Saves, backs up, sends and reads back the reviewed table. Rejects only if nothing was sent. */
export async function executeWrite(
  services: WriteServices,
  job: WriteJob,
  scope: OperationScope,
): Promise<WriteOutcome> {
  const { controllerMap, repositories, clock, backgroundErrors } = services;
  const { review, onProgress } = job;
  const { deviceId, connectionNumber } = review.controller;
  if (scope.controller.connectionNumber !== connectionNumber)
    throw new TransportError('disconnected');

  const hash = hashTrimTable(review.table);
  const savedMap = await saveSourceMap(services, job);
  if (!savedMap || hashTrimTable(savedMap) !== hash) {
    throw new AppError(`saved map does not have the reviewed hash ${hash}`, {
      title: 'The map changed after you reviewed it',
      detail: 'Check the changes again.',
    });
  }
  // The backup follows the save, which can overwrite the only copy of the replaced map.
  const { backupName, previousTable } = await backUpReplacedMap(services, review);

  onProgress({ step: 'send', backupName });
  const { sendError } = await controllerMap.send(review.table, previousTable, scope);

  onProgress({ step: 'readBack', sendFailure: sendError ? getUserMessage(sendError) : null });
  const reading = await controllerMap.read().catch(() => null);
  const readBack = reading ? classifyReadBack(reading.table, hash, review) : 'unavailable';
  // After an `err` such as `storageFailure`, a table that reads back may not survive a power cycle.
  const isVerified = readBack === 'written' && !(sendError instanceof CommandRejectedError);
  if (isVerified) {
    await Promise.all([
      repositories.controllerMaps.update(deviceId, { hasUnverifiedWrite: false }),
      repositories.fuelMaps.update(savedMap.id, {
        lastWrittenAt: getIsoDateTime(clock),
        ecuHash: hash,
      }),
    ]).catch(backgroundErrors.emit);
  }
  return { isVerified, readBack };
}
