import type { SpoofSettings } from '../../domain/spoofSettings';
import type { EngineState } from '../../domain/telemetry';
import { AppError } from '../../utils/appError';
import type { EcuServices } from '../ecu/createEcuServices';
import { createSettingWriter, type SettingWriter } from './settingWriter';

export interface SpoofWriter extends Omit<SettingWriter<SpoofSettings>, 'write'> {
  /** Unless the engine is known to be stopped, writes only if `confirmWrite` resolves to true. */
  write: (
    settings: SpoofSettings,
    confirmWrite: (engineState: Exclude<EngineState, 'stopped'>) => Promise<boolean>,
  ) => Promise<void>;
}

export function createSpoofWriter(services: EcuServices): SpoofWriter {
  const { guards, liveData } = services;
  const writer = createSettingWriter(services, 'setSpoof');

  function assertEngineStopped() {
    const engineState = liveData.getEngineState();
    if (engineState === 'stopped') return;
    throw new AppError(`engineState became ${engineState} during an unconfirmed setSpoof`, {
      title: 'Write stopped',
      detail: 'The engine may have started. Tap Write again to confirm.',
    });
  }

  return {
    ...writer,
    async write(settings, confirmWrite) {
      guards.assertAllowed('spoofWrite');
      const engineState = liveData.getEngineState();
      if (engineState === 'stopped') await writer.write(settings, assertEngineStopped);
      else if (await confirmWrite(engineState)) await writer.write(settings);
    },
  };
}
