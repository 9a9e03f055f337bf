import { hashTrimTable } from '../../src/domain/fuelMap/trimTable';
import { openReview } from '../support/mapWrites';
import { confirmReview } from './actions/mapActions';
import type { Oracles } from './oracles/createOracles';
import type { SoakContext } from './soakContext';

/** Without faults, writes every table that the controller has held, from its entry in the log. */
export async function rewriteHeldTables(context: SoakContext, oracles: Oracles, deviceId: string) {
  const { app } = context;
  const simulator = app.simulators[deviceId];
  simulator.setOptions({ firmwareVersion: '0.42.0' });
  await app.connectDevice(deviceId);
  const { serial } = simulator.getState();
  const records = await app.time.waitFor(app.services.mapHistory.listLog(serial, 0, 100_000));
  const references = records.flatMap((record) => [record.reference, record.corruptedReference]);

  const heldHashes = oracles.historyOracle.listHeldHashes(deviceId);
  for (const hash of heldHashes) {
    const reference = references.find((candidate) => candidate?.tableHash === hash);
    expect(reference).toBeDefined();
    const workflow = await openReview(app, { source: 'table', ...reference });
    const outcome = await app.time.waitFor(confirmReview(context, oracles, workflow, false));
    workflow.stop();
    expect(outcome.isVerified).toBe(true);
    expect(hashTrimTable(simulator.getState().trimTable)).toBe(hash);
    context.logEvent('heldTableRewritten');
  }

  if (heldHashes.length < 2) return;
  const restore = await openReview(app, { source: 'previous' });
  expect(restore.getReview().tableHash).toBe(heldHashes.at(-2));
  restore.stop();
}
