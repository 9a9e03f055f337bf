import { buildFirmwareImage } from '../../dev/simulator/firmwareImage';
import type { SimulatorOptions } from '../../dev/simulator/options';
import type { UpdateWarning } from '../../src/domain/firmware/firmwareUpdateRules';
import { createPickedFile } from './fakePhone';
import { startConnectedApp } from './testApp';

export const NEW_IMAGE = buildFirmwareImage({ version: '0.43.0', bodyByteCount: 12_000 });

/** A connected app with the engine stopped and `NEW_IMAGE` chosen. Warnings are confirmed. */
export async function startFirmwareApp(options: Partial<SimulatorOptions> = {}) {
  const app = await startConnectedApp({ engineMode: 'off', telemetryRateHz: 5, ...options });
  const updater = app.services.firmwareUpdater;
  const confirmWarning = jest.fn<Promise<boolean>, [UpdateWarning]>().mockResolvedValue(true);

  async function chooseFile(bytes: Uint8Array) {
    app.phone.state.fileToPick = createPickedFile('firmware.bin', bytes);
    await app.time.waitFor(updater.chooseFile());
    return updater.store.getState().selection;
  }
  await chooseFile(NEW_IMAGE);

  // Not a copy, because `restart` replaces `app.services`.
  return Object.assign(app, {
    updater,
    confirmWarning,
    chooseFile,
    runUpdate: () => app.time.waitFor(updater.startUpdate(confirmWarning)),
    runRetry: () => app.time.waitFor(updater.retryUpdate(confirmWarning)),
    getFrames: (commandName: string) =>
      app.simulator
        .getCommandLog()
        .map(({ frame }) => frame)
        .filter(({ cmd }) => cmd === commandName),
  });
}
