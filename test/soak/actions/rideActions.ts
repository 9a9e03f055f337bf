import { SAMPLE_RATES_HZ } from '../../../src/domain/preferences/preferences';
import type { Oracles } from '../oracles/createOracles';
import type { SoakContext } from '../soakContext';
import { deleteRandomEntry, type WeightedActions } from './actionRunner';

export function createRideActions(context: SoakContext, oracles: Oracles): WeightedActions {
  const { app, pickElement, checkInvariant } = context;
  const { expectedSamples } = oracles.rideOracle;

  async function exportRide() {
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

  const deleteRide = () =>
    deleteRandomEntry(context, expectedSamples, app.services.sessionLibrary.delete);
  const setSampleRate = () =>
    app.services.preferences.update({ sampleRateHz: pickElement(SAMPLE_RATES_HZ) });

  return {
    startRecording: [3, () => app.services.recorder.start()],
    stopRecording: [7, () => app.services.recorder.stop()],
    exportRide: [2, exportRide],
    deleteRide: [1, deleteRide],
    setSampleRate: [2, setSampleRate],
  };
}
