import { z } from 'zod';

export const versionSchema = z.string().regex(/^\d+\.\d+(\.\d+)?$/);
export const widebandFlagSchema = z.literal([0, 1]);

const optionalNumberSchema = z.number().nullable().default(null);

const telemetryFrameSchema = z.object({
  type: z.literal('tele'),
  rpm: z.number().nullable(),
  tps: z.number().nullable(),
  afr: optionalNumberSchema,
  clt: optionalNumberSchema,
  iat: optionalNumberSchema,
  uptimeMs: optionalNumberSchema,
  batteryV: optionalNumberSchema,
});

const statusFrameSchema = z.object({
  type: z.literal('status'),
  wb: widebandFlagSchema.optional(),
  fw: versionSchema,
});

/** Loose, because the result fields are validated against the command that the reply settles. */
const replyFrameSchema = z
  .looseObject({
    type: z.literal('reply'),
    id: z.int(),
    ok: z.boolean().optional(),
    err: z.string().optional(),
  })
  .refine((reply) => reply.ok === true || reply.err !== undefined);

/** Every frame that a controller sends. */
export const controllerFrameSchema = z.discriminatedUnion('type', [
  telemetryFrameSchema,
  statusFrameSchema,
  replyFrameSchema,
]);

export type TelemetryFrame = z.infer<typeof telemetryFrameSchema>;
export type StatusFrame = z.infer<typeof statusFrameSchema>;
export type ReplyFrame = z.infer<typeof replyFrameSchema>;
