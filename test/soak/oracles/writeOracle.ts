import isEqual from 'lodash/isEqual';
import { isFirmwareSupported } from '../../../src/domain/firmware/firmwareVersion';
import type { SoakContext } from '../soakContext';

/** The age limit of a frame, plus the radio's delay in both directions. */
const MAX_ENGINE_DETECTION_MS = 1200;
const STOPPED_ENGINE_COMMANDS = ['writeMap', 'calTps', 'fwBegin', 'fwEnd'];

/** The simulator option that each command changes. */
const WRITTEN_OPTIONS = {
  writeMap: 'trimTable',
  calTps: 'tpsCalibration',
  setSpoof: 'spoofSettings',
  fwBegin: 'firmwareVersion',
  fwChunk: 'firmwareVersion',
  fwEnd: 'firmwareVersion',
};

/** Checks each write where it arrives, and each reported success against the controller's state. */
export function createWriteOracle(context: SoakContext, mapOracle) {
  const { app, checkInvariant, logEvent, getNowMs } = context;
  /** The rider's latest request for each of `WRITTEN_OPTIONS`. */
  const requests = {};
  /** By device id; absent while the engine is stopped. */
  const engineStartTimesMs = new Map<string, number>();

  function checkSuccess(optionName: string, eventName: string, request = requests[optionName]) {
    const { deviceId, value } = request;
    const storedValue = app.simulators[deviceId].getState()[optionName];
    checkInvariant(isEqual(storedValue, value), `${optionName} was verified falsely`);
    logEvent(eventName);
  }

  return {
    engineStartTimesMs,

    expectWrite(optionName: string, deviceId: string, value: unknown) {
      requests[optionName] = { deviceId, value };
    },

    checkCommand(deviceId: string, commandName: string) {
      if (!(commandName in WRITTEN_OPTIONS)) return;
      const request = requests[WRITTEN_OPTIONS[commandName]];
      checkInvariant(request?.deviceId === deviceId, `${commandName} reached the wrong controller`);

      const runningMs = getNowMs() - (engineStartTimesMs.get(deviceId) ?? Infinity);
      checkInvariant(
        !STOPPED_ENGINE_COMMANDS.includes(commandName) || runningMs < MAX_ENGINE_DETECTION_MS,
        `${commandName} reached an engine that has run for ${runningMs} ms`,
      );

      // By the time of a retry, the first attempt may have replaced the table.
      if (!['writeMap', 'fwBegin'].includes(commandName) || request.hasArrived) return;
      request.hasArrived = true;
      const { trimTable, firmwareVersion } = app.simulators[deviceId].getState();
      if (!isFirmwareSupported(firmwareVersion)) return;
      checkInvariant(mapOracle.isTableSaved(trimTable), `${commandName} arrived without a backup`);
    },

    /** While a write waits for the engine check, a refused one can replace its entry in `requests`. */
    checkMapOutcome({ controller: { deviceId }, table }, { isVerified }) {
      if (isVerified) checkSuccess('trimTable', 'mapVerified', { deviceId, value: table });
      else logEvent('mapUnverified');
    },

    observeServices() {
      const { calibrationWizard, spoofWriter, firmwareUpdater } = app.services;
      const stores = { calTps: calibrationWizard.writeStore, setSpoof: spoofWriter.store };
      for (const [commandName, store] of Object.entries(stores)) {
        store.subscribe(({ status }) => status === 'failed' && logEvent(`${commandName}Failed`));
      }
      calibrationWizard.store.subscribe(({ step }, previousState) => {
        if (step.name === 'sweep' && step !== previousState.step) {
          checkSuccess('tpsCalibration', 'calTpsVerified');
        }
      });
      spoofWriter.store.subscribe(({ status }) => {
        if (status === 'verified') checkSuccess('spoofSettings', 'setSpoofVerified');
      });
      firmwareUpdater.store.subscribe(({ job }) => {
        if (job?.state === 'done') {
          // A later connection or launch can complete a job, so it may not be the latest request.
          const states = Object.values(app.simulators).map(({ getState }) => getState());
          const version = states.find(({ serial }) => serial === job.serial)?.firmwareVersion;
          checkInvariant(version === job.toVersion, 'firmwareVersion was verified falsely');
          logEvent('firmwareDone');
        }
        if (job?.state === 'failed') logEvent('firmwareFailed');
      });
    },
  };
}
