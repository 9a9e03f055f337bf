import { findNearestIndex } from '../fuelMap/interpolation';
import { getCell, type OperatingPoint } from '../fuelMap/trimTable';
import { findFault, judgeTune } from './judgeTune';
import type { VerdictInputs, TuneReport } from './sessionReport';
import type { Advice, Judgement, Verdict } from './verdict';

/** These ask nothing of the rider, so they would hide that the engine ran hot. */
const PASSIVE_VERDICTS: Verdict[] = ['onTarget', 'notEnoughData'];

const listLeanCells = ({ cells }: TuneReport) =>
  cells.flat().filter(({ isLeanUnderLoad }) => isLeanUnderLoad);

function findNearestCell({ axes, cells }: TuneReport, { rpm, tpsPct }: OperatingPoint) {
  return getCell(cells, {
    rowIndex: findNearestIndex(axes.tpsBreakpoints, tpsPct),
    columnIndex: findNearestIndex(axes.rpmBreakpoints, rpm),
  });
}

function chooseLeanAdvice(tune: TuneReport, worstPoint: OperatingPoint | undefined): Advice {
  const leanCells = listLeanCells(tune);
  const worstCells = worstPoint ? [findNearestCell(tune, worstPoint)] : leanCells;
  const isFuelAdded = worstCells.some(({ change }) => change > 0);
  return findFault([...worstCells, ...leanCells]) ?? (isFuelAdded ? 'addFuel' : 'leanUnexplained');
}

function judgeMixture({ session, tune }: VerdictInputs): Judgement {
  if (session.sampleCount === 0) return { verdict: 'notEnoughData', advice: 'noSamples' };
  if (tune) return judgeTune(tune);
  return { verdict: 'notEnoughData', advice: session.isDamaged ? 'damaged' : 'noTrimTable' };
}

/** Lean under load overrides all else, whether the warning detector or the analysis found it. */
export function judgeSession(inputs: VerdictInputs): Judgement {
  const { episodeGroups, tune } = inputs;
  const episodes = episodeGroups.map(({ worst }) => worst);
  const leanEpisode = episodes.find((episode) => episode.kind === 'lean');
  const hotEpisode = episodes.find((episode) => episode.kind === 'hot');
  const isOverheated = hotEpisode?.severity === 'danger';
  const { verdict, advice } = judgeMixture(inputs);

  if (leanEpisode ?? (tune && listLeanCells(tune).length > 0)) {
    const cautionVerdict = isOverheated ? 'leanAndOverheated' : 'leanUnderLoad';
    return {
      verdict: leanEpisode?.severity === 'danger' ? 'dangerouslyLean' : cautionVerdict,
      advice: tune ? chooseLeanAdvice(tune, leanEpisode) : advice,
    };
  }
  if (isOverheated) return { verdict: 'overheated', advice };
  return { verdict: hotEpisode && PASSIVE_VERDICTS.includes(verdict) ? 'hot' : verdict, advice };
}
