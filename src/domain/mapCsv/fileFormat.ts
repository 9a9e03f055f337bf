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
    signature: /^(\xFF\xFE|\xFE\xFF|\x00?([\t\n\r -~]\x00){4})/,
    message: 'It is UTF-16 (“Unicode”) text, which Mainjet does not read. Save it as “CSV UTF-8”.',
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

/** Text for the rider if `leadingBytes` start a file that is not delimited UTF-8 text. */
export function findFormatProblem(leadingBytes: Uint8Array): string | null {
  const byteText = String.fromCharCode(...leadingBytes);
  return UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(byteText))?.message ?? null;
}
