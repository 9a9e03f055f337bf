import { BLOCK_MESSAGES } from '../../../constants/blockMessages';
import type { CommandName, ControllerErrorCode } from '../../../domain/protocol/commands';
import { AppError, type UserMessage } from '../../../utils/appError';

const DAMAGED_DATA_MESSAGE: UserMessage = {
  title: 'The data arrived damaged',
  detail: 'The controller did not accept it. Move closer to the bike and try again.',
};

const REJECTION_MESSAGES = new Map<string, UserMessage>(
  Object.entries({
    badRequest: DAMAGED_DATA_MESSAGE,
    hashMismatch: DAMAGED_DATA_MESSAGE,
    badOffset: DAMAGED_DATA_MESSAGE,
    engineRunning: BLOCK_MESSAGES.engineRunning,
    unknownCommand: {
      title: 'The controller cannot do this',
      detail: 'Update its firmware and try again.',
    },
    outOfRange: {
      title: 'A value is out of range',
      detail: 'The controller did not accept it. Check the values and try again.',
    },
    gridSizeMismatch: {
      title: 'The grid size does not match',
      detail: 'Start from a map that was read from this controller.',
    },
    storageFailure: {
      title: 'The controller’s memory failed',
      detail: 'Turn the ignition off and on, then try again.',
    },
  } satisfies Record<ControllerErrorCode, UserMessage>),
);

/** The controller replied with `err`. */
export class CommandRejectedError extends AppError {
  readonly code: string;

  constructor(commandName: CommandName, code: string) {
    super(
      `controller rejected ${commandName} with err ${code}`,
      REJECTION_MESSAGES.get(code) ?? {
        title: 'The controller refused',
        detail: `It reported “${code.slice(0, 40)}”. Turn the ignition off and on, then try again.`,
      },
    );
    this.code = code;
  }
}

/** No attempt received a valid reply. The controller may have executed the command. */
export class CommandTimeoutError extends AppError {
  constructor(commandName: CommandName, attemptCount: number) {
    super(`${commandName} received no valid reply in ${attemptCount} attempts`, {
      title: 'The controller did not respond',
      detail: 'The request timed out. Check that the ignition is on, move closer and try again.',
    });
  }
}
