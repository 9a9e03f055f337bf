import noop from 'lodash/noop';
import type { DevHost } from './devHost';
import type { SimulatorOptions } from '../simulator/options';
import { browserFileAccess, downloadFile } from './browserFileAccess';

/** A desktop browser has no haptics, screen lock or background mode, so those do nothing. */
export function createBrowserHost(): DevHost {
  const query = new URLSearchParams(location.search);
  return {
    files: browserFileAccess,
    phone: { appVersion: 'development', playHaptic: noop, keepScreenAwake: () => noop },
    backgroundTask: {
      canRunTimers: true,
      start: () => Promise.resolve(),
      stop: () => Promise.resolve(),
    },
    storage: localStorage,
    saveFile(fileName, bytes) {
      downloadFile(fileName, [Uint8Array.from(bytes)]);
      return Promise.resolve();
    },
    initialOptions: JSON.parse(query.get('options') ?? '{}') as Partial<SimulatorOptions>,
    hasPanel: query.get('panel') !== 'off',
  };
}
