import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { createRandom } from '../../../../dev/simulator/random';
import { checkProperty } from '../../../../test/support/checkProperty';
import { getControllerRecord, openReview, writeMap } from '../../../../test/support/mapWrites';
import { startConnectedApp } from '../../../../test/support/testApp';
import { FAULT_CASES, LOSS_FAULTS, scheduleFault } from '../../../../test/support/writeFaults';
import { hashTrimTable } from '../../../domain/fuelMap/trimTable';
import { CommandTimeoutError } from '../../ecu/link/commandErrors';

/** Returns the outcome, or null if the write was refused before anything was sent. */
async function writeWithFault(app, request, faultCase, getInteger) {
  const { injection, reportStep } = scheduleFault(app, faultCase, getInteger);
  if (faultCase.step === 'review' && faultCase.fault === 'appKill') {
    app.services.createWriteWorkflow(request).start();
    await app.time.advanceUntil(() => injection.hasStarted);
    await injection.restart;
  }
  const workflow = await openReview(app, request);
  while (workflow.getState().status === 'reviewFailed') {
    expect(workflow.getState()).toMatchObject({ error: expect.any(CommandTimeoutError) });
    workflow.retry();
    await workflow.waitForReview();
  }
  await app.time.advanceUntil(() => app.services.liveData.getEngineState() !== 'unknown');
  await app.time.waitFor(app.services.liveData.waitForEngineState());
  const pendingOutcome = workflow.confirmReview();
  reportStep('backup');
  const outcome = await pendingOutcome.catch((error) => {
    expect(error.userMessage?.title).toBe('Nothing was written');
    return null;
  });
  workflow.stop();
  await injection.restart;

  expect(injection.hasStarted).toBe(true);
  // The link retries twice.
  if (LOSS_FAULTS.includes(faultCase.fault) && injection.lossCount <= 2) {
    expect(outcome?.isVerified).toBe(true);
  }
  return outcome;
}

