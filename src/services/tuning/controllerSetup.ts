import type { ControllerSetup } from '../../domain/trimSuggestion/sessionConflict';
import type { CoreServices } from '../createCoreServices';

/**
 * The last known setup of the linked controller or, if none is linked, of `fallbackSerial`.
 * Null if nothing is stored about it.
 */
export async function loadControllerSetup(
  { connection, preferences, repositories }: CoreServices,
  fallbackSerial: string,
): Promise<ControllerSetup | null> {
  const { controller } = connection.store.getState();
  if (controller) return controller;
  const { linkedSerial } = preferences.store.getState();
  const serial = linkedSerial ?? fallbackSerial;
  const tpsCalibration = await repositories.tpsCalibrations.find(serial);
  const spoofSettings = await repositories.spoofSettings.find(serial);
  const isKnown = linkedSerial !== null || tpsCalibration !== null || spoofSettings !== null;
  return isKnown ? { serial, tpsCalibration, spoofSettings } : null;
}
