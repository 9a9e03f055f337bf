import {
  createSelectionState,
  findSelectedLine,
  reduceSelection,
  selectOperatingPoint,
} from '../cellSelection';

const INITIAL_STATE = createSelectionState(Array(3).fill(Array(4).fill(0)));

const pressCell = (rowIndex, columnIndex) => ({
  type: 'pressCell',
  position: { rowIndex, columnIndex },
});
const startRectangle = (rowIndex, columnIndex) => ({
  ...pressCell(rowIndex, columnIndex),
  type: 'startRectangle',
});
const setTool = (tool) => ({ type: 'setTool', tool });
const toggleRow = (index) => ({ type: 'toggleLine', line: { indexKey: 'rowIndex', index } });
const toggleColumn = (index) => ({ type: 'toggleLine', line: { indexKey: 'columnIndex', index } });

const reduceActions = (actions) => actions.reduce(reduceSelection, INITIAL_STATE);
const formatSelection = ({ selection }) =>
  selection.map((row) => row.map((isSelected) => (isSelected ? 'x' : '.')).join('')).join(' ');

test.each([
  [
    'toggles single cells',
    [setTool('cell'), pressCell(0, 3), pressCell(2, 1), pressCell(0, 3)],
    '.... .... .x..',
  ],
  [
    'selects a rectangle from any corner',
    [setTool('rectangle'), pressCell(2, 1), pressCell(1, 3)],
    '.... .xxx .xxx',
  ],
  [
    'adds a second rectangle',
    [startRectangle(0, 0), pressCell(0, 1), startRectangle(2, 1), pressCell(2, 3)],
    'xx.. .... .xxx',
  ],
  [
    'ignores the release of a long press',
    [startRectangle(0, 0), pressCell(0, 0), pressCell(1, 1)],
    'xx.. xx.. ....',
  ],
  [
    'drops an unfinished rectangle’s anchor when a row is selected',
    [startRectangle(0, 0), toggleRow(1), pressCell(2, 3)],
    'x... xxxx ...x',
  ],
  ['combines a row and a column', [toggleRow(1), toggleColumn(3)], '...x xxxx ...x'],
  ['deselects a fully selected column', [{ type: 'toggleAll' }, toggleColumn(0)], '.xxx .xxx .xxx'],
])('%s', (_title, actions, expectedSelection) => {
  const state = reduceActions(actions);
  expect(formatSelection(state)).toBe(expectedSelection);
  expect(state.openCell).toBeNull();
});

test('outside multi-select, opens and outlines the first cell pressed', () => {
  const state = reduceActions([pressCell(1, 2), pressCell(0, 0)]);
  expect(state.openCell).toEqual({ rowIndex: 1, columnIndex: 2 });
  expect(formatSelection(state)).toBe('.... ..x. ....');
});

test.each([
  ['the line selected last', [toggleRow(0), toggleColumn(2)], toggleColumn(2).line],
  ['the row of a partial selection', [startRectangle(1, 0), pressCell(1, 2)], toggleRow(1).line],
  ['the row that remains', [toggleRow(0), toggleRow(1), toggleRow(1)], toggleRow(0).line],
  ['no line for one cell', [setTool('cell'), pressCell(1, 1)], null],
  ['no line for a block', [startRectangle(0, 0), pressCell(1, 1)], null],
])('findSelectedLine returns %s', (_title, actions, expectedLine) => {
  expect(findSelectedLine(reduceActions(actions))).toEqual(expectedLine);
});

test.each([
  [2500, 30, '.xx. .xx. ....'],
  [2000, 70, '.... .x.. .x..'],
  [9000, 100, '.... .... ...x'],
])('selects the cells behind %d rpm at %d % throttle', (rpm, tpsPct, expectedSelection) => {
  const table = {
    rpmBreakpoints: [1000, 2000, 3000, 4000],
    tpsBreakpoints: [0, 50, 100],
    cells: Array(3).fill(Array(4).fill(0)),
  };
  expect(formatSelection(selectOperatingPoint(table, { rpm, tpsPct }))).toBe(expectedSelection);
});

test('clear ends multi-select', () => {
  expect(reduceActions([toggleRow(0), startRectangle(1, 1), { type: 'clear' }])).toEqual(
    INITIAL_STATE,
  );
});
