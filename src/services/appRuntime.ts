import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { AppDependencies } from '../platform/appDependencies';
import { DATABASE_FILE_NAME } from '../platform/databaseFiles';
import type { ReadonlyStore } from '../store/readonlyStore';
import { createServices, type Services } from './createServices';
import { pickScreenServices, type ScreenServices } from './screenServices';
import { quarantineDatabase } from './settings/quarantine';

type RuntimeState =
  | { status: 'idle' | 'starting' }
  | { status: 'started'; startCount: number; services: Services; screenServices: ScreenServices }
  | { status: 'failed'; error: unknown };

/**
 * Owns the services for as long as the process lives. Android unmounts React whenever it destroys
 * the activity, which must end no recording, write or update.
 */
export interface AppRuntime {
  store: ReadonlyStore<RuntimeState>;
  /** Starts a runtime that was created in the background. Otherwise it does nothing. */
  start: () => void;
  /** Replaces every service, store and screen. The new ones report `pendingError`, if given. */
  restart: (pendingError?: unknown) => Promise<void>;
  /** Resolves once the entry is stored. Does nothing unless the services have started. */
  logUncaughtError: (error: unknown) => Promise<void>;
  /** For a failed start. */
  exportDatabase: () => Promise<void>;
  /** For a failed start: keeps the database under another name, and starts with an empty one. */
  resetDatabase: () => Promise<void>;
}

export function createAppRuntime(dependencies: AppDependencies): AppRuntime {
  const store = createStore<RuntimeState>(() => ({ status: 'idle' }));
  // The database has to be closed before it is opened again, shared or renamed.
  const mutex = new Mutex();
  let startCount = 0;

  async function replaceServices(pendingError?: unknown) {
    const previousState = store.getState();
    store.setState({ status: 'starting' }, true);
    try {
      if (previousState.status === 'started') await previousState.services.dispose();
      const services = await createServices(dependencies);
      const { logger, backgroundErrors, phone } = services;
      if (previousState.status === 'failed') logger.logError('previous start', previousState.error);
      logger.logEvent(`app started, version ${phone.appVersion}`);
      if (pendingError !== undefined) backgroundErrors.emit(pendingError);
      const screenServices = pickScreenServices(services);
      store.setState(
        { status: 'started', startCount: ++startCount, services, screenServices },
        true,
      );
    } catch (error) {
      store.setState({ status: 'failed', error }, true);
    }
  }

  const runInStatus = (status: RuntimeState['status'], task: () => Promise<void>) =>
    mutex.runExclusive(async () => {
      if (store.getState().status === status) await task();
    });

  const start = () => void runInStatus('idle', replaceServices);
  // A process that the system starts without a screen must not connect.
  if (dependencies.lifecycle.isForeground()) start();

  return {
    store,
    start,
    restart: (pendingError) => mutex.runExclusive(() => replaceServices(pendingError)),
    async logUncaughtError(error) {
      const state = store.getState();
      if (state.status === 'started') await state.services.logger.logUncaughtError(error);
    },
    exportDatabase: () =>
      runInStatus('failed', () => dependencies.databaseFiles.share(DATABASE_FILE_NAME)),
    resetDatabase: () =>
      runInStatus('failed', async () => {
        await quarantineDatabase(dependencies);
        await replaceServices();
      }),
  };
}
