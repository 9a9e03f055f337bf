import { FirmwareFileError } from '../../domain/firmware/firmwareFileError';
import { parseFirmwareImage, type FirmwareImage } from '../../domain/protocol/firmwareImage';
import { MAX_FIRMWARE_FILE_BYTE_COUNT } from '../../domain/protocol/firmwareImageLayout';
import { sleep, type Clock } from '../../platform/clock';
import type { PickedFile } from '../../platform/fileAccess';

const READ_BYTE_COUNT = 256 * 1024;

/** Reads `file` once, so that a later change to it cannot alter the verified bytes. */
export async function readFirmwareFile(file: PickedFile, clock: Clock): Promise<FirmwareImage> {
  if (file.byteCount > MAX_FIRMWARE_FILE_BYTE_COUNT) throw new FirmwareFileError('tooLarge');

  const fileBytes = new Uint8Array(file.byteCount);
  for (let byteOffset = 0; byteOffset < file.byteCount; byteOffset += READ_BYTE_COUNT) {
    const byteCount = Math.min(READ_BYTE_COUNT, file.byteCount - byteOffset);
    const chunk = await file.readBytes(byteOffset, byteCount);
    if (chunk.length < byteCount) throw new FirmwareFileError('truncated');
    fileBytes.set(chunk, byteOffset);
  }
  return parseFirmwareImage(fileBytes, () => sleep(clock, 0));
}
