import { AppError, listCauseChain, type UserMessage } from '../utils/appError';

const FAILURE_MESSAGES = {
  open: {
    title: 'Could not open your data',
    detail: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  read: {
    title: 'Could not read your data',
    detail: 'Try again. If it keeps happening, restart Mainjet.',
  },
  write: {
    title: 'Could not save',
    detail: 'Your phone’s storage may be full. Free some space and try again.',
  },
} satisfies Record<string, UserMessage>;

const STORAGE_FULL_MESSAGE: UserMessage = {
  title: 'Your phone’s storage is full',
  detail: 'Mainjet needs some room to open your rides and maps. Free some space and try again.',
};

const FILE_DAMAGED_MESSAGE: UserMessage = {
  title: 'Your data file is damaged',
  detail:
    'Mainjet cannot read all of the file that holds your rides and maps. The tune on the controller is not affected.',
};

export type StorageOperation = keyof typeof FAILURE_MESSAGES;

/** expo-sqlite exposes no result code, so callers match the text that SQLite has for each. */
const getRootCause = (error: unknown) => String(listCauseChain(error).at(-1));

/** SQLite reports a file that it cannot create or extend in any of these ways. */
export const isOutOfSpace = (error: unknown) =>
  /disk is full|disk I\/O error|unable to open database/.test(getRootCause(error));

function selectMessage(operation: StorageOperation, error: unknown): UserMessage {
  const rootCause = getRootCause(error);
  if (/disk image is malformed|malformed database schema|not a database/.test(rootCause)) {
    return FILE_DAMAGED_MESSAGE;
  }
  const isFullAtLaunch = operation === 'open' && rootCause.includes('disk is full');
  return isFullAtLaunch ? STORAGE_FULL_MESSAGE : FAILURE_MESSAGES[operation];
}

/** Runs `task`, and turns any failure into an `AppError`. */
export async function runStorageOperation<Result>(
  operation: StorageOperation,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('SQLite query failed', selectMessage(operation, cause), { cause });
  }
}
