import range from 'lodash/range';
import { suggestTrims } from '../suggestTrims';
import { getDefaultTargetAfr } from '../targetAfr';

const RPM_BREAKPOINTS = range(1000, 12_001, 1000);
const TPS_BREAKPOINTS = [0, 2, 5, 10, 20, 40, 60, 80, 100];

export const SAMPLE_RATES_HZ = [2, 5, 10, 20];

export const createTable = (trim = 0) => ({
  rpmBreakpoints: RPM_BREAKPOINTS,
  tpsBreakpoints: TPS_BREAKPOINTS,
  cells: TPS_BREAKPOINTS.map(() => RPM_BREAKPOINTS.map(() => trim)),
});

const CRUISE = { rpm: 4000, tpsPct: 20, afr: 13.7, coolantC: 85, intakeC: 30, batteryV: null };

/** A `[start, end]` pair is a ramp, and a function receives the sample's index. */
function evaluateSegmentValue(value, index, count) {
  if (typeof value === 'function') return value(index);
  return Array.isArray(value) ? value[0] + ((value[1] - value[0]) * index) / count : value;
}

/** Joins `[seconds, values]` segments. The AFR alternates by ±0.01 unless `isAfrConstant`. */
export function buildSamples(segments, { sampleRateHz = 10, sensorDelayMs = 0 } = {}) {
  const rows = segments.flatMap(([seconds, values]) => {
    const count = Math.max(1, Math.round(seconds * sampleRateHz));
    const segment = { ...CRUISE, ...values };
    return range(count).map((index) => ({
      ...segment,
      rpm: evaluateSegmentValue(segment.rpm, index, count),
      tpsPct: evaluateSegmentValue(segment.tpsPct, index, count),
      afr: evaluateSegmentValue(segment.afr, index, count),
    }));
  });
  const delayCount = Math.round((sensorDelayMs * sampleRateHz) / 1000);
  return rows.map((row, index) => {
    const { afr, isAfrConstant } = rows[Math.max(0, index - delayCount)];
    return {
      ...row,
      t: (index * 1000) / sampleRateHz,
      afr: afr === null || isAfrConstant ? afr : afr + (index % 2 ? 0.01 : -0.01),
    };
  });
}

export const createSession = (segments, { trim = 0, ...options } = {}) => ({
  trimTable: createTable(trim),
  samples: buildSamples(segments, options),
});

/** Suggests on the last session's table with the default targets, unless `overrides` says otherwise. */
export async function computeSuggestion(sessions, overrides = {}) {
  const trimTable = overrides.trimTable ?? sessions.at(-1)?.trimTable ?? createTable();
  const targetAfrByRow = trimTable.tpsBreakpoints.map(getDefaultTargetAfr);
  const result = await suggestTrims({ trimTable, sessions, targetAfrByRow, ...overrides });
  return {
    ...result,
    changes: result.cellAnalyses.flat().flatMap(({ change }) => change || []),
    getCell(rpm, tpsPct) {
      const rowIndex = trimTable.tpsBreakpoints.indexOf(tpsPct);
      const columnIndex = trimTable.rpmBreakpoints.indexOf(rpm);
      const trim = result.cells[rowIndex][columnIndex];
      return { ...result.cellAnalyses[rowIndex][columnIndex], trim };
    },
  };
}
