import {
  COMMAND_RETRY_COUNT,
  COMMAND_TIMEOUT_MS,
  isDamagedInTransit,
  RESULT_SCHEMAS,
  type CommandName,
  type CommandParameters,
  type CommandResult,
} from '../../../domain/protocol/commands';
import type { ReplyFrame } from '../../../domain/protocol/frames';
import { encodeFrame } from '../../../domain/protocol/framing';
import { sleep, type Clock } from '../../../platform/clock';
import { TransportError } from '../../../platform/transportError';
import { CommandRejectedError, CommandTimeoutError } from './commandErrors';
import type { WriteFrame } from './frameWriter';

export interface SendOptions {
  /** A poll queues behind other commands, and is not retried while one of them waits. */
  isPoll?: boolean;
  /** Runs before each fragment of each attempt. A throw aborts the frame and rejects the command. */
  assertPrecondition?: () => void;
  /** The loss of up to three such fragments inside a base64 payload makes its length invalid. */
  isFragmentLengthOdd?: boolean;
}

export type SendCommand = <Name extends CommandName>(
  name: Name,
  parameters: CommandParameters<Name>,
  options?: SendOptions,
) => Promise<CommandResult<Name>>;

export interface CommandQueue {
  send: SendCommand;
  handleReply: (reply: ReplyFrame) => void;
  /** True while a command other than a poll is in flight. */
  isTransferring: () => boolean;
  /** Rejects the command in flight and all queued ones. */
  rejectAll: (error: Error) => void;
}

interface QueuedCommand extends SendOptions {
  name: CommandName;
  parameters: object;
  attemptCount: number;
  isSettled: boolean;
  resolveIfValid: (reply: ReplyFrame) => boolean;
  reject: (error: Error) => void;
}

/** The attempts of a command that share one `id`. */
interface Exchange {
  id: number;
  command: QueuedCommand;
  completion: AbortController;
}

const isRetryable = (error: unknown) =>
  error instanceof TransportError && error.code === 'writeFailed';

/** The commands of one connection: one in flight, with its timeout and retries. */
export function createCommandQueue(
  writeFrame: WriteFrame,
  clock: Clock,
  getNextId: () => number,
): CommandQueue {
  const waitingCommands: QueuedCommand[] = [];
  const waitingPolls: QueuedCommand[] = [];
  let inFlight: Exchange | null = null;

  async function runAttempts({ id, command, completion: { signal } }: Exchange) {
    const frame = encodeFrame({ cmd: command.name, id, ...command.parameters });
    const shouldContinue = () => {
      if (signal.aborted) return false;
      command.assertPrecondition?.();
      return true;
    };

    do {
      command.attemptCount++;
      try {
        await writeFrame(frame, shouldContinue, command.isFragmentLengthOdd);
      } catch (error) {
        if (!isRetryable(error)) throw error;
      }
      await sleep(clock, COMMAND_TIMEOUT_MS, signal);
      if (signal.aborted) return;
    } while (canRetry(command));
    throw new CommandTimeoutError(command.name, command.attemptCount);
  }

  function canRetry({ attemptCount, isPoll }: QueuedCommand) {
    const isPreempted = isPoll && waitingCommands.length > 0;
    return attemptCount <= COMMAND_RETRY_COUNT && !isPreempted;
  }

  async function runCommand(command: QueuedCommand) {
    // The controller would answer the `id` of a damaged command with its cached refusal.
    while (!command.isSettled) {
      inFlight = { id: getNextId(), command, completion: new AbortController() };
      await runAttempts(inFlight).catch(command.reject);
    }
    inFlight = null;
    runNextCommand();
  }

  function runNextCommand() {
    if (inFlight) return;
    const command = waitingCommands.shift() ?? waitingPolls.shift();
    if (command) void runCommand(command);
  }

  function handleReply(reply: ReplyFrame) {
    if (reply.id !== inFlight?.id) return;
    const { command, completion } = inFlight;
    if (reply.err === undefined) {
      // A damaged result counts as a lost reply: the retry fetches the controller's cached one.
      if (!command.resolveIfValid(reply)) return;
    } else if (!isDamagedInTransit(command.name, reply.err) || !canRetry(command)) {
      command.reject(new CommandRejectedError(command.name, reply.err));
    }
    completion.abort();
  }

  const send: SendCommand = (name, parameters, options) =>
    new Promise((resolve, reject) => {
      const command: QueuedCommand = {
        ...options,
        name,
        parameters,
        attemptCount: 0,
        isSettled: false,
        reject(error) {
          command.isSettled = true;
          reject(error);
        },
        resolveIfValid(reply) {
          const result = RESULT_SCHEMAS[name].safeParse(reply);
          if (!result.success) return false;
          command.isSettled = true;
          resolve(result.data);
          return true;
        },
      };
      (command.isPoll ? waitingPolls : waitingCommands).push(command);
      runNextCommand();
    });

  return {
    send,
    handleReply,
    isTransferring: () => inFlight !== null && !inFlight.command.isPoll,
    rejectAll(error) {
      inFlight?.command.reject(error);
      inFlight?.completion.abort();
      for (const command of [...waitingCommands.splice(0), ...waitingPolls.splice(0)]) {
        command.reject(error);
      }
    },
  };
}
