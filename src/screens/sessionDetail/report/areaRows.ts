import compact from 'lodash/compact';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { FINDING_MESSAGES } from '../../../constants/suggestionMessages';
import { describeUntestedRange } from '../../../constants/verdictMessages';
import {
  FAULTS,
  filterByState,
  isTested,
  type Fault,
  type ReportCell,
} from '../../../domain/report/reportCells';
import type { SessionReport, TuneReport } from '../../../domain/report/sessionReport';
import type { UserMessage } from '../../../utils/appError';
import { formatCount, formatRange } from '../../../utils/format';
import type { RowContent } from './ReportRow';
import { describeRejection, isEarlierFault } from './verdictText';

const FAULT_TITLES: Record<Fault, string> = {
  leanPastMeasuring: FINDING_MESSAGES.leanPastMeasuring.title,
  unresponsive: FINDING_MESSAGES.unresponsive.title,
  richPastMeasuring: FINDING_MESSAGES.richPastMeasuring.title,
  atTrimLimit: 'Off target at the trim limit',
};

/** Null if `cells` is empty. */
function describeArea(title: string, cells: ReportCell[], remark?: string): UserMessage | null {
  if (cells.length === 0) return null;
  const bounds = `${formatRange(map(cells, 'rpm'))} rpm, ${formatRange(map(cells, 'tpsPct'))} % throttle`;
  return { title, detail: compact([bounds, remark]).join('. ') };
}

function describeUntested(
  { advice, untestedRange }: SessionReport,
  cells: ReportCell[],
): UserMessage | null {
  const untestedCount = cells.length - cells.filter(isTested).length;
  if (!untestedRange || untestedCount === 0) return null;
  // An all-clear states its limits itself.
  const limitText = advice === 'keepMap' ? null : describeUntestedRange(untestedRange);
  return {
    title: limitText ?? 'Not tested everywhere',
    detail: `This ride says nothing about ${untestedCount} of ${cells.length} cells`,
  };
}

function describeUnconfirmed(cells: ReportCell[]): UserMessage | null {
  const cellCount = cells.filter(({ state }) => state === 'rich' || state === 'lean').length;
  if (cellCount === 0) return null;
  return {
    title: `${formatCount(cellCount, 'cell')} read off target`,
    detail: 'Too briefly or too slightly to change yet',
  };
}

/** Areas that are a danger or that tuning cannot fix. */
export function buildProblemRows({ episodeGroups }: SessionReport, tune: TuneReport): RowContent[] {
  const cells = tune.cells.flat();
  const hasLeanEpisode = episodeGroups.some(({ worst }) => worst.kind === 'lean');
  const leanCells = cells.filter(({ isLeanUnderLoad }) => isLeanUnderLoad && !hasLeanEpisode);
  const describeFault = (fault: Fault) =>
    describeArea(
      `${FAULT_TITLES[fault]}${isEarlierFault(fault, cells) ? ' on an earlier ride' : ''}`,
      cells.filter((cell) => cell.fault === fault),
    );
  return compact([describeArea('Runs lean', leanCells), ...FAULTS.map(describeFault)]).map(
    (message) => ({ ...message, tone: 'warning' }),
  );
}

/** What the verdict does not cover. */
export function buildLimitRows(report: SessionReport, tune: TuneReport): RowContent[] {
  const { advice } = report;
  const cells = tune.cells.flat();
  const rejection = describeRejection(tune);
  const messages = compact([
    advice === 'keepMap' && describeUnconfirmed(cells),
    describeUntested(report, cells),
    describeArea(
      'Closed loop, not counted',
      filterByState(cells, 'closedLoop'),
      'The stock ECU sets the mixture there.',
    ),
    describeArea('Switched off, not counted', filterByState(cells, 'rowOff')),
    tune.findings.includes('throttleRestsOpen') && FINDING_MESSAGES.throttleRestsOpen,
    !tune.hasCoolantSensor && FINDING_MESSAGES.noCoolantSensor,
    rejection,
  ]);
  return uniq(messages)
    .filter((message) => message !== rejection || advice !== 'samplesRejected')
    .map((message) => ({ ...message, tone: 'secondary' }));
}
