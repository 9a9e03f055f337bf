import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/checkProperty';
import { ABORT_SEQUENCE, createLineDecoder, encodeFrame, encodeLine } from '../framing';

function decodeFragments(fragments) {
  const lines = [];
  const decodeFragment = createLineDecoder((json) => lines.push(json));
  for (const fragment of fragments) decodeFragment(fragment);
  return lines;
}

function splitCyclically(bytes, fragmentSizes) {
  const fragments = [];
  for (let byteOffset = 0; byteOffset < bytes.length;) {
    const size = fragmentSizes[fragments.length % fragmentSizes.length];
    fragments.push(bytes.subarray(byteOffset, (byteOffset += size)));
  }
  return fragments;
}

const framesArbitrary = fc.array(
  fc.record({ id: fc.nat(), name: fc.string({ unit: 'grapheme' }) }),
  { minLength: 1 },
);
const fragmentSizesArbitrary = fc.array(fc.integer({ min: 1, max: 244 }), { minLength: 1 });

test('any fragmentation decodes to the same frames', () => {
  checkProperty(
    fc.property(framesArbitrary, fragmentSizesArbitrary, (frames, fragmentSizes) => {
      const bytes = Buffer.concat(frames.map(encodeFrame));
      expect(decodeFragments(splitCyclically(bytes, fragmentSizes))).toEqual(frames);
    }),
  );
});

test('random bytes lose no frame after the next newline', () => {
  const garbageArbitrary = fc.uint8Array({ maxLength: 6000, size: 'max' });
  checkProperty(
    fc.property(
      garbageArbitrary,
      framesArbitrary,
      fragmentSizesArbitrary,
      (garbage, frames, sizes) => {
        const bytes = Buffer.concat([garbage, encodeLine(''), ...frames.map(encodeFrame)]);
        expect(decodeFragments(splitCyclically(bytes, sizes)).slice(-frames.length)).toEqual(
          frames,
        );
      },
    ),
    60,
  );
});

test('a line of any length is dropped once and uses bounded memory', () => {
  const mebibyte = new Uint8Array(2 ** 20).fill(0x41);
  const getUsedByteCount = () => process.memoryUsage().heapUsed + process.memoryUsage().external;
  checkProperty(
    fc.property(fc.integer({ min: 20, max: 60 }), (mebibyteCount) => {
      const lines = [];
      const decodeFragment = createLineDecoder((json) => lines.push(json));
      const initialByteCount = getUsedByteCount();
      for (let index = 0; index < mebibyteCount; index++) decodeFragment(mebibyte);
      expect(getUsedByteCount() - initialByteCount).toBeLessThan(5 * 2 ** 20);

      decodeFragment(encodeLine('\n{"id":1}'));
      expect(lines).toEqual([undefined, { id: 1 }]);
    }),
    5,
  );
});

test.each([
  [4096, [{}]],
  [4097, [undefined]],
])('a line of %i bytes decodes to %j', (byteCount, expectedLines) => {
  expect(decodeFragments([encodeLine('{}'.padEnd(byteCount))])).toEqual(expectedLines);
});

test('accepts CRLF', () => {
  expect(decodeFragments([encodeLine('{"id":1}\r')])).toEqual([{ id: 1 }]);
});

test('the abort sequence invalidates a frame that lacks only its newline', () => {
  const partialFrame = encodeFrame({ cmd: 'fwEnd', id: 1 }).subarray(0, -1);
  expect(decodeFragments([partialFrame, ABORT_SEQUENCE])).toEqual([undefined]);
});
