export const createTable = (trim = 0) => ({
  rpmBreakpoints: [2000, 4000, 6000, 8000],
  tpsBreakpoints: [0, 20, 60],
  cells: Array.from({ length: 3 }, () => Array(4).fill(trim)),
});

const CRUISE = { rpm: 4000, tpsPct: 20, afr: 13.7, coolantC: 85, intakeC: 30, batteryV: null };

/** Joins `[seconds, values]` segments at 10 Hz. The AFR alternates by ±0.01 unless `isAfrConstant`. */
export function buildSamples(...segments) {
  return segments
    .flatMap(([seconds, values]) => Array(Math.round(seconds * 10)).fill({ ...CRUISE, ...values }))
    .map(({ afr, isAfrConstant, ...values }, index) => ({
      ...values,
      t: index * 100,
      afr: afr === null || isAfrConstant ? afr : afr + (index % 2 ? 0.01 : -0.01),
    }));
}
