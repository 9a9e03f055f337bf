import { z } from 'zod';
import type { Fault } from './reportCells';
import { untestedRangeSchema } from './untestedRange';

/** Increment it when the analysis or the rules of a verdict change. */
export const VERDICT_VERSION = 2;

const verdictSchema = z.enum([
  'dangerouslyLean',
  'leanAndOverheated',
  'leanUnderLoad',
  'overheated',
  'hot',
  'needsInspection',
  'needsTuning',
  'closer',
  'worse',
  'onTarget',
  'notEnoughData',
]);

export type Verdict = z.infer<typeof verdictSchema>;

/** What the rider can do about the mixture, or why there is nothing to do. */
export type Advice =
  | Fault
  | 'noSamples'
  | 'damaged'
  | 'noTrimTable'
  /** The suggestion adds fuel where the engine ran leanest. */
  | 'addFuel'
  | 'leanUnexplained'
  | 'applyChanges'
  /** All the suggested changes are in cells that only earlier rides measured. */
  | 'applyEarlierChanges'
  | 'keepMap'
  | 'retestEarlierProblem'
  | 'retestOffTarget'
  | 'closedLoop'
  | 'rowOff'
  | 'samplesRejected'
  | 'tooShort';

export interface Judgement {
  verdict: Verdict;
  advice: Advice;
}

export const storedVerdictSchema = z.object({
  verdict: verdictSchema,
  untestedRange: untestedRangeSchema.nullable(),
});

/** The part of a report that the list and the Dashboard show without an analysis. */
export type StoredVerdict = z.infer<typeof storedVerdictSchema>;

export interface VerdictState {
  /** Null unless it holds for the present inputs. */
  storedVerdict: StoredVerdict | null;
  /** True if the ride had a verdict, which must be computed again. */
  isVerdictOutdated: boolean;
}
