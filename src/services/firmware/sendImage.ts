import { fromByteArray } from 'base64-js';
import { MAX_CHUNK_BYTE_COUNT } from '../../domain/protocol/commands';
import type { FirmwareImage } from '../../domain/protocol/firmwareImage';
import { AppError } from '../../utils/appError';
import { splitBytes } from '../../utils/bytes';
import type { EcuLink } from '../ecu/link/ecuLink';
import type { OperationScope } from '../guards/guards';

/** Its frame fits 16 fragments of 244 bytes. The maximum spills into a 17th, which is 6 % slower. */
const CHUNK_BYTE_COUNT = MAX_CHUNK_BYTE_COUNT - 12;

/** Sends `fwBegin` and every chunk. `onProgress` receives the count of acknowledged bytes. */
export async function sendImage(
  link: EcuLink,
  scope: OperationScope,
  { bytes, version, sha256 }: FirmwareImage,
  onProgress: (bytesSent: number) => void,
): Promise<void> {
  await link.send(
    'fwBegin',
    { byteCount: bytes.length, version, sha256 },
    { assertPrecondition: scope.assertStillAllowed },
  );

  let byteOffset = 0;
  for (const chunk of splitBytes(bytes, CHUNK_BYTE_COUNT)) {
    const payloadBase64 = fromByteArray(chunk);
    const { nextByteOffset } = await link.send('fwChunk', { byteOffset, payloadBase64 });
    byteOffset += chunk.length;
    // A fragment lost inside the payload can leave valid base64, which the controller has stored.
    if (nextByteOffset !== byteOffset) {
      throw new AppError(`fwChunk returned nextByteOffset ${nextByteOffset}, not ${byteOffset}`, {
        title: 'Part of the file was lost on the way',
        detail: 'Move closer to the bike and try again.',
      });
    }
    onProgress(byteOffset);
  }
}
