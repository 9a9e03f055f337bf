import type { z } from 'zod';
import type { UnitPreferences } from '../preferences/preferences';
import type { StoredTarget } from '../trimSuggestion/rowTargets';
import type { Sample } from './session';

/** What a result may depend on besides the samples. */
export interface CondenserInputs {
  storedTargets: StoredTarget[];
  /** Null selects the default. */
  hotLimitC: number | null;
  tempUnit: UnitPreferences['tempUnit'];
}

export interface SampleReducer<Result> {
  /** Receives every sample of a session, in time order. */
  add: (sample: Sample) => void;
  /** Called once, after the last sample. The result is stored as JSON, and must not be null. */
  finish: () => Result;
}

/** Stores `part` beside the result, so that it can be loaded without the other parts. */
export type EmitPart = (partName: string, part: unknown) => void;

/** Reduces the samples of a session to a small result, which is cached. */
export interface Condenser<Result> {
  name: string;
  /** The method's version, then every input that it uses. A cache with another key is rebuilt. */
  getInputKey: (inputs: CondenserInputs) => [version: number, ...inputs: unknown[]];
  /** A cache that does not match is rebuilt. */
  schema: z.ZodType<Result>;
  createReducer: (inputs: CondenserInputs, emitPart: EmitPart) => SampleReducer<Result>;
}
