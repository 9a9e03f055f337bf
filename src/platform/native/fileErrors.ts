import { AppError, type UserMessage } from '../../utils/appError';

const FAILURE_MESSAGES = {
  read: {
    title: 'Could not read the file',
    detail:
      'Check that it is saved on this phone and that there is free space, then choose it again.',
  },
  write: {
    title: 'Could not create the file',
    detail: 'Free up some space on your phone and try again.',
  },
  share: {
    title: 'Could not share the file',
    detail: 'Close any other share sheet and try again.',
  },
  delete: {
    title: 'Not everything was deleted',
    detail: 'Restart Mainjet and try again.',
  },
} satisfies Record<string, UserMessage>;

type FileOperation = keyof typeof FAILURE_MESSAGES;

export const createFileError = (operation: FileOperation, cause: unknown) =>
  new AppError(`file operation ${operation} failed`, FAILURE_MESSAGES[operation], { cause });

export async function runFileOperation<Result>(
  operation: FileOperation,
  run: () => Result | Promise<Result>,
) {
  try {
    return await run();
  } catch (cause) {
    throw createFileError(operation, cause);
  }
}
