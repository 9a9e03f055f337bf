import type { SoakContext } from '../soakContext';

/** After an injected failure of ROLLBACK, the next BEGIN fails with the last of these. */
const INJECTED_FAILURE_PATTERN = /injected|connection is closed|within a transaction/;
/** Follows a Stop before the first frame. */
const EMPTY_SESSION_MESSAGE = 'the session has no samples';

const getRootCause = (error) => (error.cause ? getRootCause(error.cause) : error);

/** Checks that idle or disposed services hold nothing, and that each background error was injected. */
export function createResourceOracle({ app, checkInvariant }: SoakContext) {
  /** Those made after start-up, which belong to an operation or a screen. */
  const subscriptions = new Set<{ sourceName: string }>();
  let startupListenerCount = 0;

  function trackSubscriptions(source, methodName: string, sourceName = methodName) {
    const subscribe = source[methodName];
    source[methodName] = (listener) => {
      const subscription = { sourceName };
      const unsubscribe = subscribe(listener);
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        unsubscribe();
      };
    };
  }

  return {
    observeServices() {
      const { link, liveData, diagnostics, backgroundErrors } = app.services;
      backgroundErrors.subscribe((error) => {
        const message = String(getRootCause(error));
        if (message.includes(EMPTY_SESSION_MESSAGE)) return;
        checkInvariant(INJECTED_FAILURE_PATTERN.test(message), `background error: ${message}`);
      });
      startupListenerCount = app.phone.getLifecycleListenerCount();
      for (const [serviceName, service] of Object.entries(app.services)) {
        if (service['store']) trackSubscriptions(service['store'], 'subscribe', serviceName);
      }
      trackSubscriptions(link, 'onTelemetry');
      trackSubscriptions(liveData, 'onTelemetry');
      trackSubscriptions(diagnostics, 'onReadings');
    },

    assertReleased(servicesState: 'idle' | 'disposed') {
      expect({
        timerCount: app.time.getAppTimerCount(),
        subscriptions: [...subscriptions],
        lifecycleListenerCount: app.phone.getLifecycleListenerCount(),
        keepAwakeCount: app.phone.state.keepAwakeCount,
        isBackgroundTaskRunning: app.phone.state.isBackgroundTaskRunning,
        lockHolder: app.services.operationLock.store.getState(),
        isConnected: Object.values(app.simulators).some((simulator) => simulator.isConnected()),
      }).toEqual({
        timerCount: 0,
        subscriptions: [],
        lifecycleListenerCount: servicesState === 'idle' ? startupListenerCount : 0,
        keepAwakeCount: 0,
        isBackgroundTaskRunning: false,
        lockHolder: null,
        isConnected: false,
      });
    },
  };
}
