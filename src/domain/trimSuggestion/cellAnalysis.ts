import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../utils/getElement';
import { countSelectedCells, type CellSelection } from '../fuelMap/editing/cellSelection';
import {
  getCell,
  HIGH_LOAD_TPS_PCT,
  mapCells,
  TRIM_RULE,
  type CellPosition,
} from '../fuelMap/trimTable';
import { CHANGE_LIMITS, COVERAGE } from './thresholds';

interface TrimProposal {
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

type CellTotals = ReturnType<typeof createCellTotals>;

/** Sums over the observations, each weighted by its duration and the cell's share of it. */
export function createCellTotals() {
  return { seconds: 0, highLoadSeconds: 0, afrSeconds: 0, changeSeconds: 0 };
}

const sliceAround = <Element>(elements: Element[], index: number) =>
  elements.slice(Math.max(0, index - 1), index + 2);

/** The cell at `position` and up to eight cells around it. */
export function getNeighborhood<Cell>(cells: Cell[][], position: CellPosition): Cell[] {
  return sliceAround(cells, position.rowIndex).flatMap((row) =>
    sliceAround(row, position.columnIndex),
  );
}

/** The last row applies up to full throttle, whatever its breakpoint. */
export function isHighLoadRow(tpsBreakpoints: number[], rowIndex: number): boolean {
  const isLastRow = rowIndex === tpsBreakpoints.length - 1;
  return isLastRow || getElement(tpsBreakpoints, rowIndex) >= HIGH_LOAD_TPS_PCT;
}

interface ProposalInputs {
  /** The latest ride's trim at this cell; fractional if its map had other breakpoints. */
  appliedTrim: number;
  fittedChange: number;
  totals: CellTotals;
  neighborhood: CellTotals[];
  isInHighLoadRow: boolean;
}

/** At the edge of the data the fit extrapolates, so a cell there loses no more than was measured nearby. */
function getMaxLoss({ totals, neighborhood }: ProposalInputs): number {
  if (totals.seconds >= COVERAGE.minRemovalSeconds) return CHANGE_LIMITS.maxDecrease;
  const measuredLosses = neighborhood
    .filter(({ seconds }) => seconds >= COVERAGE.minSeconds)
    .map(({ seconds, changeSeconds }) => Math.round(-changeSeconds / seconds));
  return clamp(Math.max(...measuredLosses), 0, CHANGE_LIMITS.maxDecrease);
}

/** Applies the safety limits to a fitted change. */
function proposeTrim(inputs: ProposalInputs): TrimProposal {
  const { appliedTrim, fittedChange, totals, isInHighLoadRow } = inputs;
  // A short pull must not remove fuel through the row just below half throttle either.
  const isHighLoad = isInHighLoadRow || totals.highLoadSeconds > totals.seconds / 2;
  const canRemoveFuel = !isHighLoad || totals.seconds >= COVERAGE.minRemovalSeconds;
  const maxDecrease = canRemoveFuel ? getMaxLoss(inputs) : 0;
  const minTrim = Math.max(TRIM_RULE.min, Math.ceil(appliedTrim - maxDecrease));
  const maxTrim = Math.min(TRIM_RULE.max, Math.floor(appliedTrim + CHANGE_LIMITS.maxIncrease));
  // Adding 0 turns -0 into 0.
  return {
    trim: clamp(Math.round(appliedTrim + fittedChange), minTrim, maxTrim) + 0,
    canRemoveFuel,
  };
}

export function analyzeCell(inputs: ProposalInputs): CellAnalysis {
  const { seconds: coverageSeconds, afrSeconds } = inputs.totals;
  const hasSupport =
    coverageSeconds >= COVERAGE.minSeconds &&
    sumBy(inputs.neighborhood, 'seconds') >= COVERAGE.minNeighborhoodSeconds;
  if (!hasSupport) return { coverageSeconds, measuredAfr: null, proposal: null };
  return {
    coverageSeconds,
    measuredAfr: afrSeconds / coverageSeconds,
    proposal: proposeTrim(inputs),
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
