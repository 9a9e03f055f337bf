/** The limit for one line, without its "\n". */
const MAX_FRAME_BYTE_COUNT = 4096;

const NEWLINE_BYTE = 0x0a;
const CANCEL_BYTE = 0x18;

/** Ends a partly written frame so that it cannot parse as JSON. */
export const ABORT_SEQUENCE = Uint8Array.of(CANCEL_BYTE, NEWLINE_BYTE);

export function encodeLine(text: string): Uint8Array {
  return new TextEncoder().encode(`${text}\n`);
}

export function encodeFrame(frame: object): Uint8Array {
  return encodeLine(JSON.stringify(frame));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns a function that joins fragments into lines, in constant memory. `onLine` receives the
 * JSON value of each line, or undefined if the line is malformed or over `MAX_FRAME_BYTE_COUNT`.
 */
export function createLineDecoder(onLine: (json: unknown) => void): (fragment: Uint8Array) => void {
  const textDecoder = new TextDecoder();
  const lineBuffer = new Uint8Array(MAX_FRAME_BYTE_COUNT);
  let lineByteCount = 0;

  function appendBytes(bytes: Uint8Array) {
    if (lineByteCount + bytes.length <= MAX_FRAME_BYTE_COUNT) lineBuffer.set(bytes, lineByteCount);
    lineByteCount += bytes.length;
  }

  function endLine() {
    const isTooLong = lineByteCount > MAX_FRAME_BYTE_COUNT;
    const line = lineBuffer.subarray(0, lineByteCount);
    lineByteCount = 0;
    onLine(isTooLong ? undefined : parseJson(textDecoder.decode(line)));
  }

  return (fragment) => {
    let startIndex = 0;
    let newlineIndex = fragment.indexOf(NEWLINE_BYTE);
    while (newlineIndex !== -1) {
      appendBytes(fragment.subarray(startIndex, newlineIndex));
      endLine();
      startIndex = newlineIndex + 1;
      newlineIndex = fragment.indexOf(NEWLINE_BYTE, startIndex);
    }
    appendBytes(fragment.subarray(startIndex));
  };
}
