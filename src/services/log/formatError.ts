import truncate from 'lodash/truncate';
import { AppError, listCauseChain } from '../../utils/appError';

/** The message of a failed query includes its parameters, which can be a page of samples. */
const MAX_MESSAGE_LENGTH = 300;
const STACK_FRAME_COUNT = 4;
/** Such as `code`, and the `errorCode`, `attErrorCode` and `reason` of a Bluetooth error. */
const DETAIL_NAME_PATTERN = /(code|reason)$/i;

function describeError(error: unknown) {
  const message = truncate(String(error).replace(/\s+/g, ' '), { length: MAX_MESSAGE_LENGTH });
  const details = Object.entries(error instanceof Error ? error : {})
    .filter(([name, value]) => DETAIL_NAME_PATTERN.test(name) && (value ?? null) !== null)
    .map(([name, value]) => `${name}=${String(value)}`);
  return [message, ...details].join(' ');
}

/** One line for `error` and for each cause. An unanticipated error also gets its top stack frames. */
export function formatError(error: unknown): string {
  const stack = error instanceof Error && !(error instanceof AppError) ? error.stack : undefined;
  const frames = stack?.match(/^ +at .*/gm)?.slice(0, STACK_FRAME_COUNT) ?? [];
  const [, ...causes] = listCauseChain(error);
  const causeLines = causes.map((cause) => `  caused by ${describeError(cause)}`);
  return [describeError(error), ...frames, ...causeLines].join('\n');
}
