import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import type { CommandResult } from '../../domain/protocol/commands';
import { sleep, type Clock } from '../../platform/clock';
import type { OperationLock } from '../guards/operationLock';
import type { ServiceContext } from '../serviceContext';
import type { ConnectionManager } from './connectionManager';
import type { SendOptions } from './link/commandQueue';
import type { EcuLink } from './link/ecuLink';

/**
 * Sends `commandName` at most every `intervalMs`, never two at once, until the returned function is
 * called. Polling pauses while disconnected, on unsupported firmware and during a firmware update.
 * A failed poll produces no result, so a consumer detects failure by the age of its last one.
 */
export type StartPolling = <Name extends 'getDiag' | 'wbStatus'>(
  commandName: Name,
  intervalMs: number,
  onResult: (result: CommandResult<Name>) => void,
) => () => void;

interface PollerDependencies extends ServiceContext {
  link: EcuLink;
  backgroundClock: Clock;
  connection: ConnectionManager;
  operationLock: OperationLock;
}

export function createPoller(dependencies: PollerDependencies): StartPolling {
  const { link, clock, backgroundClock, connection, operationLock } = dependencies;

  function canPoll() {
    const { controller } = connection.store.getState();
    const isUpdating = operationLock.store.getState() === 'firmwareUpdate';
    return controller !== null && isFirmwareSupported(controller.firmwareVersion) && !isUpdating;
  }

  return (commandName, intervalMs, onResult) => {
    const polling = new AbortController();
    const isStopped = () => polling.signal.aborted;
    const sendOptions: SendOptions = {
      isPoll: true,
      // Discards a poll that has waited in the queue for longer than it was needed.
      assertPrecondition() {
        if (isStopped() || !canPoll()) throw new Error(`polling of ${commandName} is inactive`);
      },
    };

    async function runPollLoop() {
      while (!isStopped()) {
        const nextPollMs = clock.getMonotonicMs() + intervalMs;
        if (canPoll()) {
          const result = await link.send(commandName, {}, sendOptions).catch(() => null);
          if (result && !isStopped()) onResult(result);
        }
        await sleep(backgroundClock, nextPollMs - clock.getMonotonicMs(), polling.signal);
      }
    }

    void runPollLoop();
    return () => polling.abort();
  };
}
