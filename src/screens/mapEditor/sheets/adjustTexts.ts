import type { CellSelection } from '../../../domain/fuelMap/editing/cellSelection';
import type {
  AmountOperationKind,
  TableOperation,
} from '../../../domain/fuelMap/editing/tableOperations';
import type { TableAxes } from '../../../domain/fuelMap/trimTable';
import { formatRange } from '../../../utils/format';

export const KIND_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'percent', label: 'Percent' },
  { value: 'set', label: 'Set' },
  { value: 'interpolate', label: 'Interpolate' },
  { value: 'smooth', label: 'Smooth' },
] as const;

export const DIRECTION_OPTIONS = [
  { value: 'both', label: 'Both ways' },
  { value: 'rpm', label: 'Along RPM' },
  { value: 'tps', label: 'Along TPS' },
] as const;

export const AMOUNT_LABELS: Record<AmountOperationKind, string> = {
  add: 'Add to each trim',
  percent: 'Change the fuel delivered by',
  set: 'Set each trim to',
};

export const BLEND_DESCRIPTIONS = {
  interpolate:
    'Keeps the ends of the selection and fills the cells between them with an even slope.',
  smooth:
    'Softens peaks and dips by moving each cell halfway towards its neighbours. An even slope stays as it is.',
};

export const NO_CHANGE_TEXTS: Record<TableOperation['kind'], string> = {
  add: 'Nothing will change.',
  percent: 'Nothing will change: trims are whole numbers.',
  set: 'Nothing will change: the cells have this trim.',
  interpolate:
    'Nothing will change. It takes three or more adjacent cells that are not on an even slope.',
  smooth: 'Nothing will change: no selected cell is a peak or dip between two neighbours.',
};

/** The bounding box of `selection`, such as "4000–6000 rpm · 60 % TPS". */
export function describeExtent(axes: TableAxes, selection: CellSelection): string {
  const rpms = axes.rpmBreakpoints.filter((_rpm, index) => selection.some((row) => row[index]));
  const tpsPcts = axes.tpsBreakpoints.filter((_tpsPct, index) => selection[index]?.includes(true));
  return `${formatRange(rpms)} rpm · ${formatRange(tpsPcts)} % TPS`;
}
