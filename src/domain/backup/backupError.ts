import { AppError, type UserMessage } from '../../utils/appError';

const UNCHANGED_TEXT = 'Nothing on this phone has changed.';

const FAILURE_MESSAGES = {
  foreign: {
    title: 'This is not a Mainjet backup',
    detail: `Choose a file made with Back up. Its name starts with “mainjet-backup”. ${UNCHANGED_TEXT}`,
  },
  truncated: {
    title: 'This backup is incomplete',
    detail: `The file is damaged: its end is missing. Copy or download it again. ${UNCHANGED_TEXT}`,
  },
  damaged: {
    title: 'This backup is damaged',
    detail: `Copy or download it again, or choose another backup. ${UNCHANGED_TEXT}`,
  },
  newer: {
    title: 'This backup is from a newer Mainjet',
    detail: `Update the app to restore it. ${UNCHANGED_TEXT}`,
  },
  noSpaceToRestore: {
    title: 'Not enough storage space',
    detail: `Restoring needs about three times the size of the file. Free some space and try again. ${UNCHANGED_TEXT}`,
  },
  noSpaceToBackUp: {
    title: 'Not enough storage space',
    detail:
      'No backup was made. It needs as much free space as Mainjet’s data. Free some space and try again.',
  },
  sourceDamaged: {
    title: 'No backup was made',
    detail:
      'Part of Mainjet’s data file is damaged, so a backup could not be restored. Export the maps and rides that you need one by one.',
  },
  recording: {
    title: 'Stop recording first',
    detail: 'A backup or restore would hold up the saving of your ride.',
  },
} satisfies Record<string, UserMessage>;

export type BackupFailure = keyof typeof FAILURE_MESSAGES;

export class BackupError extends AppError {
  constructor(failure: BackupFailure, cause?: unknown) {
    super(`backup or restore failed with reason ${failure}`, FAILURE_MESSAGES[failure], { cause });
  }
}
