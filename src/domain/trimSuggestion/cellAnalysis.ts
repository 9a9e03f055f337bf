import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import { getElement } from '../../utils/getElement';
import { countSelectedCells, type CellSelection } from '../cellSelection';
import { getCell, mapCells, TRIM_RULE, type CellPosition } from '../trimTable';
import { CHANGE_LIMITS, COVERAGE, HIGH_LOAD_TPS_PCT } from './thresholds';

export interface TrimProposal {
  trim: number;
  /** False under load with little data: the proposal then never lowers the cell. */
  canRemoveFuel: boolean;
}

/** What the rides say about one cell. It does not depend on the trims being edited. */
export interface CellAnalysis {
  coverageSeconds: number;
  /** Null without enough coverage. */
  measuredAfr: number | null;
  /** Null without enough coverage, and in a row that is switched off. */
  proposal: TrimProposal | null;
}

const sliceAround = <Element>(elements: Element[], index: number) =>
  elements.slice(Math.max(0, index - 1), index + 2);

export function hasSupport(coverageSeconds: number[][], position: CellPosition): boolean {
  const neighbourhood = sliceAround(coverageSeconds, position.rowIndex).flatMap((row) =>
    sliceAround(row, position.columnIndex),
  );
  return (
    getCell(coverageSeconds, position) >= COVERAGE.minSeconds &&
    sum(neighbourhood) >= COVERAGE.minNeighbourhoodSeconds
  );
}

/** The last row applies up to full throttle, whatever its breakpoint. */
export function isHighLoadRow(tpsBreakpoints: number[], rowIndex: number): boolean {
  const isLastRow = rowIndex === tpsBreakpoints.length - 1;
  return isLastRow || getElement(tpsBreakpoints, rowIndex) >= HIGH_LOAD_TPS_PCT;
}

interface ProposalInputs {
  /** The latest ride's trim at this cell; fractional if its map had other breakpoints. */
  riddenTrim: number;
  fittedChange: number;
  coverageSeconds: number;
  isHighLoad: boolean;
}

/** Applies the safety limits to a fitted change. */
export function proposeTrim(inputs: ProposalInputs): TrimProposal {
  const { riddenTrim, fittedChange, coverageSeconds, isHighLoad } = inputs;
  const canRemoveFuel = !isHighLoad || coverageSeconds >= COVERAGE.strongSeconds;
  const maxLoss = canRemoveFuel ? CHANGE_LIMITS.maxLoss : 0;
  const minTrim = Math.max(TRIM_RULE.min, Math.ceil(riddenTrim - maxLoss));
  const maxTrim = Math.min(TRIM_RULE.max, Math.floor(riddenTrim + CHANGE_LIMITS.maxGain));
  // Adding 0 turns -0 into 0.
  return {
    trim: clamp(Math.round(riddenTrim + fittedChange), minTrim, maxTrim) + 0,
    canRemoveFuel,
  };
}

/** Returns `cells` with every proposal applied. Applying them again changes nothing. */
export function applyProposals(cells: number[][], analyses: CellAnalysis[][]): number[][] {
  return mapCells(cells, (trim, position) => {
    const { proposal } = getCell(analyses, position);
    if (!proposal) return trim;
    return proposal.canRemoveFuel ? proposal.trim : Math.max(trim, proposal.trim);
  });
}

/** Applies the proposals of the selected cells, or of all cells if none is selected. */
export function applySelectedProposals(
  cells: number[][],
  analyses: CellAnalysis[][],
  selection: CellSelection,
): number[][] {
  const suggestedCells = applyProposals(cells, analyses);
  if (countSelectedCells(selection) === 0) return suggestedCells;
  return mapCells(selection, (isSelected, position) =>
    getCell(isSelected ? suggestedCells : cells, position),
  );
}
