import { z } from 'zod';
import type { SpoofSettings } from './spoofSettings';
import type { TpsRange } from './tpsCalibration';

// These check the shape only, since a controller can hold values that the app would not write.

export const tpsRangeSchema = z.object({
  closedRaw: z.int(),
  openRaw: z.int(),
}) satisfies z.ZodType<TpsRange>;

export const spoofSettingsSchema = z.object({
  enabled: z.boolean(),
  throttleCap: z.number(),
  rpmCorrection: z.array(z.object({ rpm: z.number(), offsetPct: z.number() })),
}) satisfies z.ZodType<SpoofSettings>;
