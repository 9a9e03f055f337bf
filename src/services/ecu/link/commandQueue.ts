import {
  COMMAND_RETRY_COUNT,
  COMMAND_TIMEOUT_MS,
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
}

export type SendCommand = <Name extends CommandName>(
  name: Name,
  parameters: CommandParameters<Name>,
  options?: SendOptions,
) => Promise<CommandResult<Name>>;

export interface CommandQueue {
  send: SendCommand;
  handleReply: (reply: ReplyFrame) => void;
  /** Rejects the command in flight and all queued ones. */
  rejectAll: (error: Error) => void;
}

interface QueuedCommand extends SendOptions {
  name: CommandName;
  parameters: object;
  /** Aborted when the caller's promise has settled. */
  settledSignal: AbortSignal;
  handleReply: (reply: ReplyFrame) => void;
  reject: (error: Error) => void;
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
  let inFlight: { id: number; command: QueuedCommand } | null = null;

  async function runAttempts(command: QueuedCommand, id: number) {
    const frame = encodeFrame({ cmd: command.name, id, ...command.parameters });
    const shouldContinue = () => {
      if (command.settledSignal.aborted) return false;
      command.assertPrecondition?.();
      return true;
    };

    for (let attemptCount = 1; ; attemptCount++) {
      try {
        await writeFrame(frame, shouldContinue);
      } catch (error) {
        if (!isRetryable(error)) throw error;
      }
      await sleep(clock, COMMAND_TIMEOUT_MS, command.settledSignal);
      if (command.settledSignal.aborted) return;

      const isPreempted = command.isPoll && waitingCommands.length > 0;
      if (attemptCount > COMMAND_RETRY_COUNT || isPreempted) {
        throw new CommandTimeoutError(command.name, attemptCount);
      }
    }
  }

  function runNextCommand() {
    if (inFlight) return;
    const command = waitingCommands.shift() ?? waitingPolls.shift();
    if (!command) return;
    inFlight = { id: getNextId(), command };
    void runAttempts(command, inFlight.id)
      .catch(command.reject)
      .then(() => {
        inFlight = null;
        runNextCommand();
      });
  }

  const send: SendCommand = (name, parameters, options) =>
    new Promise((resolve, reject) => {
      const settlement = new AbortController();
      const command: QueuedCommand = {
        ...options,
        name,
        parameters,
        settledSignal: settlement.signal,
        reject(error) {
          settlement.abort();
          reject(error);
        },
        handleReply(reply) {
          if (reply.err !== undefined) {
            command.reject(new CommandRejectedError(name, reply.err));
            return;
          }
          // A damaged result counts as a lost reply: the retry fetches the controller's cached one.
          const result = RESULT_SCHEMAS[name].safeParse(reply);
          if (!result.success) return;
          settlement.abort();
          resolve(result.data);
        },
      };
      (command.isPoll ? waitingPolls : waitingCommands).push(command);
      runNextCommand();
    });

  return {
    send,
    handleReply(reply) {
      if (reply.id === inFlight?.id) inFlight.command.handleReply(reply);
    },
    rejectAll(error) {
      inFlight?.command.reject(error);
      for (const command of [...waitingCommands.splice(0), ...waitingPolls.splice(0)]) {
        command.reject(error);
      }
    },
  };
}
