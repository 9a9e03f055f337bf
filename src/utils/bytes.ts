/** Splits `bytes` into consecutive views of at most `maxByteCount` bytes. */
export function splitBytes(bytes: Uint8Array, maxByteCount: number): Uint8Array[] {
  const parts = [];
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += maxByteCount) {
    parts.push(bytes.subarray(byteOffset, byteOffset + maxByteCount));
  }
  return parts;
}
