import pick from 'lodash/pick';
import type { Transaction } from '../../../db/createRepositories';
import { getVersionLabel, type MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import { determineOutcome } from '../../../domain/writeLog/writeLogEntry';
import { AppError, getUserMessage } from '../../../utils/appError';
import { assertSameConnection } from '../../guards/assertSameConnection';
import type { GuardScope } from '../../guards/guards';
import { deriveOutcome } from './deriveOutcome';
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
  const valueBefore = replaced.isValid ? replaced.hash : null;
  const { lastRead } = controllerMap.store.getState();
  assertSameConnection(scope.controller, controller);
  assertReviewedHash('last read map', lastRead?.hash ?? null, valueBefore);

  /** Stores the table. Returns the label of its version, which for the editor's may be a new one. */
  async function saveTable(transaction: Transaction) {
    if (request.source === 'editor') {
      const savedMap = await mapEditor.saveWithin(transaction);
      assertReviewedHash('saved map', savedMap.tableHash, review.tableHash);
      if (savedMap.versionId !== review.label?.versionId) return getVersionLabel(savedMap);
    }
    await transaction.trimTables.save(table);
    return review.label;
  }

  async function beginWrite(transaction: Transaction) {
    const label = await saveTable(transaction);
    transaction.onCommit(() => onProgress({ step: 'send' }));
    return writeLog.beginWrite(transaction, {
      ...pick(label, ['versionId', 'mapName', 'versionNumber']),
      serial: controller.serial,
      subject: 'map',
      origin: request.source === 'previous' ? 'restore' : 'write',
      valueBefore,
      valueAfter: review.tableHash,
    });
  }

  const { entry, sendError } = await controllerMap.send(table, scope, beginWrite);
  onProgress({ step: 'readBack', sendFailure: sendError ? getUserMessage(sendError) : null });
  const reading = await controllerMap.read().catch(() => null);
  if (reading?.serial !== controller.serial) return deriveOutcome(writeLog, entry);
  // The log settles the entry by the same rule, so the result need not wait for that commit.
  const valueReadBack = reading.violation ? null : reading.hash;
  const outcome = determineOutcome(entry, valueReadBack);
  return deriveOutcome(writeLog, { ...entry, valueReadBack, outcome });
}
