import { isJobActive, type FirmwareJob } from '../../domain/firmware/firmwareJob';
import { recoverJob, settleJob } from '../../domain/firmware/jobRecovery';
import type { EcuServices } from '../ecu/createEcuServices';
import { runWhileConnected } from '../ecu/runWhileConnected';
import { createFirmwareStore, type FirmwareSelection } from './firmwareStore';

/**
 * Holds the linked controller's job. Its row stays until it succeeds, is cancelled or is dismissed,
 * so that a later launch or connection can tell how it ended.
 */
export async function loadJobTracker(services: EcuServices, disposalSignal: AbortSignal) {
  const { connection, preferences, backgroundErrors, onDispose } = services;
  const { firmwareJobs } = services.repositories;
  const store = createFirmwareStore();

  async function saveJob(job: FirmwareJob) {
    const failureKind = job.error?.kind;
    if (job.state === 'done' || failureKind === 'cancelled') await firmwareJobs.delete(job.serial);
    // The row of an unconfirmed job keeps the state that shows that the whole image was sent.
    else if (failureKind !== 'unconfirmed') await firmwareJobs.save(job);
  }

  function setJob(job: FirmwareJob) {
    const previousJob = store.getState().job;
    store.setState({ job });
    const isOnlyProgress = job.state === previousJob?.state && job.error === previousJob.error;
    if (!isOnlyProgress && !disposalSignal.aborted) saveJob(job).catch(backgroundErrors.emit);
  }

  /** Dismisses an ended job. Has no effect while a job runs. */
  function setSelection(selection: FirmwareSelection | null) {
    const { job } = store.getState();
    if (isJobActive(job) || disposalSignal.aborted) return;
    store.setState({ selection, job: null });
    if (job) firmwareJobs.delete(job.serial).catch(backgroundErrors.emit);
  }

  function settleFailedJob(): undefined {
    const { job } = store.getState();
    const { controller } = connection.store.getState();
    if (job?.error && job.serial === controller?.serial) {
      setJob(settleJob(job, controller.firmwareVersion));
    }
  }

  async function loadJob() {
    const { job } = store.getState();
    const { linkedSerial } = preferences.store.getState();
    if (isJobActive(job) || job?.serial === linkedSerial) return;
    if (job) store.setState({ selection: null, job: null });
    const storedJob = linkedSerial === null ? null : await firmwareJobs.find(linkedSerial);
    if (!storedJob || store.getState().selection) return;
    store.setState({ job: recoverJob(storedJob) });
    settleFailedJob();
  }

  onDispose(runWhileConnected(connection, settleFailedJob));
  onDispose(
    preferences.store.subscribe(({ linkedSerial }, previousState) => {
      if (linkedSerial !== previousState.linkedSerial) loadJob().catch(backgroundErrors.emit);
    }),
  );
  await loadJob();

  return { store, setJob, setSelection };
}
