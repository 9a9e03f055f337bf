import { DOUBLE_TAP_INTERVAL_MS } from '../../../constants/gestures';
import type { MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import { sleep } from '../../../platform/clock';
import {
  createMapWriteStore,
  type MapWriteState,
  type WriteProgress,
  type WriteReview,
} from './mapWriteStore';
import type { ConnectedController } from '../../ecu/connectionStore';
import type { ReadonlyStore } from '../../../store/readonlyStore';
import { AppError, getUserMessage } from '../../../utils/appError';
import type { Unsubscribe } from '../../../utils/emitter';
import { executeWrite } from './executeWrite';
import { loadReview } from './loadReview';
import type { WriteServices } from './writeServices';

/** The write of one map, from its review to its outcome. */
export interface WriteWorkflow {
  store: ReadonlyStore<MapWriteState>;
  /** Loads a review on this connection and on each later one, until the result is called. */
  start: () => Unsubscribe;
  /** Writes `review` if it is the current one. Rejects only if nothing was sent. */
  confirm: (review: WriteReview) => Promise<void>;
  /** Discards a failure or an outcome, and loads a new review. */
  retry: () => void;
}

export function createWriteWorkflow(
  services: WriteServices,
  request: MapWriteSource,
): WriteWorkflow {
  const { guards, connection, clock, phone } = services;
  const store = createMapWriteStore();
  const setState = (state: MapWriteState) => store.setState(state, true);
  let isActive = false;
  /** The pending or completed load of the current review. */
  let reviewLoad: { connectionNumber: number; cancellation: AbortController } | null = null;

  async function loadReviewState(controller: ConnectedController, signal: AbortSignal) {
    const [state] = await Promise.all([
      loadReview(services, request, controller).then<MapWriteState, MapWriteState>(
        (review) => ({ status: 'reviewing', review }),
        (error: unknown) => ({ status: 'reviewFailed', error }),
      ),
      // The confirming button appears where Write or Retry was, so a double tap must end first.
      sleep(clock, DOUBLE_TAP_INTERVAL_MS, signal),
    ]);
    if (!signal.aborted) setState(state);
  }

  function cancelReviewLoad() {
    reviewLoad?.cancellation.abort();
    reviewLoad = null;
  }

  function restartReview() {
    cancelReviewLoad();
    setState({ status: 'reading' });
    synchronizeReview();
  }

  /** Ignores the engine guard: on a slow link, the read itself can make the telemetry stale. */
  function synchronizeReview() {
    const { status } = store.getState();
    if (!isActive || status === 'writing' || status === 'finished') return;
    const { controller } = connection.store.getState();
    if (reviewLoad) {
      if (reviewLoad.connectionNumber !== controller?.connectionNumber) restartReview();
    } else if (controller && guards.getBlockReason('read') === null) {
      const cancellation = new AbortController();
      reviewLoad = { connectionNumber: controller.connectionNumber, cancellation };
      void loadReviewState(controller, cancellation.signal);
    }
  }

  async function confirm(review: WriteReview) {
    const state = store.getState();
    if (state.status !== 'reviewing' || state.review !== review) return;

    let progress: WriteProgress = { step: 'backup', sendFailure: null };
    function updateProgress(changes?: Partial<WriteProgress>) {
      progress = { ...progress, ...changes };
      setState({ status: 'writing', review, progress });
    }

    const releaseKeepAwake = phone.keepScreenAwake();
    updateProgress();
    const outcome = await guards
      .runExclusive('mapWrite', (scope) =>
        executeWrite(services, { request, review, onProgress: updateProgress }, scope),
      )
      .finally(releaseKeepAwake)
      .catch((cause: unknown) => {
        restartReview();
        const { title, detail } = getUserMessage(cause);
        const userMessage = { title: 'Nothing was written', detail: `${title}. ${detail}` };
        throw new AppError('write failed before writeMap was sent', userMessage, { cause });
      });
    setState({ status: 'finished', review, progress, outcome });
    phone.playHaptic(outcome.isVerified ? 'success' : 'rejection');
  }

  return {
    store,
    confirm,
    start() {
      const unsubscribe = guards.onInputChange(synchronizeReview);
      isActive = true;
      synchronizeReview();
      return () => {
        isActive = false;
        unsubscribe();
        cancelReviewLoad();
      };
    },
    retry() {
      if (store.getState().status !== 'writing') restartReview();
    },
  };
}
