import { CONTROLLER_IDENTITY } from '../../../../dev/simulator/options';
import { writeMap } from '../../../../test/support/mapWrites';
import { recordSession } from '../../../../test/support/recording';
import { startReportApp } from '../../../../test/support/reportApp';
import { applyProposals } from '../../../domain/trimSuggestion/cellAnalysis';

const { serial: SERIAL } = CONTROLLER_IDENTITY;
const LEAN_CRUISE = [[90, { afr: 15.6 }]];

const findStep = ({ services }) => services.nextSteps.find(SERIAL);

async function reconnectWithOptions(app, options) {
  app.simulator.setOptions(options);
  await app.restart();
  await app.waitUntilLive();
}

async function writeSuggestion(app, sessionId) {
  const { request, analysis } = await app.services.sessionSuggester.load(sessionId);
  const cells = applyProposals(request.trimTable.cells, analysis.cellAnalyses);
  const tableHash = await app.services.repositories.trimTables.save({
    ...request.trimTable,
    cells,
  });
  await writeMap(app, { source: 'table', tableHash });
}

test('leads from calibration through a round of tuning', async () => {
  const { app, addSession } = await startReportApp({ tpsCalibration: null });
  expect((await findStep(app)).kind).toBe('calibrate');

  await reconnectWithOptions(app, { tpsCalibration: { closedRaw: 200, openRaw: 900 } });
  await addSession(LEAN_CRUISE, { serial: 'another' });
  expect((await findStep(app)).kind).toBe('recordBaseline');

  const sessionId = await addSession(LEAN_CRUISE);
  await addSession([]);
  expect(await findStep(app)).toMatchObject({ kind: 'seeReport', sessionId, storedVerdict: null });

  await writeSuggestion(app, sessionId);
  expect((await findStep(app)).kind).toBe('checkMap');
  expect(await app.services.sessionReports.load(sessionId)).toMatchObject({
    verdict: 'needsTuning',
    tune: { isMapInstalled: false, changeCount: 0 },
  });
});

test('has the verdict of a recorded ride before its report is opened', async () => {
  const { app } = await startReportApp();
  app.simulator.setOptions({ sensorOverrides: { rpm: 3000, coolantC: 130 } });

  await recordSession(app, () => app.time.advance(5000));
  await app.time.advance(100);

  expect((await findStep(app)).storedVerdict.verdict).toBe('overheated');
});

test('a new calibration asks for a new baseline, and blocks the old suggestion', async () => {
  const { app, addSession } = await startReportApp();
  const sessionId = await addSession(LEAN_CRUISE);

  await reconnectWithOptions(app, { tpsCalibration: { closedRaw: 260, openRaw: 900 } });

  expect((await findStep(app)).kind).toBe('checkSettings');
  expect(await app.services.sessionReports.load(sessionId)).toMatchObject({
    verdict: 'needsTuning',
    tune: { conflict: 'linkedCalibrationDiffers' },
  });
});

test('a dismissed step stays hidden across launches, until there is another', async () => {
  const { app, addSession } = await startReportApp();

  await app.services.nextSteps.dismiss(SERIAL, (await findStep(app)).id);
  await reconnectWithOptions(app, {});
  expect(await findStep(app)).toBeNull();

  await addSession(LEAN_CRUISE);
  expect((await findStep(app)).kind).toBe('seeReport');
});
