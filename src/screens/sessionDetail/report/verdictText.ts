import compact from 'lodash/compact';
import { FINDING_MESSAGES } from '../../../constants/suggestionMessages';
import { REJECTION_MESSAGES, SESSION_CONFLICT_MESSAGES } from '../../../constants/tuningMessages';
import { describeUntestedRange } from '../../../constants/verdictMessages';
import { computeSharePct } from '../../../domain/report/mixtureScore';
import type { CellState, ReportCell } from '../../../domain/report/reportCells';
import type { SessionReport, TuneReport } from '../../../domain/report/sessionReport';
import type { Advice, Verdict } from '../../../domain/report/verdict';
import { formatUserMessage } from '../../../utils/appError';

const HOT_TEXT = 'Check the cooling. If this heat is normal here, raise the hot limit in Settings.';

const WARNING_TEXTS: Partial<Record<Verdict, string>> = {
  dangerouslyLean: 'This can damage the engine. Do not ride hard until it is fixed.',
  leanAndOverheated: 'This can damage the engine. Check the cooling before you ride again.',
  leanUnderLoad: 'Fix this before you ride hard.',
  overheated: HOT_TEXT,
  hot: HOT_TEXT,
  worse: 'The previous map ran closer to target.',
};

const ADVICE_TEXTS: Record<Advice, string> = {
  noSamples: 'The ride ended before the controller sent a reading.',
  damaged: 'The settings stored with this ride are damaged, so its map cannot be judged.',
  noTrimTable:
    'Its map cannot be judged: it was not read, or the controller’s settings changed on the way.',
  addFuel: 'The suggested changes add fuel there. If it comes back, check the fuel supply.',
  leanUnexplained: 'No trim is suggested there. Check the fuel supply and look for air leaks.',
  leanPastMeasuring:
    'Some cells are too lean to measure. Check the fuel supply and look for air leaks.',
  unresponsive:
    'In some cells the trim had no effect. Check the fuel supply and look for exhaust leaks.',
  richPastMeasuring: `Some cells are too rich to measure. ${FINDING_MESSAGES.richPastMeasuring.detail}`,
  atTrimLimit: 'Some cells are off target even at the largest trim, which points to a fault.',
  applyChanges: 'Write the suggested changes, then ride again to check them.',
  applyEarlierChanges: 'This ride adds no changes, but those from earlier rides are waiting.',
  keepMap: 'No change is needed where you rode.',
  retestEarlierProblem:
    'An earlier ride ran lean in cells that this one did not clear. See that ride’s report.',
  retestOffTarget: 'Some cells read off target, but not clearly enough to change. Ride them again.',
  closedLoop: 'The stock ECU set the mixture for most of this ride. Use more throttle next time.',
  rowOff: 'Most of this ride was in rows that you have switched off in Targets.',
  samplesRejected: 'Too little of this ride could be used.',
  tooShort: 'Too little riding to judge the map. Ride 15 minutes, with varied throttle and revs.',
};

const MIN_NEARLY_TUNED_SHARE_PCT = 90;

const ADVICE_WITH_CHANGES: Advice[] = ['addFuel', 'applyChanges', 'applyEarlierChanges'];

const FAULT_STATES: Partial<Record<Advice, CellState>> = {
  leanPastMeasuring: 'lean',
  richPastMeasuring: 'rich',
};

/** True if `fault` is a reading past measuring that only the pooled earlier rides show. */
export function isEarlierFault(fault: Advice, cells: ReportCell[]): boolean {
  const state = FAULT_STATES[fault];
  return state !== undefined && !cells.some((cell) => cell.fault === fault && cell.state === state);
}

export function describeRejection({ mainRejection, hasCoolantSensor }: TuneReport) {
  if (mainRejection === 'engineCold' && !hasCoolantSensor) return FINDING_MESSAGES.noCoolantSensor;
  return mainRejection && REJECTION_MESSAGES[mainRejection];
}

function describeCause(advice: Advice, tune: TuneReport): string {
  if (isEarlierFault(advice, tune.cells.flat())) {
    return `Some cells were too ${FAULT_STATES[advice]} to measure on an earlier ride. Make sure that the cause is fixed.`;
  }
  const rejection = advice === 'samplesRejected' && describeRejection(tune);
  return rejection ? formatUserMessage(rejection) : ADVICE_TEXTS[advice];
}

/** Advice about changes holds only while the bike is set up as it was on the ride. */
function describeAdvice(advice: Advice, tune: TuneReport | null): string {
  if (!tune) return ADVICE_TEXTS[advice];
  const { conflict, isMapInstalled, changeCount } = tune;
  if (!ADVICE_WITH_CHANGES.includes(advice)) {
    const text = describeCause(advice, tune);
    return isMapInstalled ? text : `${text} The bike has another map now.`;
  }
  if (!isMapInstalled && changeCount === 0) return 'The map on the bike already has its changes.';
  if (conflict) return formatUserMessage(SESSION_CONFLICT_MESSAGES[conflict]);
  return isMapInstalled
    ? ADVICE_TEXTS[advice]
    : 'The bike has another map now, so this ride’s changes may undo later tuning.';
}

export function explainVerdict({ verdict, advice, tune, untestedRange }: SessionReport): string {
  const limitText = advice === 'keepMap' && untestedRange && describeUntestedRange(untestedRange);
  const sharePct = (tune && computeSharePct(tune.cells.flat())) ?? 0;
  const isTuning = verdict === 'needsTuning' || verdict === 'closer';
  return compact([
    WARNING_TEXTS[verdict],
    isTuning && sharePct >= MIN_NEARLY_TUNED_SHARE_PCT && 'Nearly there.',
    describeAdvice(advice, tune),
    limitText && `${limitText}.`,
  ]).join(' ');
}
