import { acceptInput, rejectInput, type InputResult } from './inputResult';

/** Trims `text`, and replaces each run of whitespace and control characters with one space. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Parses the name of a map or session. `maxLength` counts code points, so an emoji is not 2. */
export function parseNameInput(text: string, maxLength: number): InputResult<string> {
  const name = normalizeName(text);
  const length = Array.from(name).length;
  if (length === 0) return rejectInput('Enter a name.');
  if (length > maxLength) {
    return rejectInput(`Use ${maxLength} characters or fewer. This name has ${length}.`);
  }
  return acceptInput(name);
}

/** Ignores case. */
export function isNameInUse(name: string, existingNames: string[]): boolean {
  const foldName = (text: string) => text.normalize().toLowerCase();
  return existingNames.map(foldName).includes(foldName(name));
}

/**
 * Builds `baseName + suffix`, with a number appended if that name is in `existingNames`.
 * `baseName` is truncated so that the result has at most `maxLength` code points.
 */
export function createUniqueName(
  baseName: string,
  suffix: string,
  existingNames: string[],
  maxLength: number,
): string {
  for (let sequenceNumber = 1; ; sequenceNumber++) {
    const fullSuffix = sequenceNumber === 1 ? suffix : `${suffix} (${sequenceNumber})`;
    const baseCodePoints = Array.from(baseName).slice(0, maxLength - fullSuffix.length);
    const name = baseCodePoints.join('').trimEnd() + fullSuffix;
    if (!isNameInUse(name, existingNames)) return name;
  }
}
