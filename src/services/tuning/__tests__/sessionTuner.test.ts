import meanBy from 'lodash/meanBy';
import sum from 'lodash/sum';
import { writeMap } from '../../../../test/support/mapWrites';
import { recordSession, startRecording } from '../../../../test/support/recording';
import { startConnectedApp } from '../../../../test/support/testApp';
import { listTrimChanges, mapCells } from '../../../domain/fuelMap/trimTable';
import { getDefaultTargetAfr } from '../../../domain/trimSuggestion/targetAfr';

const FRAMES_PER_MINUTE = 20 * 60;

async function setEngineMode(app, engineMode) {
  app.simulator.setOptions({ engineMode });
  await app.time.advance(1000);
}

async function recordMinutes(app, minuteCount) {
  await setEngineMode(app, 'ride');
  return recordSession(app, () => {
    app.simulator.sendBurst(minuteCount * FRAMES_PER_MINUTE);
    return app.time.advance(100);
  });
}

async function openControllerMap({ services, time }) {
  services.mapEditor.open(await time.waitFor(services.mapLibrary.readFromController()), 'draft');
}

async function startWithSession(minuteCount = 3) {
  const app = await startConnectedApp();
  const recording = await recordMinutes(app, minuteCount);
  await openControllerMap(app);
  const { mapEditor, sessionTuner } = app.services;

  /** Returns the changes that were made. */
  function applySuggestion(isSelected = () => false) {
    const { cells } = mapEditor.getEditedMap();
    sessionTuner.applySuggestion(mapCells(cells, (_trim, position) => isSelected(position)));
    return listTrimChanges(cells, mapEditor.getEditedMap().cells);
  }
  return {
    app,
    recording,
    sessionIds: [recording.session.id],
    mapEditor,
    sessionTuner,
    applySuggestion,
  };
}

/** The mean AFR error at a steady, open throttle. It shares no filter with the code under test. */
function measureAfrError({ samples }) {
  const steadySamples = samples.filter(
    ({ tpsPct }, index) => tpsPct > 8 && Math.abs(tpsPct - samples[index - 30]?.tpsPct) < 2,
  );
  return Math.abs(meanBy(steadySamples, ({ afr, tpsPct }) => afr - getDefaultTargetAfr(tpsPct)));
}

test('a ride on the suggested and written map is closer to the target AFR', async () => {
  const { app, recording, sessionIds, sessionTuner, applySuggestion } = await startWithSession(10);

  await sessionTuner.analyzeSessions(sessionIds);
  applySuggestion();
  expect(app.getCommandNames()).not.toContain('writeMap');
  await setEngineMode(app, 'off');
  await writeMap(app, { source: 'editor' });
  const secondSession = await recordMinutes(app, 10);

  expect(measureAfrError(recording)).toBeGreaterThan(0.4);
  expect(measureAfrError(secondSession)).toBeLessThan(measureAfrError(recording) / 4);

  // The latest ride is found by its start time, not by the order of the ids.
  const tuning = await sessionTuner.analyzeSessions([secondSession.session.id, ...sessionIds]);
  expect(tuning.appliedTable).toEqual(app.simulator.getState().trimTable);
  expect(tuning.usedSampleCount + sum(Object.values(tuning.rejectionCounts))).toBe(
    recording.samples.length + secondSession.samples.length,
  );
}, 60_000);

test('applies the selected cells, then the rest, as one undo step each', async () => {
  const { sessionIds, mapEditor, sessionTuner, applySuggestion } = await startWithSession();
  const originalCells = mapEditor.getEditedMap().cells;
  const getRowIndices = (changes) => new Set(changes.map(({ position }) => position.rowIndex));
  await sessionTuner.analyzeSessions(sessionIds);

  expect(getRowIndices(applySuggestion(({ rowIndex }) => rowIndex === 4))).toEqual(new Set([4]));
  const remainingRowIndices = getRowIndices(applySuggestion());
  expect(remainingRowIndices).toContain(5);
  expect(remainingRowIndices).not.toContain(4);
  expect(applySuggestion()).toEqual([]);

  mapEditor.undo();
  mapEditor.undo();
  expect(mapEditor.getEditedMap().cells).toEqual(originalCells);
});

