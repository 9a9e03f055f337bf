import { customType } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import { parseStoredJson } from '../utils/storedJson';

/** Read in place of a value that is not JSON of its column's shape, so that no query fails. */
export const DAMAGED = Symbol('damaged');

export const defineJson = <Value>(schema: z.ZodType<Value>) =>
  customType<{ data: Value | typeof DAMAGED; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text) => parseStoredJson(schema, text) ?? DAMAGED,
  })();
