import lowerFirst from 'lodash/lowerFirst';
import meanBy from 'lodash/meanBy';
import { FINDING_MESSAGES, type SuggestionMessage } from '../../../constants/suggestionMessages';
import { REJECTION_MESSAGES } from '../../../constants/tuningMessages';
import { formatInUnit, type DisplayUnit } from '../../../domain/display/units';
import { listCellPositions } from '../../../domain/fuelMap/trimTable';
import type { CellAnalysis } from '../../../domain/trimSuggestion/cellAnalysis';
import type { CellReview } from '../../../domain/trimSuggestion/cellReview';
import type { Finding } from '../../../domain/trimSuggestion/findings';
import { listRejections } from '../../../domain/trimSuggestion/rejectionReasons';
import { MEASURABLE_AFR } from '../../../domain/trimSuggestion/thresholds';
import type { Tuning } from '../../../services/tuning/tuningStore';
import { formatCount, formatRange } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';

/** The mean sign of changes of which 90 % have one direction. */
const MIN_ONE_SIDED_SIGN = 0.8;

export function formatMeasuredMixture({ reason, measuredAfr }: CellAnalysis, unit: DisplayUnit) {
  return reason === 'leanPastMeasuring'
    ? `${Number(formatInUnit(MEASURABLE_AFR.leanLimit, unit))}+`
    : formatInUnit(measuredAfr, unit);
}

/** "3000–5000 rpm, 60–80 % throttle", or null if `finding` is not about one area of the map. */
function describeArea(finding: Finding, { cellAnalyses, appliedTable }: Tuning): string | null {
  if (finding === 'onTarget' || finding === 'tooLittleData') return null;
  const positions = listCellPositions(cellAnalyses, (cell) =>
    finding === 'leanUnderLoad' ? cell.isLeanUnderLoad : cell.reason === finding,
  );
  if (positions.length === 0) return null;
  const { rpmBreakpoints, tpsBreakpoints } = appliedTable;
  const rpms = positions.map(({ columnIndex }) => getElement(rpmBreakpoints, columnIndex));
  const tpsPcts = positions.map(({ rowIndex }) => getElement(tpsBreakpoints, rowIndex));
  return `${formatRange(rpms)} rpm, ${formatRange(tpsPcts)} % throttle`;
}

function getFindingTitle(finding: Finding, tuning: Tuning): string {
  const { title } = FINDING_MESSAGES[finding];
  if (finding === 'changesSuggested') {
    const changedCells = tuning.cellAnalyses.flat().filter(({ change }) => change !== 0);
    const meanSign = meanBy(changedCells, ({ change }) => Math.sign(change));
    if (Math.abs(meanSign) >= MIN_ONE_SIDED_SIGN)
      return `Needs ${meanSign > 0 ? 'more' : 'less'} fuel`;
  }
  const [rejection] = listRejections(tuning.rejectionCounts);
  return finding === 'tooLittleData' && rejection && rejection.sampleCount > tuning.usedSampleCount
    ? `${title}: ${lowerFirst(REJECTION_MESSAGES[rejection.reason].title)}`
    : title;
}

/** Null if the open map is the ridden one, apart from the suggested changes. */
export function describeDivergence(
  { session }: Tuning,
  reviews: CellReview[][],
): SuggestionMessage | null {
  const cellCount = reviews.flat().filter(({ isDiverged }) => isDiverged).length;
  if (cellCount === 0) return null;
  return {
    tone: 'warning',
    title: 'Not the map you rode',
    detail: `It differs in ${formatCount(cellCount, 'cell')} from the map of “${session.name}”. Suggested cells start from the map you rode and the others stay as they are here, which can undo your edits or another round of tuning.`,
  };
}

/** Most important first. */
export function describeFindings(tuning: Tuning): (SuggestionMessage & { finding: Finding })[] {
  return tuning.findings.map((finding) => {
    const { tone, detail } = FINDING_MESSAGES[finding];
    const area = describeArea(finding, tuning);
    const title = getFindingTitle(finding, tuning);
    return { finding, tone, title, detail: area === null ? detail : `At ${area}. ${detail}` };
  });
}

export function describeProgress(reviews: CellReview[][]): string {
  const cells = reviews.flat();
  const pendingCount = cells.filter(({ pendingChange }) => pendingChange !== 0).length;
  if (pendingCount > 0) return `${formatCount(pendingCount, 'cell')} to change`;
  const isApplied = cells.some(({ status }) => status === 'applied');
  return isApplied ? 'All changes applied' : 'No changes suggested';
}
