import { SAMPLE_RATES_HZ } from '../../../src/domain/preferences/preferences';
import type { Oracles } from '../oracles/createOracles';
import type { SoakContext } from '../soakContext';
import { deleteRandomEntry, type WeightedActions } from './actionRunner';

export function createSessionActions(context: SoakContext, oracles: Oracles): WeightedActions {
  const { app, pickElement, checkInvariant } = context;
  const { expectedSamples } = oracles.sessionOracle;

  async function exportSession() {
    const { sessionLibrary, repositories } = app.services;
    const [sessionId, samples] = pickElement([...expectedSamples]) ?? [];
    if (!sessionId) return;
    await sessionLibrary.getSummary(sessionId);
    await repositories.sessions.update(sessionId, { name: 'Ride' });
    await sessionLibrary.exportCsv(sessionId, () => undefined);
    const { text } = app.phone.state.sharedFiles.findLast(
      ({ fileName }) => fileName === 'Ride.csv',
    );
    const rowCount = text.trimEnd().split('\n').length - 1;
    checkInvariant(rowCount === samples.length, `CSV has ${rowCount} of ${samples.length} rows`);
  }

  const deleteSession = () =>
    deleteRandomEntry(context, expectedSamples, app.services.sessionLibrary.delete);
  const setSampleRate = () =>
    app.services.preferences.update({ sampleRateHz: pickElement(SAMPLE_RATES_HZ) });

  return {
    startRecording: [3, () => app.services.recorder.start()],
    stopRecording: [7, () => app.services.recorder.stop()],
    exportSession: [2, exportSession],
    deleteSession: [1, deleteSession],
    setSampleRate: [2, setSampleRate],
  };
}
