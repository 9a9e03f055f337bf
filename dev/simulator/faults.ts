import type { CommandFrame } from './controller/commandProcessor';

/** Hooks that inject a fault at an exact step. Each may also call the simulator's control API. */
export interface FaultHooks {
  /** Called for each fragment in either direction. True loses it without an error. */
  shouldLoseFragment?: (direction: 'toController' | 'toApp', fragment: Uint8Array) => boolean;
  /** Called when a command has arrived, before it is executed. */
  onCommand?: (frame: CommandFrame) => void;
  /** Called after a command was executed. Delays its reply; `Infinity` loses it. */
  getReplyDelayMs?: (frame: CommandFrame) => number;
}
