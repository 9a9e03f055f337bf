/** Letters and digits of any script, with their combining marks. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Windows cannot open a file with one of these stems, whatever its extension. */
const RESERVED_STEM_PATTERN = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;
/** At 4 UTF-8 bytes per code point, this stays within the limit of 255 bytes for a file name. */
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'mainjet';

/** Joins the words of `name` with hyphens and appends `extension`, which has no leading dot. */
export function createSafeFileName(name: string, extension: string): string {
  const words = name.match(WORD_PATTERN) ?? [FALLBACK_STEM];
  const stem = Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('');
  return `${RESERVED_STEM_PATTERN.test(stem) ? `${FALLBACK_STEM}-${stem}` : stem}.${extension}`;
}
