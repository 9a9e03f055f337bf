import { raceTimeout, type Clock } from '../clock';

const LOG_TIMEOUT_MS = 1000;

/** React Native's handler ends a release build, so it runs only after `logError` has settled. */
export function installErrorHandler(clock: Clock, logError: (error: unknown) => Promise<void>) {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const forwardError = () => handleError(error, isFatal);
    raceTimeout(clock, LOG_TIMEOUT_MS, logError(error)).then(forwardError, forwardError);
  });
}
