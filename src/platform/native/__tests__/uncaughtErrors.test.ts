import { startApp } from '../../../../test/support/testApp';
import { createAppRuntime } from '../../../services/appRuntime';
import { installErrorHandler } from '../uncaughtErrors';

/** `defaultHandler` returns the log as it is stored when React Native would end the app. */
async function startRuntime() {
  const { services, storage, time } = await startApp();
  await services.dispose();
  const runtime = createAppRuntime(services);
  await runtime.restart();
  const defaultHandler = jest.fn(() => storage.query('select line from log_entries').join());
  const setGlobalHandler = jest.fn();
  globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler };
  installErrorHandler(time.appClock, runtime.logUncaughtError);
  const [[reportError]] = setGlobalHandler.mock.calls;
  return { ...runtime.store.getState(), time, defaultHandler, reportError };
}

test('an uncaught exception is stored before the app ends, also during a map write', async () => {
  const { services, time, defaultHandler, reportError } = await startRuntime();
  const error = new TypeError('injected timer failure');
  services.operationLock.acquire('mapWrite');

  reportError(error, true);
  await time.advance(0);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  expect(defaultHandler).toHaveReturnedWith(
    expect.stringContaining('ERROR uncaught exception: TypeError: injected timer failure'),
  );
});

test('a blocked database delays the default handler by a second', async () => {
  const { services, time, defaultHandler, reportError } = await startRuntime();
  void services.runTransaction(() => new Promise(() => {}));

  reportError(new Error('injected timer failure'), true);
  await time.advance(1000);

  expect(defaultHandler).toHaveBeenCalledTimes(1);
});
