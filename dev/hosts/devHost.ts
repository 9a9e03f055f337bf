import type { AlertPlayer } from '../../src/platform/alertPlayer';
import type { BackgroundTask } from '../../src/platform/backgroundTask';
import type { DatabaseFiles } from '../../src/platform/databaseFiles';
import type { FileAccess } from '../../src/platform/fileAccess';
import type { Phone } from '../../src/platform/phone';
import type { SqlConnection } from '../../src/platform/sqlConnection';
import type { SimulatorOptions } from '../simulator/options';

/** What differs between running the dev entry in a browser and on a phone. */
export interface DevHost {
  files: FileAccess;
  databaseFiles: DatabaseFiles;
  openSqlConnection: (path?: string) => Promise<SqlConnection>;
  phone: Omit<Phone, 'getBatteryStatus'>;
  alertPlayer: AlertPlayer;
  backgroundTask: BackgroundTask;
  /** Holds the simulated controller's flash memory. */
  storage: Pick<Storage, 'getItem' | 'setItem'>;
  /** Hands a generated file to the developer, who can then pick it in the app. */
  saveFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  initialOptions: Partial<SimulatorOptions>;
  hasPanel: boolean;
}
