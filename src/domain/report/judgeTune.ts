import type { Finding } from '../trimSuggestion/findings';
import { computeSharePct, MIN_SCORED_SECONDS, sumSeconds } from './mixtureScore';
import { FAULTS, filterByState, isScored, type Fault, type ReportCell } from './reportCells';
import type { TuneReport } from './sessionReport';
import type { Advice, Judgement } from './verdict';

const MIN_ON_TARGET_SHARE_PCT = 80;
/** Idling in the garage does not test a map. */
const MIN_OFF_IDLE_TPS_PCT = 5;
const PROBLEM_FINDINGS: Finding[] = ['leanUnderLoad', 'leanPastMeasuring', 'unresponsive'];

/** The most serious fault of `cells`. */
export const findFault = (cells: ReportCell[]): Fault | undefined =>
  FAULTS.find((fault) => cells.some((cell) => cell.fault === fault));

function explainMissingData({ mainRejection }: TuneReport, cells: ReportCell[]): Advice {
  if (mainRejection) return 'samplesRejected';
  const scoredSeconds = sumSeconds(cells.filter(isScored));
  const mainState = (['closedLoop', 'rowOff'] as const).find(
    (state) => sumSeconds(filterByState(cells, state)) > scoredSeconds,
  );
  return mainState ?? 'tooShort';
}

/** Judges the mixture of a ride that did not run lean under load. It follows the suggestion. */
export function judgeTune(tune: TuneReport): Judgement {
  const { findings, previousMap } = tune;
  const cells = tune.cells.flat();
  const offIdleCells = cells.filter(
    (cell) => isScored(cell) && cell.tpsPct >= MIN_OFF_IDLE_TPS_PCT,
  );
  const hasEnoughData = sumSeconds(offIdleCells) >= MIN_SCORED_SECONDS;
  const changedCells = cells.filter(({ change }) => change !== 0);
  const fault = findFault(cells);

  // Around such cells, each round would suggest further changes without ever converging.
  if (cells.some((cell) => cell.fault === 'unresponsive')) {
    return { verdict: 'needsInspection', advice: 'unresponsive' };
  }
  if (changedCells.some(isScored)) {
    return { verdict: previousMap?.comparison?.trend ?? 'needsTuning', advice: 'applyChanges' };
  }
  if (fault) return { verdict: 'needsInspection', advice: fault };
  if (!hasEnoughData) return { verdict: 'notEnoughData', advice: explainMissingData(tune, cells) };
  if (changedCells.length > 0) return { verdict: 'needsTuning', advice: 'applyEarlierChanges' };
  if (findings.some((finding) => PROBLEM_FINDINGS.includes(finding))) {
    return { verdict: 'notEnoughData', advice: 'retestEarlierProblem' };
  }
  return findings.includes('onTarget') && (computeSharePct(cells) ?? 0) >= MIN_ON_TARGET_SHARE_PCT
    ? { verdict: 'onTarget', advice: 'keepMap' }
    : { verdict: 'notEnoughData', advice: 'retestOffTarget' };
}
