// An MCUboot image: header, body, optional protected TLV area, TLV area. Integers are little-endian.

export const MAX_FIRMWARE_FILE_BYTE_COUNT = 4 * 1024 * 1024;
export const IMAGE_MAGIC = 0x96f3b83d;
export const MIN_HEADER_BYTE_COUNT = 32;

/** The byte offset of each header field that the app reads. */
export const HEADER_OFFSETS = {
  magic: 0,
  headerByteCount: 8,
  protectedAreaByteCount: 10,
  bodyByteCount: 12,
  major: 20,
  minor: 21,
  revision: 22,
};

/** Two u16 fields: an area's magic and total size, or an entry's type and value length. */
export const TLV_HEADER_BYTE_COUNT = 4;
export const TLV_AREA_MAGICS = { protected: 0x6908, unprotected: 0x6907 };

/** `sha256` covers every byte before the unprotected area. `model` is a protected ASCII entry. */
export const TLV_TYPES = { sha256: 0x10, model: 0xa0 };
