import type { z } from 'zod';
import type { ControllerErrorCode } from '../../../src/domain/protocol/commands';

/** Returns the fields of the `ok` reply, or throws a `CommandRefusal`. */
export type CommandHandler = (frame: unknown) => object;

/** Becomes a reply whose `err` is `code`. */
export class CommandRefusal extends Error {
  readonly code: ControllerErrorCode;

  constructor(code: ControllerErrorCode) {
    super(`command refused with err ${code}`);
    this.code = code;
  }
}

export function refuseUnless(condition: unknown, code: ControllerErrorCode): asserts condition {
  if (!condition) throw new CommandRefusal(code);
}

export function parseParameters<Parameters>(schema: z.ZodType<Parameters>, frame: unknown) {
  const result = schema.safeParse(frame);
  refuseUnless(result.success, 'badRequest');
  return result.data;
}
