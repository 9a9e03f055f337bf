import attempt from 'lodash/attempt';
import type { Oracles } from '../oracles/createOracles';
import type { SoakContext } from '../soakContext';
import type { WeightedActions } from './actionRunner';

const GARBAGE_LINES = [
  '',
  '\u0000\u0018ÿ',
  'null',
  '{"type":"tele","rpm":0',
  '{"type":"tele","rpm":"0","tps":0}',
  '{"type":"reply","id":-1,"ok":true}',
  'x'.repeat(5000),
];

const FAILING_STATEMENT_PATTERNS = [/^\s*(insert|update|delete)/i, /^commit/i, /./];

/** Each fault undoes itself. `radioFaults` is read by the simulators' fault hooks. */
export function createFaultActions(context: SoakContext, { mapOracle, writeOracle }: Oracles) {
  const { app, pickElement, getBoolean, getInteger, sleepBetween } = context;
  const radioFaults = { isLosingFragments: false, isDelayingReplies: false };

  const getDeviceId = () =>
    app.services.connection.store.getState().deviceId ?? pickElement(Object.keys(app.simulators));
  const getSimulator = () => app.simulators[getDeviceId()];

  /** A few faults outlast the reconnection attempts and the timeout of a ride. */
  async function holdFault(signal: AbortSignal, setActive: (isActive: boolean) => void) {
    setActive(true);
    await sleepBetween(100, getBoolean(0.05) ? 70_000 : 7000, signal);
    setActive(false);
  }

  const createFault = (setActive) => (signal) => holdFault(signal, setActive);

  const createOptionFault = (optionName: string, faultValue: unknown) => (signal) => {
    const { getState, setOptions } = getSimulator();
    const normalValue = getState()[optionName];
    return holdFault(signal, (isActive) =>
      setOptions({ [optionName]: isActive ? faultValue : normalValue }),
    );
  };

  function runEngine(signal: AbortSignal) {
    const deviceId = getDeviceId();
    return holdFault(signal, (isRunning) => {
      app.simulators[deviceId].setOptions({ engineMode: isRunning ? 'ride' : 'off' });
      if (isRunning) writeOracle.engineStartTimesMs.set(deviceId, context.getNowMs());
      else writeOracle.engineStartTimesMs.delete(deviceId);
    });
  }

  async function writeFromOtherPhone(signal: AbortSignal) {
    const { getState, setOptions } = getSimulator();
    setOptions({ isReachable: false });
    await sleepBetween(1000, 3000, signal);
    if (!signal.aborted) {
      mapOracle.reportExternalWrite(getState().trimTable);
      setOptions({
        trimTable: context.createTable(),
        spoofSettings: context.createSpoofSettings(),
      });
    }
    setOptions({ isReachable: true });
  }

  function failStorage(signal: AbortSignal) {
    const pattern = pickElement(FAILING_STATEMENT_PATTERNS);
    const probability = pickElement([0.2, 1]);
    function shouldFail(sql: string) {
      if (!pattern.test(sql) || !getBoolean(probability)) return false;
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may roll the transaction back by itself.
      if (getBoolean()) attempt(app.storage.query, 'ROLLBACK');
      return true;
    }
    return holdFault(signal, (isActive) =>
      app.storage.failStatements(isActive ? shouldFail : null),
    );
  }

  function setBluetoothOff(isOff: boolean) {
    for (const { setOptions } of Object.values(app.simulators)) {
      setOptions({ bluetoothState: isOff ? 'off' : 'on' });
    }
  }

  function setScreenLocked(isLocked: boolean) {
    app.time.setAppTimersFrozen(isLocked);
    app.phone.setForeground(!isLocked);
  }

  const leaveRange = createOptionFault('isReachable', false);

  const faultActions: WeightedActions = {
    dropLink: [3, () => getSimulator().dropLink()],
    rebootController: [1, () => getSimulator().reboot()],
    // One action, because both variants set `isReachable`.
    loseController: [2, (signal) => (getBoolean() ? leaveRange : writeFromOtherPhone)(signal)],
    stopTelemetry: [1, createOptionFault('isStreaming', false)],
    stopReplies: [1, createOptionFault('isResponding', false)],
    corruptWrites: [4, createOptionFault('shouldCorruptWrites', true)],
    reduceMtu: [1, createOptionFault('mtu', 23)],
    loseFragments: [2, createFault((isActive) => (radioFaults.isLosingFragments = isActive))],
    delayReplies: [3, createFault((isActive) => (radioFaults.isDelayingReplies = isActive))],
    sendBurst: [2, () => getSimulator().sendBurst(getInteger(2, 200))],
    sendGarbage: [2, () => getSimulator().sendLine(pickElement(GARBAGE_LINES))],
    runEngine: [3, runEngine],
    failStorage: [4, failStorage],
    setStorageLatency: [1, () => app.setStatementLatency(pickElement([0, 2, 15]))],
    disableBluetooth: [1, createFault(setBluetoothOff)],
    freezeTimers: [2, createFault(setScreenLocked)],
    shiftWallClock: [1, () => app.time.shiftWallClock(getInteger(-3_600_000, 3_600_000))],
  };
  return { faultActions, radioFaults };
}
