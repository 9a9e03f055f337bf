import type { SpoofSettings } from '../../domain/tps/spoofSettings';
import type { SettledEngineState } from '../../domain/ecu/telemetry';
import type { EcuServices } from '../ecu/createEcuServices';
import { assertSameConnection } from '../guards/assertSameConnection';
import { createSettingWriter, type SettingWriter } from './settingWriter';

export interface SpoofWriter extends Omit<SettingWriter<SpoofSettings>, 'write'> {
  /** Unless the engine is known to be stopped, writes only if `confirmWrite` resolves to true. */
  write: (
    settings: SpoofSettings,
    confirmWrite: (engineState: Exclude<SettledEngineState, 'stopped'>) => Promise<boolean>,
  ) => Promise<void>;
}

export function createSpoofWriter(services: EcuServices): SpoofWriter {
  const { guards, liveData } = services;
  const writer = createSettingWriter(services, 'spoof');

  return {
    ...writer,
    async write(settings, confirmWrite) {
      const controller = guards.assertAllowed('spoofWrite');
      const engineState = await liveData.waitForEngineState();
      if (engineState === 'stopped') {
        await writer.write(settings);
      } else if (await confirmWrite(engineState)) {
        assertSameConnection(guards.assertAllowed('spoofWrite'), controller);
        await writer.write(settings, { canEngineRun: true });
      }
    },
  };
}
