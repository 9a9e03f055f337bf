import type { Transaction } from '../../../db/createRepositories';
import { getVersionLabel, type MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import { determineOutcome } from '../../../domain/writeLog/writeLogEntry';
import { AppError, getUserMessage } from '../../../utils/appError';
import { assertSameConnection } from '../../guards/assertSameConnection';
import type { GuardScope } from '../../guards/guards';
import type { WriteOutcome, WriteProgress, WriteReview } from './mapWriteStore';
import type { WriteServices } from './writeServices';

interface WriteJob {
  request: MapWriteSource;
  review: WriteReview;
  onProgress: (changes: Partial<WriteProgress>) => void;
}

function assertReviewedHash(subject: string, hash: string | null, reviewedHash: string | null) {
  if (hash === reviewedHash) return;
  throw new AppError(
    `hash of the ${subject} is ${String(hash)}, expected ${String(reviewedHash)}`,
    {
      title: 'The map changed after you reviewed it',
      detail: 'Check the changes again.',
    },
  );
}

/** Saves, logs, sends and reads back the reviewed table. Rejects only if nothing was sent. */
export async function executeWrite(
  { controllerMap, mapEditor, writeLog }: WriteServices,
  { request, review, onProgress }: WriteJob,
  scope: GuardScope,
): Promise<WriteOutcome> {
  const { controller, table, replaced } = review;
  const target = { serial: controller.serial, subject: 'map' } as const;
  const valueBefore = replaced.isValid ? replaced.hash : null;
  const { lastRead } = controllerMap.store.getState();
  assertSameConnection(scope.controller, controller);
  assertReviewedHash('last read map', lastRead?.hash ?? null, valueBefore);

  async function beginWrite(transaction: Transaction) {
    if (replaced.isValid) await transaction.trimTables.save(replaced.table);
    const valueAfter = await transaction.trimTables.save(table);
    let { label } = review;
    if (request.source === 'editor') {
      const savedMap = await mapEditor.saveWithin(transaction);
      assertReviewedHash('saved map', savedMap.tableHash, valueAfter);
      label = getVersionLabel(savedMap);
    }
    transaction.onCommit(() => onProgress({ step: 'send' }));
    const origin = request.source === 'previous' ? 'restore' : 'write';
    return writeLog.beginWrite(transaction, {
      ...target,
      ...label,
      origin,
      valueBefore,
      valueAfter,
    });
  }

  const { entry, sendError } = await controllerMap.send(table, scope, beginWrite);
  onProgress({ step: 'readBack', sendFailure: sendError ? getUserMessage(sendError) : null });
  const reading = await controllerMap.read().catch(() => null);
  if (!reading) return { isVerified: false, readBack: 'unavailable' };
  if (reading.hash === entry.valueAfter) {
    return {
      isVerified: determineOutcome(entry, reading.hash) === 'verified',
      readBack: 'written',
    };
  }
  const status = await writeLog.getStatus(target).catch(() => null);
  const isUnchanged = reading.hash === valueBefore && status?.isUnverified === false;
  return { isVerified: false, readBack: isUnchanged ? 'previous' : 'other' };
}