test('saved targets update the suggestion, and give the same one after a restart', async () => {
  const { app, sessionIds, sessionTuner, applySuggestion } = await startWithSession();
  const { targets } = await sessionTuner.analyzeSessions(sessionIds);
  const newTargets = targets.map((target, index) => ({
    ...target,
    afr: 12.5,
    isEnabled: index !== 4,
  }));

  await sessionTuner.saveTargets(targets);
  await sessionTuner.saveTargets(newTargets);
  const { cellAnalyses } = sessionTuner.store.getState().tuning;
  expect(applySuggestion(({ rowIndex }) => rowIndex === 4)).toEqual([]);

  await app.restart();
  await app.waitUntilLive();
  await openControllerMap(app);
  expect(await app.services.sessionTuner.analyzeSessions(sessionIds)).toMatchObject({
    targets: newTargets,
    cellAnalyses,
  });
});

test.each([1, 100])('cancelling at %d %% keeps the previous tuning', async (cancelPct) => {
  const { sessionIds, sessionTuner } = await startWithSession();
  const previousTuning = await sessionTuner.analyzeSessions(sessionIds);
  sessionTuner.store.subscribe(({ progressPct }) => {
    if (progressPct >= cancelPct) sessionTuner.cancelAnalysis();
  });

  expect(await sessionTuner.analyzeSessions(sessionIds)).toBeNull();
  expect(sessionTuner.store.getState().tuning).toBe(previousTuning);
  expect(sessionTuner.store.getState().progressPct).toBeNull();
});

test('a tuning survives a save and ends with its draft', async () => {
  const { sessionIds, mapEditor, sessionTuner, applySuggestion } = await startWithSession();
  const tuning = await sessionTuner.analyzeSessions(sessionIds);
  applySuggestion();
  await mapEditor.save();
  expect(sessionTuner.store.getState().tuning).toBe(tuning);

  mapEditor.close(tuning.draftId);
  expect(sessionTuner.store.getState().tuning).toBeNull();
});

test('refuses a ride that is recording, deleted, empty, from another controller or without a table', async () => {
  const { app, recording, sessionIds, sessionTuner } = await startWithSession(1);
  const { sessions } = app.services.repositories;

  await expect(sessionTuner.analyzeSessions([await startRecording(app)])).rejects.toThrow(
    'recording',
  );
  await expect(sessionTuner.analyzeSessions(['deleted'])).rejects.toThrow('does not exist');
  await sessions.update(recording.session.id, { serial: 'other' });
  await expect(sessionTuner.analyzeSessions(sessionIds)).rejects.toThrow('linkedControllerDiffers');
  await sessions.update(recording.session.id, { sampleCount: 0 });
  await expect(sessionTuner.analyzeSessions(sessionIds)).rejects.toThrow('noSamples');
  await sessions.update(recording.session.id, { tableHash: null });
  await expect(sessionTuner.analyzeSessions(sessionIds)).rejects.toThrow('noTrimTable');

  expect(await sessionTuner.listCandidates()).toMatchObject([
    { conflict: 'recording' },
    { conflict: 'noTrimTable' },
  ]);
  expect(sessionTuner.store.getState()).toMatchObject({ tuning: null, progressPct: null });
});

test.each([
  [{ tpsCalibration: { closedRaw: 250, openRaw: 900 } }, 'linkedCalibrationDiffers'],
  [{ spoofSettings: { enabled: true, throttleCap: 60, rpmCorrection: [] } }, 'linkedSpoofDiffers'],
])('a reconnection with %j blocks the suggestion, also once unlinked', async (setup, conflict) => {
  const { app, sessionIds, sessionTuner, applySuggestion } = await startWithSession();
  const { connection, settings } = app.services;
  await sessionTuner.analyzeSessions(sessionIds);

  await app.time.waitFor(connection.disconnect());
  app.simulator.setOptions(setup);
  connection.reconnect();
  await app.waitUntilLive();
  expect(applySuggestion).toThrow(conflict);

  await app.time.waitFor(settings.forgetDevice());
  expect(applySuggestion).toThrow(conflict);
  expect(await sessionTuner.listCandidates()).toMatchObject([{ conflict }]);
  await expect(sessionTuner.analyzeSessions(sessionIds)).rejects.toThrow(conflict);
});
