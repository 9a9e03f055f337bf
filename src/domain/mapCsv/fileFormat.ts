import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';

/** The number of leading bytes that `findFormatProblem` needs. */
export const FORMAT_PROBE_BYTE_COUNT = 512;

const COPY_ADVICE =
  'Open it in the program that made it, then copy the table and paste it here, or save it as CSV.';

/* eslint-disable no-control-regex -- File signatures contain control bytes. */
const UNSUPPORTED_FORMATS = [
  {
    // A ZIP archive (xlsx, ods, numbers) or a compound file (xls).
    signature: /^(PK\x03\x04|\xD0\xCF\x11\xE0)/,
    message:
      'It is a workbook or an archive, which Mainjet does not read. Save the sheet as “CSV UTF-8”, or copy the table and paste it here.',
  },
  {
    signature: /^(\xFE\xFF|\x00?([\t\n\r -~]\x00){4})/,
    message: 'It is a kind of UTF-16 text that Mainjet does not read. Save it as “CSV UTF-8”.',
  },
  {
    signature: /^(\xEF\xBB\xBF)?\s*<([?!]|[a-z][^>]*>[^<]*<)/i,
    message: `It is an XML or HTML file, which Mainjet does not read. ${COPY_ADVICE}`,
  },
  {
    signature: /^\s*(\[\s*)?\{\s*"/,
    message: `It is a JSON file, which Mainjet does not read. ${COPY_ADVICE}`,
  },
  {
    signature: /^%PDF|[\x00-\x08]/,
    message: `It is a binary file, not a table saved as text. ${COPY_ADVICE}`,
  },
];
/* eslint-enable no-control-regex */

/** Little-endian UTF-16 after its byte-order mark, and otherwise Latin-1. Expo decodes only UTF-8. */
function decodeCodeUnits(bytes: Uint8Array): string {
  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  const codeUnits = isUtf16 ? chunk(bytes.subarray(2), 2) : chunk(bytes);
  return codeUnits.map(([low = 0, high = 0]) => String.fromCharCode(low + 256 * high)).join('');
}

/** Excel saves “CSV” in the system code page, and “Unicode Text” in UTF-16. */
export function decodeText(bytes: Uint8Array): string {
  const text = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  return typeof text === 'string' ? text : decodeCodeUnits(bytes);
}

/** Text for the rider if `leadingBytes` start a file that is not delimited text. */
export function findFormatProblem(leadingBytes: Uint8Array): string | null {
  const byteText = decodeCodeUnits(leadingBytes);
  return UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(byteText))?.message ?? null;
}
