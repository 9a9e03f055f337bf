import { z } from 'zod';
import { isFirmwareSupported } from '../../../src/domain/firmware/firmwareVersion';
import { CONTROLLER_IDENTITY, type OptionsStore } from '../options';
import { CommandRefusal, refuseUnless, type CommandHandler } from './commandRefusal';
import { createFirmwareCommands } from './firmwareCommands';
import type { Sensors } from './sensors';
import { createTuningCommands } from './tuningCommands';

export const commandFrameSchema = z.looseObject({ cmd: z.string(), id: z.int() });

export type CommandFrame = z.infer<typeof commandFrameSchema>;

/** Returns a function that executes the commands of one connection and returns each reply. */
export function createCommandProcessor(
  options: OptionsStore,
  sensors: Sensors,
  installFirmware: (version: string) => void,
  repliesById: Map<number, object>,
): (frame: CommandFrame) => object {
  const isSupported = () => isFirmwareSupported(options.getState().firmwareVersion);
  const tuningCommands = createTuningCommands(options, sensors);
  const basicCommands: Record<string, CommandHandler> = {
    ...createFirmwareCommands(sensors, installFirmware),
    getInfo() {
      const { serial, firmwareVersion: fw, tpsCalibration, spoofSettings } = options.getState();
      return {
        ...CONTROLLER_IDENTITY,
        serial,
        fw,
        ...(isSupported() && { tpsCalibration, spoofSettings }),
      };
    },
  };

  function evictReplies() {
    if (!options.getState().shouldKeepReplyCache) repliesById.clear();
  }

  function executeCommand(frame: CommandFrame) {
    try {
      const handleCommand =
        basicCommands[frame.cmd] ?? (isSupported() && tuningCommands[frame.cmd]);
      refuseUnless(handleCommand, 'unknownCommand');
      return { ok: true, ...handleCommand(frame) };
    } catch (error) {
      if (error instanceof CommandRefusal) return { err: error.code };
      throw error;
    }
  }

  evictReplies();
  return (frame) => {
    const { id } = frame;
    const reply = repliesById.get(id) ?? { type: 'reply', id, ...executeCommand(frame) };
    evictReplies();
    repliesById.set(id, reply);
    return reply;
  };
}
