import { buildFirmwareImage } from '../../../dev/simulator/firmwareImage';
import { createPickedFile } from '../../support/fakePhone';
import type { Oracles } from '../oracles/createOracles';
import type { SoakContext } from '../soakContext';
import type { WeightedActions } from './actionRunner';

const FIRMWARE_VERSIONS = ['0.4.0', '0.9.0', '0.41.0', '0.42.0', '0.43.0', '1.0.0'];

/** Connection, calibration, spoof, diagnostics and firmware. */
export function createControllerActions(context: SoakContext, oracles: Oracles): WeightedActions {
  const { app, pickElement, getBoolean, getInteger, sleepBetween } = context;
  const { expectWrite } = oracles.writeOracle;

  const getDeviceId = () => app.services.connection.store.getState().deviceId;
  const connectDevice = () =>
    app.services.connection.connect(pickElement(Object.keys(app.simulators)));

  async function answerDialog(signal: AbortSignal) {
    await sleepBetween(0, 2000, signal);
    return !signal.aborted && getBoolean(0.9);
  }

  async function reconnectDevice() {
    const { connection, preferences } = app.services;
    if (preferences.store.getState().linkedDeviceId) connection.reconnect();
    else await connectDevice();
  }

  async function scanDevices(signal: AbortSignal) {
    const { scanner } = app.services;
    await scanner.start();
    await sleepBetween(0, 1000, signal);
    if (!signal.aborted) await connectDevice();
    scanner.reset();
  }

  async function calibrateThrottle(signal: AbortSignal) {
    const { calibrationWizard: wizard, throttleSampler } = app.services;
    const stopSampling = throttleSampler.startSampling();
    wizard.restart();
    try {
      for (const tpsRaw of [getInteger(150, 250), getInteger(300, 950)]) {
        for (const { setOptions, getState } of Object.values(app.simulators)) {
          setOptions({ sensorOverrides: { ...getState().sensorOverrides, tpsRaw } });
        }
        await sleepBetween(1100, 1400, signal);
        if (signal.aborted) return;
        await wizard.capture();
      }
      const { step } = wizard.store.getState();
      if (step.name !== 'review' || signal.aborted) return;
      expectWrite('tpsCalibration', getDeviceId(), step.range);
      await wizard.write();
      await sleepBetween(0, 3000, signal);
      // This is Retry, which has no effect after a verified write.
      if (!signal.aborted) await wizard.write();
    } finally {
      stopSampling();
    }
  }

  async function writeSpoof(signal: AbortSignal) {
    const { spoofWriter } = app.services;
    const settings = context.createSpoofSettings();
    spoofWriter.reset();
    expectWrite('spoofSettings', getDeviceId(), settings);
    await spoofWriter.write(settings, () => answerDialog(signal));
  }

  async function showDiagnostics(signal: AbortSignal) {
    const { diagnostics } = app.services;
    await sleepBetween(0, 4000, signal).then(diagnostics.startAutoRefresh(500));
    await diagnostics.refresh();
  }

  async function updateFirmware(signal: AbortSignal) {
    const { firmwareUpdater } = app.services;
    const version = pickElement(FIRMWARE_VERSIONS);
    const image = buildFirmwareImage({ version, bodyByteCount: getInteger(1, 4000) });
    app.phone.state.fileToPick = createPickedFile('firmware.bin', image);
    await firmwareUpdater.chooseFile();
    expectWrite('firmwareVersion', getDeviceId(), version);
    const job = await firmwareUpdater.startUpdate(() => answerDialog(signal));
    if (job?.state === 'failed' && (await answerDialog(signal))) {
      await firmwareUpdater.retryUpdate(() => answerDialog(signal));
    }
  }

  return {
    connectDevice: [2, connectDevice],
    reconnectDevice: [12, reconnectDevice],
    scanDevices: [1, scanDevices],
    forgetDevice: [1, () => app.services.settings.forgetDevice()],
    calibrateThrottle: [8, calibrateThrottle],
    writeSpoof: [5, writeSpoof],
    showDiagnostics: [2, showDiagnostics],
    updateFirmware: [4, updateFirmware],
  };
}