/** Checks the tag at every change of it, and that each table that is replaced has been stored. */
function monitorInvariants(app, violations) {
  // A kill replaces `app.services`.
  const getStore = () => app.services.controllerMap.store;
  const initialHash = hashTrimTable(app.simulator.getState().trimTable);

  function checkTag() {
    const [[storedHash]] = app.storage.query('select last_read_hash from controller_maps');
    for (const hash of [getStore().getState().lastRead?.hash, storedHash]) {
      if (hash && hash !== hashTrimTable(app.simulator.getState().trimTable))
        violations.push('false tag');
    }
  }
  function checkPreviousMap() {
    if (app.storage.query('select 1 from trim_tables where hash = ?', [initialHash]).length === 0) {
      violations.push('no backup');
    }
  }

  const unsubscribers = [
    getStore().subscribe(checkTag),
    app.simulator.optionsStore.subscribe((state, previousState) => {
      if (state.trimTable === previousState.trimTable) return;
      checkTag();
      checkPreviousMap();
    }),
  ];
  return () => {
    checkTag();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** Runs every fault case on one controller, and adds each kind of outcome to `outcomeKinds`. */
async function checkFaultCases(seed, { mtu, columnCount, rowCount }, outcomeKinds) {
  const random = createRandom(seed);
  const getInteger = (min, max) => Math.floor(random.getUniform(min, max + 1));
  const createTable = () => ({
    rpmBreakpoints: range(columnCount).map((index) => 1000 + 500 * index),
    tpsBreakpoints: range(rowCount).map((index) => 6.25 * index),
    cells: range(rowCount).map(() => range(columnCount).map(() => getInteger(-49, 49))),
  });
  const options = {
    mtu,
    telemetryRateHz: 5,
    sensorOverrides: { rpm: 0 },
    shouldCorruptWrites: false,
  };
  const app = await startConnectedApp(
    { ...options, engineMode: 'off', trimTable: createTable() },
    { seed },
  );
  const getControllerTable = () => app.simulator.getState().trimTable;
  const waitUntilWritable = () =>
    app.time.advanceUntil(() => app.services.guards.getBlockReason('mapWrite') === null);
  const verifiedTables = [getControllerTable()];
  let previousTable = null;
  let hasUnverifiedWrite = false;

  for (const [writeIndex, faultCase] of FAULT_CASES.entries()) {
    const isRestore = previousTable !== null && getInteger(1, 4) === 1;
    const table = isRestore ? previousTable : createTable();
    const fuelMap = isRestore
      ? null
      : await app.services.mapLibrary.addMap(table, `Map ${writeIndex}`);
    const request = isRestore ? { source: 'previous' } : { source: 'library', mapId: fuelMap.id };
    const initialTable = getControllerTable();
    const violations = [];
    const stopMonitoring = monitorInvariants(app, violations);
    app.phone.state.playedHaptics = [];

    const outcome = await writeWithFault(app, request, faultCase, getInteger);

    const isVerified = outcome?.isVerified ?? false;
    if (isVerified && !isEqual(getControllerTable(), table)) violations.push('false success');
    if (!outcome && getControllerTable() !== initialTable) violations.push('unreported write');
    if (outcome?.readBack === 'previous' && !isEqual(getControllerTable(), verifiedTables.at(-1)))
      violations.push('false previous map');
    if (outcome) outcomeKinds.add(outcome.readBack);

    app.simulator.setFaults({});
    app.simulator.setOptions(options);
    await waitUntilWritable();
    // Settles the write. It also follows a reconnection's read, which would pass for the next review.
    await app.time.waitFor(app.services.controllerMap.read());
    // The frames of a running engine may have been in transit until the read's reply.
    await waitUntilWritable();
    stopMonitoring();

    expect({ writeIndex, faultCase, violations }).toEqual({
      writeIndex,
      faultCase,
      violations: [],
    });
    // A read on the next connection settles a write whose own read-back failed.
    const isWritten = isEqual(getControllerTable(), table);
    if (isWritten) verifiedTables.push(table);
    if (isVerified || !isEqual(getControllerTable(), initialTable)) {
      hasUnverifiedWrite = !isWritten;
      previousTable =
        isRestore && !isWritten
          ? table
          : (verifiedTables.findLast((other) => !isEqual(other, getControllerTable())) ?? null);
    }
    expect(await getControllerRecord(app)).toMatchObject({ previousTable, hasUnverifiedWrite });
    expect(app.phone.state.playedHaptics.includes('success')).toBe(isVerified);
    if (fuelMap) {
      const { lastWrittenAt } = await app.services.repositories.fuelMaps.find(fuelMap.id);
      expect(lastWrittenAt !== null).toBe(isWritten);
    }
  }

  expect((await writeMap(app, { source: 'previous' })).isVerified).toBe(true);
  expect(getControllerTable()).toEqual(previousTable);

  // A rejected write directly after a verified one yields `previous` for every seed.
  const { id: mapId } = await app.services.mapLibrary.addMap(createTable(), 'Rejected map');
  const rejectionCase = { step: 'writeCommand', fault: 'engineStart' };
  const { readBack } = await writeWithFault(
    app,
    { source: 'library', mapId },
    rejectionCase,
    getInteger,
  );
  outcomeKinds.add(readBack);

  // Once a frame has shown the running engine, nothing is sent.
  await app.time.advance(1000);
  const refusalCase = { step: 'review', fault: 'engineStart' };
  expect(
    await writeWithFault(app, { source: 'library', mapId }, refusalCase, getInteger),
  ).toBeNull();
}

// 21 rounds of the 56 cases are 1,176 writes.
test.each([
  { mtu: 23, columnCount: 3, rowCount: 2, roundCount: 9 },
  { mtu: 247, columnCount: 4, rowCount: 7, roundCount: 6 },
  { mtu: 247, columnCount: 16, rowCount: 16, roundCount: 4 },
  { mtu: 23, columnCount: 16, rowCount: 16, roundCount: 2 },
])(
  'no fault causes a false success or tag, or loses the previous map: $columnCount × $rowCount at MTU $mtu',
  async ({ roundCount, ...config }) => {
    const outcomeKinds = new Set();

    await checkProperty(
      fc.asyncProperty(fc.noShrink(fc.nat()), (seed) =>
        checkFaultCases(seed, config, outcomeKinds),
      ),
      roundCount,
    );

    expect([...outcomeKinds].sort()).toEqual(['other', 'previous', 'unavailable', 'written']);
  },
);
