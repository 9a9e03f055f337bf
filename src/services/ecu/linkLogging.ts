import type { ServiceContext } from '../serviceContext';
import type { ConnectionManager } from './connectionManager';
import type { ConnectionState } from './connectionStore';
import type { EcuLink } from './link/ecuLink';

interface LoggingDependencies extends ServiceContext {
  link: EcuLink;
  connection: ConnectionManager;
}

function describeState(state: ConnectionState): string {
  const { status, controller, attemptNumber, failureCode, telemetryStatus } = state;
  if (controller) {
    return `connected to ${controller.model} ${controller.firmwareVersion}, telemetry ${telemetryStatus}`;
  }
  if (status !== 'disconnected') return `${status}, attempt ${attemptNumber}`;
  return failureCode ? `${status} with code ${failureCode}` : status;
}

/** Logs each change of the connection and of the phone's Bluetooth. */
export function startLinkLogging(dependencies: LoggingDependencies): void {
  const { link, connection, bluetooth, logger, onDispose } = dependencies;

  function logStateChange(state: ConnectionState, previousState: ConnectionState) {
    if (previousState.controller && !state.controller) {
      const { acceptedCount, droppedCount } = link.getFrameCounts();
      logger.logEvent(`frames since launch: ${acceptedCount} accepted, ${droppedCount} dropped`);
    }
    const description = describeState(state);
    if (description !== describeState(previousState)) logger.logEvent(`link ${description}`);
  }

  onDispose(connection.store.subscribe(logStateChange));
  onDispose(
    bluetooth.onAvailabilityChange((availability) =>
      logger.logEvent(`Bluetooth availability is ${availability}`),
    ),
  );
}
