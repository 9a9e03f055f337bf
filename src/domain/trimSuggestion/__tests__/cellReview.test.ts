import { reviewCells } from '../cellReview';

const RIDDEN_TRIM = 4;
const LEAN = { reason: 'changed', change: 6, proposal: { trim: 10, canRemoveFuel: false } };
const RICH = { reason: 'changed', change: -3, proposal: { trim: 1, canRemoveFuel: true } };
const ON_TARGET = { reason: 'onTarget', change: 0, proposal: { trim: 4, canRemoveFuel: false } };
const WITHHELD = { reason: 'removalWithheld', change: 0, proposal: null };

test.each([
  ['needsMoreFuel', 4, LEAN, 6, false],
  ['needsMoreFuel', 0, LEAN, 10, true],
  ['applied', 10, LEAN, 0, false],
  ['editKept', 12, LEAN, 0, true],
  ['needsLessFuel', 4, RICH, -3, false],
  ['onTarget', 4, ON_TARGET, 0, false],
  ['reverted', 0, ON_TARGET, 4, true],
  ['editKept', 9, ON_TARGET, 0, true],
  ['removalWithheld', 4, WITHHELD, 0, false],
  ['removalWithheld', 0, WITHHELD, 0, true],
])('the status is %s at a trim of %d', (status, trim, analysis, pendingChange, isDiverged) => {
  const sessionAnalysis = { cellAnalyses: [[analysis]], appliedTable: { cells: [[RIDDEN_TRIM]] } };
  expect(reviewCells([[trim]], sessionAnalysis)).toMatchObject([
    [{ status, pendingChange, isDiverged }],
  ]);
});
