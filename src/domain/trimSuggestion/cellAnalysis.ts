import { getElement } from '../../utils/getElement';
import { countSelectedCells, type CellSelection } from '../fuelMap/editing/cellSelection';
import { getCell, HIGH_LOAD_TPS_PCT, mapCells } from '../fuelMap/trimTable';

/** Why a cell is left alone whatever its neighbours need. */
export type LockReason = 'rowOff' | 'leanPastMeasuring' | 'closedLoop' | 'unresponsive';

export type CellReason =
  | LockReason
  | 'changed'
  /** Has no readings of its own, and gains fuel with its neighbours. */
  | 'tapered'
  | 'onTarget'
  /** On target on average, but with lean episodes under load, which no trim explains. */
  | 'leanAtTimes'
  /** Reads rich, in too few readings to remove fuel. */
  | 'removalWithheld'
  /** Reads the sensor's rich limit, as a failed sensor does too. */
  | 'richPastMeasuring'
  | 'atTrimLimit'
  | 'tooLittleData'
  | 'notMeasured';

export type Mixture = 'rich' | 'onTarget' | 'lean';

interface TrimProposal {
  trim: number;
  /** False unless the cell's readings were rich: the proposal then never lowers an edited trim. */
  canRemoveFuel: boolean;
}

/** What the rides say about one cell. It does not depend on the trims being edited. */
export interface CellAnalysis {
  reason: CellReason;
  /** Null in a row that is switched off. */
  targetAfr: number | null;
  /** At a steady throttle, on the latest ride's map. Null without enough measurable readings. */
  measuredAfr: number | null;
  mixture: Mixture | null;
  /** Also true if only readings that cannot be fitted show it, such as a cold engine's. */
  isLeanUnderLoad: boolean;
  /** The usable riding for which this is the nearest cell. */
  coverageSeconds: number;
  /** Relative to the latest ride's map. */
  change: number;
  /** Null unless `reason` is `changed`, `tapered` or `onTarget`. */
  proposal: TrimProposal | null;
}

/** The last row applies up to full throttle, whatever its breakpoint. */
export function isHighLoadRow(tpsBreakpoints: number[], rowIndex: number): boolean {
  const isLastRow = rowIndex === tpsBreakpoints.length - 1;
  return isLastRow || getElement(tpsBreakpoints, rowIndex) >= HIGH_LOAD_TPS_PCT;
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
