import { acceptInput, rejectInput, type InputResult } from './inputResult';

export const DELETE_KEYWORD = 'DELETE';

/** Surrounding whitespace is accepted, because a keyboard's suggestion appends a space. */
export function parseDeleteConfirmation(text: string): InputResult<string> {
  return text.trim() === DELETE_KEYWORD
    ? acceptInput(DELETE_KEYWORD)
    : rejectInput(`Enter the word ${DELETE_KEYWORD} in capital letters.`);
}
