import { createEmitter, type Subscribe } from '../../../utils/emitter';
import { TransportError } from '../../transportError';

/** The lifetime of one scan or connection. Native results that arrive after its end are ignored. */
export interface OperationScope {
  isActive: () => boolean;
  /** Idempotent. Pending and later calls reject with `error`, which defaults to `disconnected`. */
  end: (error?: TransportError) => void;
  onEnd: Subscribe<TransportError>;
  /** Runs `call` only while the scope is active, and rejects as soon as it ends. */
  runCall: <Result>(call: () => Result | Promise<Result>) => Promise<Result>;
}

export function createOperationScope(): OperationScope {
  const endEvents = createEmitter<TransportError>();
  let endError: TransportError | null = null;

  return {
    isActive: () => endError === null,
    onEnd: endEvents.subscribe,
    end(error = new TransportError('disconnected')) {
      if (endError) return;
      endError = error;
      endEvents.emit(error);
    },
    runCall: (call) =>
      new Promise((resolve, reject) => {
        if (endError) throw endError;
        const unsubscribe = endEvents.subscribe(reject);
        Promise.resolve(call()).finally(unsubscribe).then(resolve, reject);
      }),
  };
}
