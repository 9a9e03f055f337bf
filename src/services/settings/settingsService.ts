import { isChangingController } from '../../domain/guards/guards';
import { waitForState } from '../../store/waitForState';
import type { CoreServices } from '../createCoreServices';
import type { DiagnosticLog } from '../log/diagnosticLog';
import type { Recorder } from '../recording/recorder';
import { listQuarantinedFiles } from './quarantine';

export function createSettingsService(
  services: CoreServices & { recorder: Recorder },
  log: DiagnosticLog,
) {
  const { recorder, operationLock, connection, preferences, files, database, databaseFiles } =
    services;

  /** Ends any recording, waits for a write or update, and disconnects. */
  async function releaseController() {
    await recorder.stop();
    await waitForState(operationLock.store, (operation) => !isChangingController(operation));
    connection.disconnect();
  }

  /** Disconnects and unlinks the controller. What is stored about it stays. */
  async function forgetDevice() {
    await releaseController();
    await preferences.unlinkDevice();
  }

  /** Leaves the database closed: the caller restarts the app, which also discards its memory. */
  async function deleteAllData() {
    await releaseController();
    await files.deleteCachedFiles();
    await database.close();
    // Unlike any SQL statement, deleting a file needs no free space.
    for (const fileName of await databaseFiles.listNames()) await databaseFiles.delete(fileName);
  }

  async function exportQuarantinedFiles() {
    for (const fileName of await listQuarantinedFiles(services))
      await databaseFiles.share(fileName);
  }

  const exportLog = () =>
    files.shareTextFile('mainjet-log.txt', 'text/plain', async (appendText) => {
      const lines = [`Mainjet ${services.phone.appVersion}`, ...(await log.listLines())];
      appendText(`${lines.join('\n')}\n`);
    });

  return {
    releaseController,
    forgetDevice,
    deleteAllData,
    exportLog,
    exportQuarantinedFiles,
    hasQuarantinedFiles: async () => (await listQuarantinedFiles(services)).length > 0,
  };
}
