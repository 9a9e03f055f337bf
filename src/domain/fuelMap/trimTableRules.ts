import { z } from 'zod';
import { MAX_BREAKPOINT_COUNT, TRIM_RULE, type TrimTable } from './trimTable';

function createAxisSchema(axisName: string, breakpointSchema: z.ZodType<number>) {
  const countMessage = `A map has 1 to ${MAX_BREAKPOINT_COUNT} ${axisName} breakpoints.`;
  return z
    .array(breakpointSchema)
    .min(1, countMessage)
    .max(MAX_BREAKPOINT_COUNT, countMessage)
    .superRefine((breakpoints, context) => {
      breakpoints.forEach((breakpoint, index) => {
        const previous = breakpoints[index - 1];
        if (previous === undefined || breakpoint > previous) return;
        const message = `${axisName} breakpoints must increase, but ${breakpoint} follows ${previous}.`;
        context.addIssue({ code: 'custom', path: [index], message });
      });
    });
}

const RPM_MESSAGE = 'An RPM breakpoint is a whole number of 0 or more.';
const TPS_MESSAGE = 'A TPS breakpoint is from 0 to 100.';
const TRIM_MESSAGE = `A trim is a whole number from ${TRIM_RULE.min} to ${TRIM_RULE.max}.`;

const trimTableSchema = z
  .object({
    rpmBreakpoints: createAxisSchema('RPM', z.int(RPM_MESSAGE).min(0)),
    tpsBreakpoints: createAxisSchema('TPS', z.number(TPS_MESSAGE).min(0).max(100)),
    cells: z.array(z.array(z.int(TRIM_MESSAGE).min(TRIM_RULE.min).max(TRIM_RULE.max))),
  })
  .refine(
    ({ rpmBreakpoints, tpsBreakpoints, cells }) =>
      cells.length === tpsBreakpoints.length &&
      cells.every((row) => row.length === rpmBreakpoints.length),
    { path: ['cells'], error: 'A map has one trim for each RPM and TPS breakpoint.' },
  );

export function hasValidGridSize({ rpmBreakpoints, tpsBreakpoints }: TrimTable): boolean {
  return [rpmBreakpoints, tpsBreakpoints].every(
    ({ length }) => length >= 1 && length <= MAX_BREAKPOINT_COUNT,
  );
}

export interface TrimTableViolation {
  /** The offending value, such as `['cells', rowIndex, columnIndex]` or `['rpmBreakpoints', index]`. */
  path: PropertyKey[];
  /** The violated rule, as text for the rider. */
  message: string;
}

/** Returns the first map rule that `table` violates, or null if it is valid. */
export function findTrimTableViolation(table: TrimTable): TrimTableViolation | null {
  return trimTableSchema.safeParse(table).error?.issues[0] ?? null;
}
