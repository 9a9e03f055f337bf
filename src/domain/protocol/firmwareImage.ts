import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { splitBytes } from '../../utils/bytes';
import { FirmwareFileError, type FirmwareFileDefect } from '../firmware/firmwareFileError';
import {
  HEADER_OFFSETS,
  IMAGE_MAGIC,
  MIN_HEADER_BYTE_COUNT,
  TLV_AREA_MAGICS,
  TLV_HEADER_BYTE_COUNT,
  TLV_TYPES,
} from './firmwareImageLayout';

const HASH_SLICE_BYTE_COUNT = 64 * 1024;

export interface FirmwareImage {
  version: string;
  /** Null if the protected area names no model. */
  model: string | null;
  /** The verified bytes, without the file's padding. */
  bytes: Uint8Array;
  /** The hex SHA-256 of `bytes`, for `fwBegin`. */
  sha256: string;
}

function assertValid(condition: unknown, defect: FirmwareFileDefect): asserts condition {
  if (!condition) throw new FirmwareFileError(defect);
}

function parseHeader(view: DataView) {
  const hasMagic =
    view.byteLength >= 4 && view.getUint32(HEADER_OFFSETS.magic, true) === IMAGE_MAGIC;
  assertValid(hasMagic, 'notFirmware');
  assertValid(view.byteLength >= MIN_HEADER_BYTE_COUNT, 'truncated');

  const headerByteCount = view.getUint16(HEADER_OFFSETS.headerByteCount, true);
  const bodyByteCount = view.getUint32(HEADER_OFFSETS.bodyByteCount, true);
  assertValid(headerByteCount >= MIN_HEADER_BYTE_COUNT && bodyByteCount > 0, 'malformed');
  const bodyEndOffset = headerByteCount + bodyByteCount;
  return {
    bodyEndOffset,
    hashedByteCount: bodyEndOffset + view.getUint16(HEADER_OFFSETS.protectedAreaByteCount, true),
    version: [
      view.getUint8(HEADER_OFFSETS.major),
      view.getUint8(HEADER_OFFSETS.minor),
      view.getUint16(HEADER_OFFSETS.revision, true),
    ].join('.'),
  };
}

function parseTlvArea(view: DataView, startOffset: number, expectedMagic: number) {
  let byteOffset = startOffset + TLV_HEADER_BYTE_COUNT;
  assertValid(byteOffset <= view.byteLength, 'truncated');
  const endOffset = startOffset + view.getUint16(startOffset + 2, true);
  assertValid(view.getUint16(startOffset, true) === expectedMagic, 'malformed');
  assertValid(endOffset <= view.byteLength, 'truncated');

  const entries: { type: number; value: Uint8Array }[] = [];
  while (byteOffset !== endOffset) {
    const valueOffset = byteOffset + TLV_HEADER_BYTE_COUNT;
    assertValid(valueOffset <= endOffset, 'malformed');
    const valueByteCount = view.getUint16(byteOffset + 2, true);
    assertValid(valueOffset + valueByteCount <= endOffset, 'malformed');
    entries.push({
      type: view.getUint16(byteOffset, true),
      value: new Uint8Array(view.buffer, view.byteOffset + valueOffset, valueByteCount),
    });
    byteOffset = valueOffset + valueByteCount;
  }

  function findValue(type: number) {
    const matchingEntries = entries.filter((entry) => entry.type === type);
    assertValid(matchingEntries.length <= 1, 'malformed');
    return matchingEntries[0]?.value;
  }
  return { endOffset, findValue };
}

function parseModel(view: DataView, startOffset: number, endOffset: number) {
  if (startOffset === endOffset) return null;
  const protectedArea = parseTlvArea(view, startOffset, TLV_AREA_MAGICS.protected);
  assertValid(protectedArea.endOffset === endOffset, 'malformed');
  const modelBytes = protectedArea.findValue(TLV_TYPES.model);
  return modelBytes ? new TextDecoder().decode(modelBytes) : null;
}

/**
 * Verifies the structure and hash of `fileBytes`, or rejects with a `FirmwareFileError`. Hashing a
 * large image takes seconds without a JIT, so `yieldThread` is awaited between slices.
 */
export async function parseFirmwareImage(
  fileBytes: Uint8Array,
  yieldThread?: () => Promise<void>,
): Promise<FirmwareImage> {
  const view = new DataView(fileBytes.buffer, fileBytes.byteOffset, fileBytes.byteLength);
  const { version, bodyEndOffset, hashedByteCount } = parseHeader(view);
  const model = parseModel(view, bodyEndOffset, hashedByteCount);
  const unprotectedArea = parseTlvArea(view, hashedByteCount, TLV_AREA_MAGICS.unprotected);
  const expectedHash = unprotectedArea.findValue(TLV_TYPES.sha256);
  assertValid(expectedHash, 'malformed');

  const bytes = fileBytes.subarray(0, unprotectedArea.endOffset);
  const hasher = sha256.create();
  for (const slice of splitBytes(bytes.subarray(0, hashedByteCount), HASH_SLICE_BYTE_COUNT)) {
    hasher.update(slice);
    await yieldThread?.();
  }
  assertValid(bytesToHex(hasher.clone().digest()) === bytesToHex(expectedHash), 'hashMismatch');
  hasher.update(bytes.subarray(hashedByteCount));
  return { version, model, bytes, sha256: bytesToHex(hasher.digest()) };
}
