import map from 'lodash/map';
import max from 'lodash/max';
import { z } from 'zod';
import { isTested, type ReportCell } from './reportCells';

export const untestedRangeSchema = z.object({
  aboveRpm: z.number().nullable(),
  aboveTpsPct: z.number().nullable(),
});

/** The highest breakpoints with a reading. A field is null if that is the last of its axis. */
export type UntestedRange = z.infer<typeof untestedRangeSchema>;

/** Null if no cell has a reading. */
export function findUntestedRange(cells: ReportCell[]): UntestedRange | null {
  const testedCells = cells.filter(isTested);
  if (testedCells.length === 0) return null;
  function findLimit(axis: 'rpm' | 'tpsPct') {
    const limit = Math.max(...map(testedCells, axis));
    return limit === max(map(cells, axis)) ? null : limit;
  }
  return { aboveRpm: findLimit('rpm'), aboveTpsPct: findLimit('tpsPct') };
}
