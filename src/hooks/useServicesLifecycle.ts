import { Mutex } from 'async-mutex';
import { createContext, use, useEffect, useReducer, useState } from 'react';
import type { AppDependencies } from '../platform/appDependencies';
import { createServices, type Services } from '../services/createServices';

type Startup =
  | { status: 'starting' }
  | { status: 'started'; services: Services }
  | { status: 'failed'; error: unknown };

/** Creates the services, and disposes of them on unmount and before a restart. */
export function useServicesLifecycle(dependencies: AppDependencies) {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const [restartCount, restart] = useReducer((count: number) => count + 1, 0);
  // The database has to be closed before it is opened again.
  const [lifecycleMutex] = useState(() => new Mutex());

  useEffect(() => {
    let isCurrent = true;
    const pendingStartup = lifecycleMutex.runExclusive(() =>
      createServices(dependencies).then<Startup, Startup>(
        (services) => ({ status: 'started', services }),
        (error: unknown) => ({ status: 'failed', error }),
      ),
    );
    void pendingStartup.then((result) => {
      if (isCurrent) setStartup(result);
    });

    return () => {
      isCurrent = false;
      setStartup({ status: 'starting' });
      void lifecycleMutex.runExclusive(async () => {
        const result = await pendingStartup;
        if (result.status === 'started') await result.services.dispose();
      });
    };
  }, [dependencies, lifecycleMutex, restartCount]);

  return { startup, restart };
}

export const RestartContext = createContext<(() => void) | null>(null);

/** Returns a function that discards every service, store, cached query and screen, and starts anew. */
export function useRestartApp(): () => void {
  const restart = use(RestartContext);
  if (!restart) throw new Error('useRestartApp was called outside RestartContext');
  return restart;
}
