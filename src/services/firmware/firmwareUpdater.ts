import { isJobActive, type FirmwareJob } from '../../domain/firmware/firmwareJob';
import {
  findImageMismatch,
  findUpdateWarnings,
  type UpdateWarning,
} from '../../domain/firmware/firmwareUpdateRules';
import { createFirmwareStore, type FirmwareSelection, type FirmwareState } from './firmwareStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { getUserMessage } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { assertSameConnection } from '../guards/assertSameConnection';
import { readFirmwareFile } from './readFirmwareFile';
import { restoreConnection } from './restoreConnection';
import { runFirmwareJob } from './runFirmwareJob';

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
  /** Releases the image and the last result, unless a job is running. */
  clearSelection: () => void;
}

export function createFirmwareUpdater(services: CoreServices): FirmwareUpdater {
  const { files, phone, clock, connection, guards, onDispose } = services;
  const store = createFirmwareStore();
  const disposal = new AbortController();
  onDispose(() => disposal.abort());

  function setSelection(selection: FirmwareSelection | null) {
    if (!isJobActive(store.getState().job)) store.setState({ selection, job: null });
  }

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
      setSelection({ fileName, refusal: getUserMessage(error) });
    }
  }

  const startUpdate: RunUpdate = async (confirmWarning) => {
    const { selection } = store.getState();
    if (!selection?.image) return null;
    const { fileName, image } = selection;
    const controller = guards.assertAllowed('firmwareUpdate');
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
      const onJobChange = (job: FirmwareJob) => store.setState({ job });
      return runFirmwareJob(services, { image, scope, signal: disposal.signal }, onJobChange);
    });
  };

  return {
    store,
    chooseFile,
    startUpdate,
    async retryUpdate(confirmWarning) {
      const { selection, job } = store.getState();
      await restoreConnection(services);
      const { controller } = connection.store.getState();
      if (job && controller && controller.deviceId !== job.deviceId) setSelection(null);
      return store.getState().selection === selection ? startUpdate(confirmWarning) : null;
    },
    clearSelection: () => setSelection(null),
  };
}
