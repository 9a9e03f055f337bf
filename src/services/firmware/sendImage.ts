import { fromByteArray } from 'base64-js';
import { COMMAND_RETRY_COUNT, MAX_CHUNK_BYTE_COUNT } from '../../domain/protocol/commands';
import type { CancelTimer } from '../../platform/clock';
import { AppError } from '../../utils/appError';
import { splitBytes } from '../../utils/bytes';
import type { EcuServices } from '../ecu/createEcuServices';
import type { SendCommand } from '../ecu/link/commandQueue';
import { JobEndedError, type Installation } from './installation';
import { waitForEngineData } from './waitForEngineData';

/** Its frame fits 16 fragments of 244 bytes. The maximum spills into a 17th, which is 6 % slower. */
const CHUNK_BYTE_COUNT = MAX_CHUNK_BYTE_COUNT - 12;
/** Its frame fits 2 such fragments, so it rarely loses one in each of its attempts. */
const RETRY_CHUNK_BYTE_COUNT = 300;

function assertNotCancelled({ scope, cancellationSignal }: Installation) {
  if (!cancellationSignal.aborted) return;
  throw new JobEndedError('cancelled', {
    title: 'Nothing was installed',
    detail: `The controller still runs ${scope.controller.firmwareVersion}.`,
  });
}

/** A gap in the telemetry delays the next command; an engine start or Cancel stops the current one. */
function createGuardedSender(services: EcuServices, installation: Installation): SendCommand {
  const { scope } = installation;
  function assertPrecondition() {
    assertNotCancelled(installation);
    if (services.liveData.getEngineState() === 'running') scope.assertStillAllowed();
  }

  return async (name, parameters, options) => {
    await waitForEngineData(services);
    scope.assertStillAllowed();
    return services.link.send(name, parameters, { ...options, assertPrecondition });
  };
}

/** Resolves to false if a fragment was lost inside a payload and left valid base64. */
async function attemptTransfer(
  services: EcuServices,
  installation: Installation,
  isRetry: boolean,
) {
  const { clock } = services;
  const { bytes, version, sha256 } = installation.image;
  const sendCommand = createGuardedSender(services, installation);
  const startMs = clock.getMonotonicMs();
  let bytesSent = 0;
  let cancelReport: CancelTimer | undefined;
  const reportProgress = () =>
    installation.updateJob({ bytesSent, transferDurationMs: clock.getMonotonicMs() - startMs });

  await sendCommand('fwBegin', { byteCount: bytes.length, version, sha256 });
  try {
    for (const chunk of splitBytes(bytes, isRetry ? RETRY_CHUNK_BYTE_COUNT : CHUNK_BYTE_COUNT)) {
      const parameters = { byteOffset: bytesSent, payloadBase64: fromByteArray(chunk) };
      const { nextByteOffset } = await sendCommand('fwChunk', parameters, {
        isFragmentLengthOdd: isRetry,
      });
      if (nextByteOffset !== bytesSent + chunk.length) return false;
      bytesSent = nextByteOffset;
      // Deferred, so that the screen renders while the next fragment is in flight, not before it.
      cancelReport?.();
      cancelReport = clock.startTimer(0, reportProgress);
    }
    assertNotCancelled(installation);
    return true;
  } finally {
    cancelReport?.();
    reportProgress();
  }
}

/** A short chunk is already stored and the protocol cannot rewind, so a retry starts at `fwBegin`. */
export async function sendImage(services: EcuServices, installation: Installation): Promise<void> {
  for (let retryCount = 0; retryCount <= COMMAND_RETRY_COUNT; retryCount++) {
    if (await attemptTransfer(services, installation, retryCount > 0)) return;
  }
  throw new AppError('fwChunk returned a wrong nextByteOffset in every attempt', {
    title: 'Part of the file was lost on the way',
    detail: 'Move closer to the bike and try again.',
  });
}
