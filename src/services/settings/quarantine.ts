import dayjs from 'dayjs';
import type { AppDependencies } from '../../platform/appDependencies';
import { DATABASE_FILE_NAME } from '../../platform/databaseFiles';

const FILE_NAME_PREFIX = 'mainjet-old-';

/** Renames the closed database, so that the next start creates an empty one. */
export function quarantineDatabase({ databaseFiles, clock }: AppDependencies): Promise<void> {
  const dateTime = dayjs(clock.getWallMs()).format('YYYY-MM-DD-HHmmss');
  return databaseFiles.rename(DATABASE_FILE_NAME, `${FILE_NAME_PREFIX}${dateTime}.db`);
}

export async function listQuarantinedFiles({ databaseFiles }: AppDependencies): Promise<string[]> {
  return (await databaseFiles.listNames()).filter((name) => name.startsWith(FILE_NAME_PREFIX));
}
