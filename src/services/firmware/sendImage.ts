import { fromByteArray } from 'base64-js';
import { MAX_CHUNK_BYTE_COUNT } from '../../domain/protocol/commands';
import type { FirmwareImage } from '../../domain/protocol/firmwareImage';
import type { CancelTimer } from '../../platform/clock';
import { AppError } from '../../utils/appError';
import { splitBytes } from '../../utils/bytes';
import type { EcuServices } from '../ecu/createEcuServices';
import type { EcuLink } from '../ecu/link/ecuLink';
import type { GuardScope } from '../guards/guards';

/** Its frame fits 16 fragments of 244 bytes. The maximum spills into a 17th, which is 6 % slower. */
const CHUNK_BYTE_COUNT = MAX_CHUNK_BYTE_COUNT - 12;

async function sendChunk(link: EcuLink, byteOffset: number, chunk: Uint8Array) {
  const payloadBase64 = fromByteArray(chunk);
  const { nextByteOffset } = await link.send('fwChunk', { byteOffset, payloadBase64 });
  const expectedOffset = byteOffset + chunk.length;
  // A fragment lost inside the payload can leave valid base64, which the controller has stored.
  if (nextByteOffset !== expectedOffset) {
    throw new AppError(`fwChunk returned nextByteOffset ${nextByteOffset}, not ${expectedOffset}`, {
      title: 'Part of the file was lost on the way',
      detail: 'Move closer to the bike and try again.',
    });
  }
}

/** Sends `fwBegin` and every chunk. `onProgress` receives the count of acknowledged bytes. */
export async function sendImage(
  { link, clock }: EcuServices,
  scope: GuardScope,
  { bytes, version, sha256 }: FirmwareImage,
  onProgress: (bytesSent: number) => void,
): Promise<void> {
  await link.send(
    'fwBegin',
    { byteCount: bytes.length, version, sha256 },
    { assertPrecondition: scope.assertStillAllowed },
  );

  let bytesSent = 0;
  let cancelReport: CancelTimer | undefined;
  try {
    for (const chunk of splitBytes(bytes, CHUNK_BYTE_COUNT)) {
      await sendChunk(link, bytesSent, chunk);
      bytesSent += chunk.length;
      // Deferred, so that the screen renders while the next fragment is in flight, not before it.
      cancelReport?.();
      cancelReport = clock.startTimer(0, () => onProgress(bytesSent));
    }
  } finally {
    cancelReport?.();
    onProgress(bytesSent);
  }
}
