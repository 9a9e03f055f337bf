import { createBackup, restoreFile } from '../../support/backups';
import type { SoakContext } from '../soakContext';
import type { WeightedActions } from './actionRunner';

/** A restore brings deleted items back, and must change nothing that an oracle expects. */
export function createBackupActions({ app, backups, pickElement }: SoakContext): WeightedActions {
  async function storeBackup() {
    backups.push(await createBackup(app));
    backups.splice(1, backups.length - 2);
  }

  return {
    createBackup: [1, storeBackup],
    restoreBackup: [1, () => backups.length > 0 && restoreFile(app, pickElement(backups))],
  };
}
