import { MIXTURE_UNITS } from '../../display/units';
import { getTargetAfrByRow, resolveRowTargets } from '../rowTargets';
import { createTargetDraft, parseTargetDraft } from '../targetDraft';

const createTarget = (tpsPct, afr, isEnabled = true) => ({ tpsPct, afr, isEnabled });
const resolveAfrs = (storedTargets, tpsBreakpoints) =>
  getTargetAfrByRow(resolveRowTargets(storedTargets, tpsBreakpoints));

test('without stored targets each row has its default', () => {
  expect(resolveAfrs([], [0, 40, 60, 100])).toEqual([13.7, 13.4, 13.2, 13]);
});

test('stored targets carry over to other breakpoints', () => {
  const storedTargets = [
    createTarget(0, 14.2, false),
    createTarget(10, 14.2),
    createTarget(20, 13),
  ];
  expect(resolveAfrs(storedTargets, [2, 10, 15, 40])).toEqual([null, 14.2, 13.6, 13.4]);
});

test('the defaults of a coarse map leave the defaults of a fine one unchanged', () => {
  const tpsBreakpoints = [0, 20, 40, 60, 80, 100];
  expect(resolveAfrs(resolveRowTargets([], [0, 100]), tpsBreakpoints)).toEqual(
    resolveAfrs([], tpsBreakpoints),
  );
});

test('a cruising target is limited where its row becomes the last one', () => {
  expect(resolveAfrs([createTarget(20, 14.7)], [0, 20])).toEqual([13.7, 14]);
});

test.each([
  ['afr', 0, '14,7', { value: { afr: 14.7 } }],
  ['afr', 0, '15.1', { message: 'Enter a number from 11 to 15.' }],
  ['afr', 1, '14.7', { message: 'Enter a number from 11 to 14.' }],
  ['afr', 1, '', { isValid: false }],
  ['lambda', 0, '1', { value: { afr: 14.7 } }],
  ['lambda', 0, '0.93', { value: { afr: 13.7 } }],
  ['lambda', 1, '13', { message: 'Enter a number from 0.75 to 0.95.' }],
])('in %s, row %d parses "%s" as %j', (afrMode, rowIndex, text, expectedResult) => {
  const unit = MIXTURE_UNITS[afrMode];
  const draft = createTargetDraft(resolveRowTargets([], [0, 100])[rowIndex], unit);
  expect(parseTargetDraft({ ...draft, text }, unit)).toMatchObject(expectedResult);
});

test('invalid text in a disabled row keeps its previous target', () => {
  const draft = { ...resolveRowTargets([], [0])[0], isEnabled: false, text: '1' };
  expect(parseTargetDraft(draft, MIXTURE_UNITS.afr).value).toMatchObject({
    afr: 13.7,
    isEnabled: false,
  });
});
