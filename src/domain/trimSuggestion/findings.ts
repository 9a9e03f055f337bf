import sumBy from 'lodash/sumBy';
import type { CellAnalysis, CellReason } from './cellAnalysis';
import type { CondensedSession } from './condense/condensedSession';

/** Half the finest row step. */
const MAX_RESTING_TPS_PCT = 1;
/** "On target" needs this much riding in cells that are, and this share of all that can be tuned. */
const ON_TARGET = { minSeconds: 30, minShare: 0.8 };

/** In order of importance. */
const FINDINGS = [
  'leanUnderLoad',
  'leanPastMeasuring',
  'unresponsive',
  'richPastMeasuring',
  'changesSuggested',
  'closedLoop',
  'tooLittleData',
  'onTarget',
  'throttleRestsOpen',
  'noCoolantSensor',
] as const;

export type Finding = (typeof FINDINGS)[number];

/** Most important first, and never empty. `sessions` are oldest first. */
export function listFindings(cells: CellAnalysis[], sessions: CondensedSession[]): Finding[] {
  const hasReason = (reason: CellReason) => cells.some((cell) => cell.reason === reason);
  const sumSeconds = (...reasons: CellReason[]) =>
    sumBy(cells, (cell) => (reasons.includes(cell.reason) ? cell.coverageSeconds : 0));

  const leanUnderLoad = cells.some((cell) => cell.isLeanUnderLoad);
  const leanPastMeasuring = hasReason('leanPastMeasuring');
  const richPastMeasuring = hasReason('richPastMeasuring');
  const changesSuggested = cells.some(({ change }) => change !== 0);
  const needsAction = leanPastMeasuring || richPastMeasuring || changesSuggested;
  const tunableSeconds = sumSeconds('onTarget', 'removalWithheld', 'atTrimLimit', 'tooLittleData');
  const isMeasured =
    sumSeconds('onTarget') >= Math.max(ON_TARGET.minSeconds, ON_TARGET.minShare * tunableSeconds);

  const isFound: Record<Finding, boolean> = {
    leanUnderLoad,
    leanPastMeasuring,
    unresponsive: hasReason('unresponsive'),
    richPastMeasuring,
    changesSuggested,
    closedLoop: hasReason('closedLoop'),
    tooLittleData: !needsAction && !isMeasured,
    onTarget: !needsAction && !leanUnderLoad && isMeasured,
    throttleRestsOpen: (sessions.at(-1)?.restingTpsPct ?? 0) > MAX_RESTING_TPS_PCT,
    noCoolantSensor: sessions.some(({ hasCoolantSensor }) => !hasCoolantSensor),
  };
  return FINDINGS.filter((finding) => isFound[finding]);
}
