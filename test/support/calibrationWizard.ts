import type { SimulatorOptions } from '../../dev/simulator/options';
import { startConnectedApp } from './testApp';

export const CAPTURED_RANGE = { closedRaw: 210, openRaw: 880 };

/** A connected app with a stopped engine, whose wizard is sampling on its first step. */
export async function startWizard(options: Partial<SimulatorOptions> = {}) {
  const app = await startConnectedApp({ engineMode: 'off', ...options });
  const { calibrationWizard: wizard, throttleSampler } = app.services;
  const setThrottle = (tpsRaw: number, rpm = 0) =>
    app.simulator.setOptions({ sensorOverrides: { tpsRaw, rpm } });

  async function holdThrottle(tpsRaw: number) {
    setThrottle(tpsRaw);
    await app.time.advance(2000);
  }

  const captureReading = () => app.time.waitFor(wizard.capture());

  async function captureThrottle(tpsRaw: number) {
    await holdThrottle(tpsRaw);
    await captureReading();
  }

  const writeCalibration = () => app.time.waitFor(wizard.write());
  const getStep = () => wizard.store.getState().step;

  throttleSampler.startSampling();
  return {
    ...app,
    wizard,
    setThrottle,
    holdThrottle,
    captureReading,
    captureThrottle,
    writeCalibration,
    getStep,
    getRejection: () => wizard.store.getState().rejection,
    getWriteState: wizard.writeStore.getState,
    getSteadiness: throttleSampler.getSteadiness,
    /** Continues from the current step, capturing `CAPTURED_RANGE`. */
    async advanceToStep(targetName: string) {
      const isPending = (name: string) => getStep().name === name && name !== targetName;
      if (isPending('closed')) await captureThrottle(CAPTURED_RANGE.closedRaw);
      if (isPending('open')) await captureThrottle(CAPTURED_RANGE.openRaw);
      if (isPending('review')) await writeCalibration();
    },
  };
}
