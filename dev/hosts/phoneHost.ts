import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Storage } from 'expo-sqlite/kv-store';
import { openExpoSqlConnection } from '../../src/platform/native/expoSqlConnection';
import { createNativeAlertPlayer } from '../../src/platform/native/nativeAlertPlayer';
import { nativeBackgroundTask } from '../../src/platform/native/nativeBackgroundTask';
import { nativeDatabaseFiles } from '../../src/platform/native/nativeDatabaseFiles';
import { nativeFileAccess } from '../../src/platform/native/nativeFileAccess';
import { nativePhone } from '../../src/platform/native/nativePhone';
import type { DevHost } from './devHost';

/** In a development build only Bluetooth and the battery level are simulated. */
export const phoneHost: DevHost = {
  files: nativeFileAccess,
  databaseFiles: nativeDatabaseFiles,
  openSqlConnection: openExpoSqlConnection,
  phone: nativePhone,
  alertPlayer: createNativeAlertPlayer(),
  backgroundTask: nativeBackgroundTask,
  storage: {
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  },
  async saveFile(fileName, bytes) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri);
  },
  initialOptions: {},
  hasPanel: true,
};
