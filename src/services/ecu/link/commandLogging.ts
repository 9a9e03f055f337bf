import { TransportError } from '../../../platform/transportError';
import { GuardError } from '../../guards/guardError';
import type { ServiceContext } from '../../serviceContext';
import { CommandRejectedError, CommandTimeoutError } from './commandErrors';
import type { SendCommand } from './commandQueue';

function describeFailure(error: unknown): string {
  if (error instanceof CommandRejectedError) return `err ${error.code}`;
  if (error instanceof CommandTimeoutError) return 'timeout';
  if (error instanceof TransportError) return error.code;
  return error instanceof GuardError ? `blocked ${error.reason}` : 'cancelled';
}

/** The duration includes the wait in the queue and every retry. Parameters are never logged. */
export function addCommandLogging(
  { clock, logger }: Pick<ServiceContext, 'clock' | 'logger'>,
  send: SendCommand,
): SendCommand {
  return async (name, parameters, options) => {
    const startMs = clock.getMonotonicMs();
    let outcome = 'ok';
    try {
      return await send(name, parameters, options);
    } catch (error) {
      outcome = describeFailure(error);
      throw error;
    } finally {
      logger.logCommand(name, clock.getMonotonicMs() - startMs, outcome);
    }
  };
}
