import { createStore } from 'zustand/vanilla';
import type { FirmwareJob } from '../../domain/firmware/firmwareJob';
import type { FirmwareImage } from '../../domain/protocol/firmwareImage';
import type { UserMessage } from '../../utils/appError';

export type FirmwareSelection =
  | { fileName: string; image: FirmwareImage; refusal?: never }
  | { fileName: string; image?: never; refusal: UserMessage };

export interface FirmwareState {
  /** The file that was chosen last. */
  selection: FirmwareSelection | null;
  /** The latest attempt to install `selection`. */
  job: FirmwareJob | null;
}

export const createFirmwareStore = () =>
  createStore<FirmwareState>(() => ({ selection: null, job: null }));
