import type { FirmwareJob } from '../../domain/firmware/firmwareJob';
import {
  findImageMismatch,
  findUpdateWarnings,
  type UpdateWarning,
} from '../../domain/firmware/firmwareUpdateRules';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { waitForState } from '../../store/waitForState';
import { getUserMessage } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { assertSameConnection } from '../guards/assertSameConnection';
import type { FirmwareState } from './firmwareStore';
import { loadJobTracker } from './jobTracker';
import { readFirmwareFile } from './readFirmwareFile';
import { runFirmwareJob } from './runFirmwareJob';
import { waitForEngineData } from './waitForEngineData';

/** Resolves to false if the rider cancels the update. */
type ConfirmWarning = (warning: UpdateWarning) => Promise<boolean>;

/** Resolves to the job when it has ended, or to null if none started. Rejects if a guard blocks it. */
type RunUpdate = (confirmWarning: ConfirmWarning) => Promise<FirmwareJob | null>;

export interface FirmwareUpdater {
  store: ReadonlyStore<FirmwareState>;
  /** Opens the file picker, and sets `selection` to the verified image or the reason for its refusal. */
  chooseFile: () => Promise<void>;
  startUpdate: RunUpdate;
  /** Reconnects if needed, then starts again at byte 0. Discards the job of another controller. */
  retryUpdate: RunUpdate;
  /** Ends the running job, unless its whole image has been sent. */
  cancelUpdate: () => void;
  /** Releases the image and dismisses the last result, unless a job is running. */
  clearSelection: () => void;
}

export async function loadFirmwareUpdater(services: CoreServices): Promise<FirmwareUpdater> {
  const { files, phone, clock, connection, guards, onDispose } = services;
  const disposal = new AbortController();
  onDispose(() => disposal.abort());
  const { store, setJob, setSelection } = await loadJobTracker(services, disposal.signal);
  let cancellation = new AbortController();

  async function chooseFile() {
    const file = await files.pickFile();
    if (!file) return;
    const fileName = file.name;
    setSelection(null);
    try {
      const image = await readFirmwareFile(file, clock);
      const { controller } = connection.store.getState();
      const refusal = controller && findImageMismatch(image, controller);
      setSelection(refusal ? { fileName, refusal } : { fileName, image });
    } catch (error) {
      services.logger.logError('readFirmwareFile', error);
      setSelection({ fileName, refusal: getUserMessage(error) });
    }
  }

  const startUpdate: RunUpdate = async (confirmWarning) => {
    const { selection } = store.getState();
    if (!selection?.image) return null;
    const { fileName, image } = selection;
    const controller = await guards.waitUntilAllowed('firmwareUpdate');
    const refusal = findImageMismatch(image, controller);
    if (refusal) {
      setSelection({ fileName, refusal });
      return null;
    }

    const battery = await phone.getBatteryStatus();
    for (const warning of findUpdateWarnings(controller.firmwareVersion, image.version, battery)) {
      if (!(await confirmWarning(warning))) return null;
    }
    if (store.getState().selection !== selection) return null;

    return guards.runExclusive('firmwareUpdate', (scope) => {
      assertSameConnection(scope.controller, controller);
      cancellation = new AbortController();
      const signals = { cancellationSignal: cancellation.signal, disposalSignal: disposal.signal };
      return runFirmwareJob(services, { image, scope, ...signals }, setJob);
    });
  };

  return {
    store,
    chooseFile,
    startUpdate,
    async retryUpdate(confirmWarning) {
      const { selection } = store.getState();
      connection.reconnect();
      await waitForState(connection.store, ({ attemptNumber }) => attemptNumber === 0);
      await waitForEngineData(services);
      const { job } = store.getState();
      const { controller } = connection.store.getState();
      if (job?.state === 'done') return job;
      if (job && controller && controller.serial !== job.serial) setSelection(null);
      return store.getState().selection === selection ? startUpdate(confirmWarning) : null;
    },
    cancelUpdate: () => cancellation.abort(),
    clearSelection: () => setSelection(null),
  };
}
