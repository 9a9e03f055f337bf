import type { z } from 'zod';
import { getPartEntryName, type CacheEntry } from '../../db/repositories/sessionCacheRepository';
import type { Condenser, CondenserInputs } from '../../domain/recording/condenser';
import type { Sample } from '../../domain/recording/session';
import { parseStoredJson } from '../../utils/storedJson';

export const encodeInputKey = (condenser: Condenser<unknown>, inputs: CondenserInputs) =>
  JSON.stringify(condenser.getInputKey(inputs));

/** Null if `entry` is missing or damaged. */
export function decodeEntry<Value>(entry: CacheEntry | undefined, schema: z.ZodType<Value>) {
  return entry ? parseStoredJson(schema, entry.content) : null;
}

/** Feeds one sequence of samples to several condensers, and encodes their results and parts. */
export function createEntryBuilder(condensers: Condenser<unknown>[], inputs: CondenserInputs) {
  const entries: CacheEntry[] = [];
  const reducers = condensers.map((condenser) => {
    const inputKey = encodeInputKey(condenser, inputs);
    function addEntry(name: string, value: unknown) {
      entries.push({ name, inputKey, content: JSON.stringify(value) });
    }
    const { add, finish } = condenser.createReducer(inputs, (partName, part) =>
      addEntry(getPartEntryName(condenser.name, partName), part),
    );
    return { add, finish: () => addEntry(condenser.name, finish()) };
  });

  return {
    addSamples(samples: Sample[]) {
      for (const { add } of reducers) for (const sample of samples) add(sample);
    },
    /** Removes and returns the parts that have been emitted so far. */
    takeParts: () => entries.splice(0),
    finish(): CacheEntry[] {
      for (const { finish } of reducers) finish();
      return entries;
    },
  };
}

export type EntryBuilder = ReturnType<typeof createEntryBuilder>;
