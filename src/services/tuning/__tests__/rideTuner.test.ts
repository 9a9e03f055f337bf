import meanBy from 'lodash/meanBy';
import sum from 'lodash/sum';
import { writeMap } from '../../../../test/support/mapWrites';
import { recordRide, startRecording } from '../../../../test/support/recording';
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
  return recordRide(app, () => {
    app.simulator.sendBurst(minuteCount * FRAMES_PER_MINUTE);
    return app.time.advance(100);
  });
}

async function openControllerMap({ services, time }) {
  services.mapEditor.open(await time.waitFor(services.mapLibrary.readFromController()), 'draft');
}

async function startWithRide(minuteCount = 3) {
  const app = await startConnectedApp();
  const ride = await recordMinutes(app, minuteCount);
  await openControllerMap(app);
  const { mapEditor, rideTuner } = app.services;

  /** Returns the changes that were made. */
  function applySuggestion(isSelected = () => false) {
    const { cells } = mapEditor.getEditedMap();
    rideTuner.applySuggestion(mapCells(cells, (_trim, position) => isSelected(position)));
    return listTrimChanges(cells, mapEditor.getEditedMap().cells);
  }
  return { app, ride, sessionIds: [ride.session.id], mapEditor, rideTuner, applySuggestion };
}

/** The mean AFR error at a steady, open throttle. It shares no filter with the code under test. */
function measureAfrError({ samples }) {
  const steadySamples = samples.filter(
    ({ tpsPct }, index) => tpsPct > 8 && Math.abs(tpsPct - samples[index - 30]?.tpsPct) < 2,
  );
  return Math.abs(meanBy(steadySamples, ({ afr, tpsPct }) => afr - getDefaultTargetAfr(tpsPct)));
}

test('a ride on the suggested and written map is closer to the target AFR', async () => {
  const { app, ride, sessionIds, rideTuner, applySuggestion } = await startWithRide(10);

  await rideTuner.analyzeRides(sessionIds);
  applySuggestion();
  expect(app.getCommandNames()).not.toContain('writeMap');
  await setEngineMode(app, 'off');
  await writeMap(app, { source: 'editor' });
  const secondRide = await recordMinutes(app, 10);

  expect(measureAfrError(ride)).toBeGreaterThan(0.4);
  expect(measureAfrError(secondRide)).toBeLessThan(0.1);

  // The latest ride is found by its start time, not by the order of the ids.
  const tuning = await rideTuner.analyzeRides([secondRide.session.id, ...sessionIds]);
  expect(tuning.evidence.riddenTable).toEqual(app.simulator.getState().trimTable);
  expect(tuning.usedSampleCount + sum(Object.values(tuning.rejectionCounts))).toBe(
    ride.samples.length + secondRide.samples.length,
  );
}, 60_000);

test('applies the selected cells, then the rest, as one undo step each', async () => {
  const { sessionIds, mapEditor, rideTuner, applySuggestion } = await startWithRide();
  const originalCells = mapEditor.getEditedMap().cells;
  const getRowIndices = (changes) => new Set(changes.map(({ position }) => position.rowIndex));
  await rideTuner.analyzeRides(sessionIds);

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
  const { app, sessionIds, rideTuner, applySuggestion } = await startWithRide();
  const { targets } = await rideTuner.analyzeRides(sessionIds);
  const newTargets = targets.map((target, index) => ({
    ...target,
    afr: 12.5,
    isEnabled: index !== 4,
  }));

  await rideTuner.saveTargets(targets);
  await rideTuner.saveTargets(newTargets);
  const { cellAnalyses } = rideTuner.store.getState().tuning;
  expect(applySuggestion(({ rowIndex }) => rowIndex === 4)).toEqual([]);

  await app.restart();
  await app.waitUntilLive();
  await openControllerMap(app);
  expect(await app.services.rideTuner.analyzeRides(sessionIds)).toMatchObject({
    targets: newTargets,
    cellAnalyses,
  });
});

test.each([1, 100])('cancelling at %d %% keeps the previous tuning', async (cancelPct) => {
  const { sessionIds, rideTuner } = await startWithRide();
  const previousTuning = await rideTuner.analyzeRides(sessionIds);
  rideTuner.store.subscribe(({ progressPct }) => {
    if (progressPct >= cancelPct) rideTuner.cancelAnalysis();
  });

  expect(await rideTuner.analyzeRides(sessionIds)).toBeNull();
  expect(rideTuner.store.getState().tuning).toBe(previousTuning);
  expect(rideTuner.store.getState().progressPct).toBeNull();
});

test('a tuning survives a save and ends with its draft', async () => {
  const { sessionIds, mapEditor, rideTuner, applySuggestion } = await startWithRide();
  const tuning = await rideTuner.analyzeRides(sessionIds);
  applySuggestion();
  await mapEditor.save();
  expect(rideTuner.store.getState().tuning).toBe(tuning);

  mapEditor.close(tuning.draftId);
  expect(rideTuner.store.getState().tuning).toBeNull();
});

test('refuses a ride that is recording, deleted, from another controller or without a table', async () => {
  const { app, ride, sessionIds, rideTuner } = await startWithRide(0);
  const { sessions } = app.services.repositories;

  await expect(rideTuner.analyzeRides([await startRecording(app)])).rejects.toThrow('recording');
  await expect(rideTuner.analyzeRides(['deleted'])).rejects.toThrow('does not exist');
  await sessions.update(ride.session.id, { deviceId: 'other' });
  await expect(rideTuner.analyzeRides(sessionIds)).rejects.toThrow('linkedControllerDiffers');
  await sessions.update(ride.session.id, { trimTable: null });
  await expect(rideTuner.analyzeRides(sessionIds)).rejects.toThrow('noTrimTable');

  expect(await sessions.listTuningCandidates()).toMatchObject([
    { hasTrimTable: true },
    { hasTrimTable: false },
  ]);
  expect(rideTuner.store.getState()).toEqual({ tuning: null, progressPct: null });
});
