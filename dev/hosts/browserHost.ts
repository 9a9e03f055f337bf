import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import { ALERT_TONES } from '../../src/platform/native/alertTones';
import { openExpoSqlConnection } from '../../src/platform/native/expoSqlConnection';
import type { DevHost } from './devHost';
import type { SimulatorOptions } from '../simulator/options';
import { browserDatabaseFiles } from './browserDatabaseFiles';
import { browserFileAccess, downloadFile } from './browserFileAccess';

/** react-native-web lacks this method of `TextInput`. */
function polyfillSetSelection() {
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, { setSelection: Reflect.get(prototype, 'setSelectionRange') });
  }
}

/** In a browser, expo-audio leaves the rejection of a blocked autoplay unhandled. */
const getAudioElement = memoize((assetId: number) => new Audio(Asset.fromModule(assetId).uri));

/** A desktop browser has no haptics, screen lock or background mode, so those do nothing. */
export function createBrowserHost(): DevHost {
  polyfillSetSelection();
  const query = new URLSearchParams(location.search);
  return {
    files: browserFileAccess,
    databaseFiles: browserDatabaseFiles,
    // Browser tests and benchmarks call this too, to run SQL on the app's own connection.
    openSqlConnection: (path) => openExpoSqlConnection(path, { useNewConnection: false }),
    phone: { appVersion: 'development', playHaptic: noop, keepScreenAwake: () => noop },
    alertPlayer: { play: (alert) => getAudioElement(ALERT_TONES[alert]).play() },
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
