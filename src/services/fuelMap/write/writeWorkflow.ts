import type { MapWriteSource } from '../../../domain/fuelMap/fuelMap';
import {
  createMapWriteStore,
  type MapWriteState,
  type SourceTable,
  type WriteProgress,
  type WriteReview,
} from './mapWriteStore';
import type { ConnectedController } from '../../ecu/connectionStore';
import type { ReadonlyStore } from '../../../store/readonlyStore';
import { formatUserMessage, AppError, getUserMessage } from '../../../utils/appError';
import type { Unsubscribe } from '../../../utils/emitter';
import { deriveOutcome } from './deriveOutcome';
import { executeWrite } from './executeWrite';
import { findSourceTable } from './findSourceTable';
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
  const { guards, connection, phone, database, repositories, writeLog, backgroundErrors } =
    services;
  const store = createMapWriteStore();
  const setState = (state: MapWriteState) => store.setState(state, true);
  let isActive = false;
  /** The pending or completed load of the current review. */
  let reviewLoad: { connectionNumber: number; cancellation: AbortController } | null = null;
  /** By serial. Once a restore is settled, "previous" is the map that it removed. */
  const restoreSources = new Map<string, SourceTable | null>();

  async function findSource(serial: string) {
    const source = restoreSources.get(serial) ?? (await findSourceTable(services, request, serial));
    if (request.source === 'previous') restoreSources.set(serial, source);
    return source;
  }

  async function loadReviewState(controller: ConnectedController, signal: AbortSignal) {
    try {
      const review = await loadReview(services, findSource(controller.serial), controller);
      if (!signal.aborted) setState({ status: 'reviewing', review });
    } catch (error) {
      if (!signal.aborted) setState({ status: 'reviewFailed', error });
    }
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
        const userMessage = {
          title: 'Nothing was written',
          detail: formatUserMessage(getUserMessage(cause)),
        };
        throw new AppError('write failed before writeMap was sent', userMessage, { cause });
      });
    setState({ status: 'finished', review, progress, outcome });
    phone.playHaptic(outcome.isVerified ? 'success' : 'rejection');
    refreshOutcome().catch(backgroundErrors.emit);
  }

  /** Follows the log, where a later read settles a write, and a failed commit leaves it pending. */
  async function refreshOutcome() {
    const state = store.getState();
    if (state.status !== 'finished') return;
    const entry = await repositories.writeLog.find(state.outcome.entry);
    if (!entry || entry.outcome === state.outcome.entry.outcome) return;
    const outcome = await deriveOutcome(writeLog, entry);
    if (entry.outcome === 'pending') outcome.readBack = 'unsaved';
    if (store.getState() === state) setState({ ...state, outcome });
  }

  return {
    store,
    confirm,
    start() {
      const unsubscribeFromGuards = guards.onInputChange(synchronizeReview);
      const unsubscribeFromLog = database.onChange((entityName) => {
        if (entityName === 'writeLog') refreshOutcome().catch(backgroundErrors.emit);
      });
      isActive = true;
      synchronizeReview();
      return () => {
        isActive = false;
        unsubscribeFromGuards();
        unsubscribeFromLog();
        cancelReviewLoad();
      };
    },
    retry() {
      if (store.getState().status !== 'writing') restartReview();
    },
  };
}
