import { CommandRejectedError } from './commandErrors';
import type { SendCommand } from './commandQueue';
import type { EcuLink } from './ecuLink';

/**
 * Returns `link.send` for one command that writes to the controller's flash. After `storageFailure`
 * a read-back can return values that are only in RAM, so it cannot stand in for a lost reply: until
 * an `ok` arrives, a send that gets no reply rejects with that `storageFailure`.
 */
export function createPersistentWriteSender(link: EcuLink): SendCommand {
  let storageFailure: CommandRejectedError | null = null;

  return async (name, parameters, options) => {
    try {
      const result = await link.send(name, parameters, options);
      storageFailure = null;
      return result;
    } catch (error) {
      if (!(error instanceof CommandRejectedError)) throw storageFailure ?? error;
      if (error.code === 'storageFailure') storageFailure = error;
      throw error;
    }
  };
}
