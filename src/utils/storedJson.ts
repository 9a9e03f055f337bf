import type { z } from 'zod';

/** Null if `text` is not JSON, or if its value does not match `schema`. */
export function parseStoredJson<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
