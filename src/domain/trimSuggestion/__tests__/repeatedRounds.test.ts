import { interpolateTrim } from '../../fuelMap/interpolation';
import { buildSamples, createSession, createTable, computeSuggestion } from './sessionBuilder';

const SELECTIONS = {
  'all rides': (sessions) => computeSuggestion(sessions),
  'the latest ride and its history': (sessions) =>
    computeSuggestion(sessions.slice(-1), { earlierSessions: sessions.slice(0, -1) }),
  'the latest ride alone': (sessions) => computeSuggestion(sessions.slice(-1)),
};

/** Tunes for six rounds. `getSegments` receives the table of each ride. */
async function runTuningRounds(selectionName, getSegments) {
  const sessions = [];
  let result = { cells: createTable().cells };
  while (sessions.length < 6) {
    const trimTable = { ...createTable(), cells: result.cells };
    sessions.push({ trimTable, samples: buildSamples(getSegments(trimTable)) });
    result = await SELECTIONS[selectionName](sessions);
  }
  return result;
}

/** `getAfr` receives the trim of the cell. */
async function tuneCell(selectionName, { rpm, tpsPct }, getAfr) {
  const { getCell } = await runTuningRounds(selectionName, (trimTable) => {
    const afr = getAfr(interpolateTrim(trimTable, rpm, tpsPct));
    return [[20, { rpm, tpsPct, afr: (index) => afr + 0.3 * Math.sin(index) }]];
  });
  return getCell(rpm, tpsPct);
}

describe.each(Object.keys(SELECTIONS))('six rounds from %s', (selectionName) => {
  test('leave a closed-loop cell alone', async () => {
    const cell = await tuneCell(selectionName, { rpm: 3000, tpsPct: 20 }, () => 14.7);
    expect(cell).toMatchObject({ trim: 0, reason: 'closedLoop' });
  });

  test('do not make a cell lean to correct rich riding beside its breakpoint', async () => {
    const { getCell } = await runTuningRounds(selectionName, (trimTable) => {
      const afr = (13 * 90) / (100 + interpolateTrim(trimTable, 6400, 88));
      return [[30, { rpm: 6400, tpsPct: 88, afr }]];
    });
    expect(getCell(6000, 80).trim).toBeLessThanOrEqual(-8);
    expect(getCell(6000, 80).trim).toBeGreaterThanOrEqual(-13);
  });

  test('bring a very rich cell to its target', async () => {
    const getAfr = (trim) => (13 * 80) / (100 + trim);
    const cell = await tuneCell(selectionName, { rpm: 6000, tpsPct: 80 }, getAfr);
    expect(cell).toMatchObject({ trim: -20, reason: 'onTarget' });
  });

  test('bring a very lean cell to its target', async () => {
    const getAfr = (trim) => (13.7 * 126) / (100 + trim);
    const cell = await tuneCell(selectionName, { rpm: 3000, tpsPct: 20 }, getAfr);
    expect(cell).toMatchObject({ trim: 26, reason: 'onTarget' });
  });
});

describe.each(Object.keys(SELECTIONS).slice(0, 2))('with %s, fuel is added only once', (name) => {
  test.each([
    ['an exhaust leak', { rpm: 2000, tpsPct: 5 }, 16, 15, 'unresponsive'],
    ['fuel starvation', { rpm: 9000, tpsPct: 100 }, 14.3, 10, 'unresponsive'],
    ['a closed loop that reads 14.4', { rpm: 4000, tpsPct: 10 }, 14.4, 5, 'closedLoop'],
  ])('to %s', async (_fault, point, afr, trim, reason) => {
    const cell = await tuneCell(name, point, () => afr);
    expect(cell).toMatchObject({ trim, reason });
    expect(cell.measuredAfr).toBeCloseTo(afr, 1);
  });
});

test('fuel starvation that short pulls cross gets one round of fuel in total', async () => {
  const pull = [3, { rpm: [6500, 10_500], tpsPct: 100, afr: 15.3 }];
  const { cells, findings } = await runTuningRounds('all rides', () => [pull]);
  expect(Math.max(...cells.flat())).toBeLessThanOrEqual(15);
  expect(findings).toEqual(['leanUnderLoad', 'unresponsive', 'tooLittleData']);
});

test('a sensor that reads rich whatever the trim removes one round of fuel in total', async () => {
  const pull = [3, { rpm: [6500, 10_500], tpsPct: 100, afr: 11.6 }];
  const { cells } = await runTuningRounds('all rides', () => [[5], pull, [5], pull]);
  expect(Math.min(...cells.flat())).toBe(-8);
});

test.each(Object.keys(SELECTIONS))(
  'the edge of a closed loop gains at most 8 from %s',
  async (name) => {
    const { getCell } = await runTuningRounds(name, (trimTable) => [
      [30, { tpsPct: 18, afr: (index) => 14.7 + 0.3 * Math.sin(index) }],
      [120, { tpsPct: 27, afr: (13.6 * 116) / (100 + interpolateTrim(trimTable, 4000, 27)) }],
    ]);
    expect(getCell(4000, 20)).toMatchObject({ trim: 8, reason: 'closedLoop' });
  },
);

const createLoadSession = (seconds, trim, afr) =>
  createSession([[seconds, { tpsPct: 80, afr }]], { trim });

test('an engine that turns lean after it was tuned gains fuel again', async () => {
  const { getCell } = await computeSuggestion([
    createLoadSession(60, 0, 13.8),
    createLoadSession(60, 6, 13),
    createLoadSession(60, 6, 14.2),
  ]);
  expect(getCell(4000, 80)).toMatchObject({ change: 10, reason: 'changed' });
});

test('a cell that was not ridden again gains no second round from the same readings', async () => {
  const { getCell } = await computeSuggestion([
    createSession([[30, { rpm: 4000, afr: 17.3 }]]),
    createSession([[30, { rpm: 6000, afr: 14.2 }]], { trim: 15 }),
    createSession([[30, { rpm: 6000, afr: 16 }]], { trim: 15 }),
  ]);
  expect(getCell(4000, 20).change).toBe(0);
  expect(getCell(6000, 20).change).toBeGreaterThanOrEqual(8);
});

test('without a history, an exhaust leak stops once no trim could reach the target', async () => {
  const cell = await tuneCell('the latest ride alone', { rpm: 2000, tpsPct: 5 }, () => 16);
  expect(cell).toMatchObject({ trim: 30, reason: 'unresponsive' });
});

test('a repaired fault is no longer reported, and its fuel is removed again', async () => {
  const sessions = [
    createLoadSession(30, 0, 19),
    createLoadSession(30, 0, 15),
    createLoadSession(30, 15, 15),
    createLoadSession(30, 15, 11.3),
  ];
  const { getCell, findings } = await computeSuggestion(sessions);
  expect(getCell(4000, 80).change).toBe(-8);
  expect(findings).toEqual(['changesSuggested']);
});
