import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { buildFirmwareImage } from '../../../../dev/simulator/firmwareImage';
import { checkProperty } from '../../../../test/support/checkProperty';
import { FirmwareFileError } from '../../firmware/firmwareFileError';
import { parseFirmwareImage } from '../firmwareImage';

const hashBytes = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const decodeHex = (text: string) => Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));

/** Version 1.2.259 with a 4-byte body, written out so that it shares no constant with the parser. */
function assembleImage({
  sizes = '2000 0b00 04000000',
  protectedArea = '0869 0b00 a000 0300 4d4a31',
  unprotectedArea = '0769 2800 1000 2000 HASH',
} = {}) {
  const header = `3db8f396 00000000 ${sizes} 00000000 01 02 0301 07000000 00000000`;
  const hashedHex = `${header} c0ffee00 ${protectedArea}`;
  return decodeHex(hashedHex + unprotectedArea.replaceAll('HASH', hashBytes(decodeHex(hashedHex))));
}

const VALID_IMAGE = assembleImage();

test('reads the version and model, and hashes the whole image for fwBegin', async () => {
  expect(await parseFirmwareImage(VALID_IMAGE)).toEqual({
    version: '1.2.259',
    model: 'MJ1',
    bytes: VALID_IMAGE,
    sha256: hashBytes(VALID_IMAGE),
  });
});

test('keeps entries of unknown types, such as a signature', async () => {
  const bytes = assembleImage({
    sizes: '2000 1300 04000000',
    protectedArea: '0869 1300 5000 0400 01000000 a000 0300 4d4a31',
    unprotectedArea: '0769 3200 0100 0000 1000 2000 HASH 2200 0200 abcd',
  });
  expect(await parseFirmwareImage(bytes)).toMatchObject({ model: 'MJ1', bytes });
});

test('ignores a model entry that the hash does not cover', async () => {
  const bytes = assembleImage({
    sizes: '2000 0000 04000000',
    protectedArea: '',
    unprotectedArea: '0769 2f00 1000 2000 HASH a000 0300 4d4a31',
  });
  expect((await parseFirmwareImage(bytes)).model).toBeNull();
});

test.each([
  ['a header size below 32', { sizes: '1000 0b00 14000000' }, 'malformed'],
  ['an empty body', { sizes: '2400 0b00 00000000' }, 'malformed'],
  ['a body size of 2^32 - 1', { sizes: '2000 0b00 ffffffff' }, 'truncated'],
  ['two different protected sizes', { protectedArea: '0869 0400 a000 0300 4d4a31' }, 'malformed'],
  ['a wrong area magic', { protectedArea: '0769 0b00 a000 0300 4d4a31' }, 'malformed'],
  ['an entry past its area', { protectedArea: '0869 0b00 a000 0400 4d4a31' }, 'malformed'],
  ['an area size of 0', { unprotectedArea: '0769 0000 1000 2000 HASH' }, 'malformed'],
  ['no hash', { unprotectedArea: '0769 0400' }, 'malformed'],
  ['two hashes', { unprotectedArea: '0769 4c00 1000 2000 HASH 1000 2000 HASH' }, 'malformed'],
  ['an empty hash', { unprotectedArea: '0769 0800 1000 0000' }, 'hashMismatch'],
])('refuses an image with %s', async (_description, fields, defect) => {
  await expect(parseFirmwareImage(assembleImage(fields))).rejects.toMatchObject({ defect });
});

test('refuses every truncation', async () => {
  for (let byteCount = 0; byteCount < VALID_IMAGE.length; byteCount++) {
    await expect(parseFirmwareImage(VALID_IMAGE.subarray(0, byteCount))).rejects.toMatchObject({
      defect: byteCount < 4 ? 'notFirmware' : 'truncated',
    });
  }
});

test('accepts any generated image, and drops any padding', async () => {
  const versions = fc
    .tuple(fc.nat(255), fc.nat(255), fc.nat(65_535))
    .map((parts) => parts.join('.'));
  const bodyByteCounts = fc.integer({ min: 1, max: 150_000 });
  await checkProperty(
    fc.asyncProperty(
      versions,
      bodyByteCounts,
      fc.uint8Array(),
      async (version, bodyByteCount, padding) => {
        const bytes = buildFirmwareImage({ version, bodyByteCount });
        const image = await parseFirmwareImage(Buffer.concat([bytes, padding]));
        const expectedHash = hashBytes(bytes);
        expect([image.version, image.sha256, hashBytes(image.bytes)]).toEqual([
          version,
          expectedHash,
          expectedHash,
        ]);
      },
    ),
    20,
  );
});

test('refuses any change to any bytes with a FirmwareFileError', async () => {
  const mutations = fc.uniqueArray(
    fc.record({ index: fc.nat(VALID_IMAGE.length - 1), mask: fc.integer({ min: 1, max: 255 }) }),
    { selector: ({ index }) => index, minLength: 1, maxLength: 3 },
  );
  await checkProperty(
    fc.asyncProperty(
      mutations,
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      async (changes, padding) => {
        const bytes = Buffer.concat([VALID_IMAGE, padding]);
        for (const { index, mask } of changes)
          bytes.writeUInt8(bytes.readUInt8(index) ^ mask, index);
        await expect(parseFirmwareImage(bytes)).rejects.toBeInstanceOf(FirmwareFileError);
      },
    ),
    2000,
  );
});
