import { getCell, mapCells } from '../fuelMap/trimTable';
import type { SessionAnalysis } from './analyzeSessions';
import { applyProposals, type CellAnalysis, type CellReason } from './cellAnalysis';

export type CellStatus =
  | Exclude<CellReason, 'changed'>
  | 'needsMoreFuel'
  | 'needsLessFuel'
  | 'applied'
  /** Was on target with the ridden trim, which the suggestion puts back. */
  | 'reverted'
  /** The edited trim is above the proposal, and the readings do not justify lowering it. */
  | 'editKept';

/** A cell's analysis, set against the trim that is being edited. */
export interface CellReview extends CellAnalysis {
  status: CellStatus;
  trim: number;
  /** What applying the suggestion would add to `trim`. */
  pendingChange: number;
  appliedTrim: number;
  /** True if `trim` is neither the ridden nor the proposed one. */
  isDiverged: boolean;
}

function getStatus({ reason, proposal, change }: CellAnalysis, trim: number, newTrim: number) {
  if (proposal && newTrim !== proposal.trim) return 'editKept';
  if (reason === 'onTarget') return newTrim === trim ? reason : 'reverted';
  if (proposal && newTrim === trim) return 'applied';
  if (reason !== 'changed') return reason;
  return change > 0 ? 'needsMoreFuel' : 'needsLessFuel';
}

export function reviewCells(
  cells: number[][],
  { cellAnalyses, appliedTable }: Pick<SessionAnalysis, 'cellAnalyses' | 'appliedTable'>,
): CellReview[][] {
  const suggestedCells = applyProposals(cells, cellAnalyses);
  return mapCells(cells, (trim, position) => {
    const analysis = getCell(cellAnalyses, position);
    const newTrim = getCell(suggestedCells, position);
    // It is fractional if the ride's map had another grid.
    const appliedTrim = getCell(appliedTable.cells, position);
    return {
      ...analysis,
      status: getStatus(analysis, trim, newTrim),
      trim,
      pendingChange: newTrim - trim,
      appliedTrim: Math.round(appliedTrim),
      isDiverged: Math.abs(trim - appliedTrim) >= 1 && trim !== analysis.proposal?.trim,
    };
  });
}
