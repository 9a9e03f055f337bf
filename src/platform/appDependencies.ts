import type { AlertPlayer } from './alertPlayer';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundTask } from './backgroundTask';
import type { BluetoothAccess } from './bluetoothAccess';
import type { Clock } from './clock';
import type { DatabaseFiles } from './databaseFiles';
import type { EcuTransport } from './ecuTransport';
import type { FileAccess } from './fileAccess';
import type { Phone } from './phone';
import type { SqlConnection } from './sqlConnection';

/** Everything that the app takes from its environment. An entry point supplies it. */
export interface AppDependencies {
  transport: EcuTransport;
  bluetooth: BluetoothAccess;
  files: FileAccess;
  phone: Phone;
  alertPlayer: AlertPlayer;
  clock: Clock;
  lifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  databaseFiles: DatabaseFiles;
  /** Opens `DATABASE_FILE_NAME`, or a `path` that `files` has supplied. */
  openSqlConnection: (path?: string) => Promise<SqlConnection>;
  createUuid: () => string;
}
