import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { createRejectionCounts } from '../rejectionReasons';

/**
 * Only `usable` readings are fitted. The others can still show a fault: `tooLean` and `tooRich`
 * are beyond the sensor's range, and `unreliable` includes a cold engine. `leanRun` repeats the
 * readings of any kind that were lean for too long to be a spike, so that no mean hides them.
 */
export const READING_KINDS = [
  'usable',
  'tooLean',
  'tooRich',
  'leanSpike',
  'leanRun',
  'unreliable',
] as const;

export type ReadingKind = (typeof READING_KINDS)[number];

const binSchema = z.object({
  kind: z.enum(READING_KINDS),
  rpm: z.number(),
  tpsPct: z.number(),
  afr: z.number(),
  /** `afr` without the effect of the moving throttle. */
  steadyAfr: z.number(),
  sampleCount: z.number(),
  /** The number of separate times that the engine was in the bin. */
  passCount: z.number(),
  seconds: z.number(),
  /** The seconds at a steady throttle that would be as informative. */
  weight: z.number(),
  /** The part of `weight` during which the smoothed AFR was stoichiometric. */
  stoichiometricWeight: z.number(),
});

/** The weighted means of the readings of one kind in a small range of RPM and throttle. */
export type Bin = z.infer<typeof binSchema>;

export const condensedSessionSchema = z.object({
  bins: z.array(binSchema),
  /** The standard deviation of the AFR at one operating point. */
  noiseAfr: z.number(),
  rejectionCounts: z.object(mapValues(createRejectionCounts(), () => z.number())),
  /** What the closed throttle reads. */
  restingTpsPct: z.number(),
  /** The sensor's delay beyond `getSensorDelayMs`. Null if the ride does not show it. */
  extraDelayMs: z.number().nullable(),
  hasCoolantSensor: z.boolean(),
});

/** All that tuning needs from a ride. Its size is bounded, and it depends on no map or target. */
export type CondensedSession = z.infer<typeof condensedSessionSchema>;

export type FilterSummary = Omit<CondensedSession, 'bins' | 'noiseAfr'>;
