import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  HEADER_OFFSETS,
  IMAGE_MAGIC,
  TLV_AREA_MAGICS,
  TLV_HEADER_BYTE_COUNT,
  TLV_TYPES,
} from '../../src/domain/protocol/firmwareImageLayout';
import { versionSchema } from '../../src/domain/protocol/frames';
import { CONTROLLER_IDENTITY } from './options';
import { createRandom } from './random';

const HEADER_BYTE_COUNT = 512;

interface ImageOptions {
  version: string;
  /** Null omits the protected area. */
  model?: string | null;
  bodyByteCount?: number;
}

function buildTlvArea(areaMagic: number, entryType: number, value: Uint8Array) {
  const headers = new DataView(new ArrayBuffer(2 * TLV_HEADER_BYTE_COUNT));
  [areaMagic, headers.byteLength + value.length, entryType, value.length].forEach((field, index) =>
    headers.setUint16(2 * index, field, true),
  );
  return concatBytes(new Uint8Array(headers.buffer), value);
}

/** Null unless `version` fits the fields of the image header. */
export function parseImageVersion(version: string) {
  const [major = 0, minor = 0, revision = 0] = version.split('.').map(Number);
  const fitsHeader = major <= 255 && minor <= 255 && revision <= 65535;
  return versionSchema.safeParse(version).success && fitsHeader ? { major, minor, revision } : null;
}

function buildHeader(version: string, bodyByteCount: number, protectedAreaByteCount: number) {
  const parts = parseImageVersion(version);
  if (!parts) throw new RangeError(`version "${version}" is not between 0.0.0 and 255.255.65535`);
  const { major, minor, revision } = parts;
  const header = new DataView(new ArrayBuffer(HEADER_BYTE_COUNT));
  header.setUint32(HEADER_OFFSETS.magic, IMAGE_MAGIC, true);
  header.setUint16(HEADER_OFFSETS.headerByteCount, HEADER_BYTE_COUNT, true);
  header.setUint16(HEADER_OFFSETS.protectedAreaByteCount, protectedAreaByteCount, true);
  header.setUint32(HEADER_OFFSETS.bodyByteCount, bodyByteCount, true);
  header.setUint8(HEADER_OFFSETS.major, major);
  header.setUint8(HEADER_OFFSETS.minor, minor);
  header.setUint16(HEADER_OFFSETS.revision, revision, true);
  return new Uint8Array(header.buffer);
}

/** Builds a valid image with a pseudorandom body. Throws a RangeError for an invalid `version`. */
export function buildFirmwareImage({
  version,
  model = CONTROLLER_IDENTITY.model,
  bodyByteCount = 64 * 1024,
}: ImageOptions): Uint8Array<ArrayBuffer> {
  const { getUniform } = createRandom(bodyByteCount);
  const protectedArea =
    model === null
      ? new Uint8Array()
      : buildTlvArea(TLV_AREA_MAGICS.protected, TLV_TYPES.model, utf8ToBytes(model));
  const hashedBytes = concatBytes(
    buildHeader(version, bodyByteCount, protectedArea.length),
    new Uint8Array(bodyByteCount).map(() => getUniform(0, 256)),
    protectedArea,
  );
  const hashArea = buildTlvArea(TLV_AREA_MAGICS.unprotected, TLV_TYPES.sha256, sha256(hashedBytes));
  return concatBytes(hashedBytes, hashArea);
}
