import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import round from 'lodash/round';
import upperFirst from 'lodash/upperFirst';
import type { NoticeProps } from '../../components/feedback/Notice';
import {
  formatGridSize,
  haveSameGridSize,
  type TableAxes,
  type TrimTable,
} from '../../domain/fuelMap/trimTable';
import { arePlausibleAxes } from '../../domain/mapCsv/table/axisValues';
import type { ImportPreview } from '../../services/fuelMap/mapImporter';
import { formatCount, formatRange, formatSigned } from '../../utils/format';

export function formatTrimRange({ cells }: TrimTable): string {
  const formatTrim = (trim = 0) => formatSigned(round(trim, 1));
  return `${formatTrim(min(cells.flat()))} to ${formatTrim(max(cells.flat()))} %`;
}

export function formatAxis(breakpoints: number[], unitSymbol: string): string {
  const range = formatRange(breakpoints.map((breakpoint) => round(breakpoint, 1)));
  return `${range} ${unitSymbol} · ${formatCount(breakpoints.length, 'step')}`;
}

export function describeResult({ table, conversion }: ImportPreview): string {
  if (!conversion) return `${formatGridSize(table)}, with every value unchanged.`;
  const { points, rpm, tpsPct } = conversion.largestDifference;
  const difference =
    round(points, 1) === 0
      ? 'Largest difference: none.'
      : `Largest difference: ${formatCount(round(points, 1), 'point')}, at ${round(rpm)} rpm and ${round(tpsPct, 1)} % throttle.`;
  return `Converted to your controller’s ${formatGridSize(table)} grid, in whole numbers. ${difference}`;
}

function describeUncoveredCells({ reading, table, conversion }: ImportPreview): NoticeProps | null {
  if (!conversion?.uncoveredCellCount) return null;
  function listGaps(axisName: keyof TableAxes, unitText: string) {
    const breakpoints = reading.table[axisName];
    const [first, last] = [Math.min(...breakpoints), Math.max(...breakpoints)];
    return compact([
      table[axisName].some((value) => value < first) && `below ${round(first, 1)} ${unitText}`,
      table[axisName].some((value) => value > last) && `above ${round(last, 1)} ${unitText}`,
    ]);
  }
  const gaps = [...listGaps('rpmBreakpoints', 'rpm'), ...listGaps('tpsBreakpoints', '% throttle')];
  return {
    tone: 'warning',
    title: `The table does not reach ${formatCount(conversion.uncoveredCellCount, 'cell')}`,
    detail: `${upperFirst(gaps.join(' and '))}, fuel added at its edge carries on, and no fuel is removed.`,
  };
}

export function listNotices(preview: ImportPreview): NoticeProps[] {
  const { reading, table, controllerTable, violation } = preview;
  return compact<NoticeProps>([
    violation && {
      tone: 'danger',
      title: 'Connect your controller first',
      detail: `${violation.message} Once Mainjet knows your controller’s grid, import this table again and it is converted to fit.`,
    },
    // An export is imported whatever its axes.
    !arePlausibleAxes(reading.table) && {
      tone: 'warning',
      title: 'These axes are unusual for an engine',
      detail: 'Check the RPM and throttle ranges before you write this map.',
    },
    controllerTable &&
      !haveSameGridSize(table, controllerTable) && {
        tone: 'secondary',
        title: `Your controller’s grid is ${formatGridSize(controllerTable)}`,
        detail: 'An exported map keeps its own. You can convert a copy when you write it.',
      },
    describeUncoveredCells(preview),
  ]);
}
