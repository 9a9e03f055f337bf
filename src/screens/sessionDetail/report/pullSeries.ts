import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import meanBy from 'lodash/meanBy';
import type { Series } from '../../../domain/recording/charts/series';
import type { Pull } from '../../../domain/recording/pulls';
import { interpolateTarget, type StoredTarget } from '../../../domain/trimSuggestion/rowTargets';
import { roundOutward } from '../charts/panels';

const AXIS_STEP = { rpm: 1000, afr: 1 };
const MEAN_STEP_RPM = 500;
/** Keeps the noise of a tuned engine from filling the plot. */
const TARGET_MARGIN_AFR = 0.5;

type Curve = Pull['curve'];

/** The line breaks where no pull has a reading. */
function buildMeanSeries(points: Curve): Series {
  const steps = groupBy(points, ({ rpm }) => Math.floor(rpm / MEAN_STEP_RPM));
  return Object.entries(steps).flatMap(([stepIndex, step]) => {
    const point = { t: meanBy(step, 'rpm'), value: meanBy(step, 'afr') };
    return Number(stepIndex) + 1 in steps ? [point] : [point, null];
  });
}

/** The lines of the pull chart, with RPM as `t`. Null if `pulls` have no reading. */
export function buildPullPlot(pulls: Pull[], previousPulls: Pull[], targets: StoredTarget[]) {
  const currentPoints = pulls.flatMap(({ curve }) => curve);
  if (currentPoints.length === 0) return null;
  const previousPoints = previousPulls.flatMap(({ curve }) => curve);
  const points = [...currentPoints, ...previousPoints];
  const targetPoints = points.map((point) => ({
    ...point,
    afr: interpolateTarget(targets, point.tpsPct).afr,
  }));
  const targetBounds = targetPoints.flatMap(({ afr }) => [
    afr - TARGET_MARGIN_AFR,
    afr + TARGET_MARGIN_AFR,
  ]);
  return {
    rpmRange: roundOutward(map(points, 'rpm'), AXIS_STEP.rpm),
    afrRange: roundOutward([...map(points, 'afr'), ...targetBounds], AXIS_STEP.afr),
    individual: pulls.flatMap(({ curve }) => [
      ...curve.map(({ rpm, afr }) => ({ t: rpm, value: afr })),
      null,
    ]),
    current: buildMeanSeries(currentPoints),
    previous: buildMeanSeries(previousPoints),
    target: buildMeanSeries(targetPoints),
  };
}
