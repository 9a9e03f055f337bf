import { createStore } from 'zustand/vanilla';
import type { FirmwareJob } from '../../domain/firmware/firmwareJob';
import type { ImageRefusal } from '../../domain/firmware/firmwareUpdateRules';
import type { FirmwareImage } from '../../domain/protocol/firmwareImage';

export type FirmwareSelection =
  | { fileName: string; image: FirmwareImage; refusal?: never }
  | { fileName: string; image?: never; refusal: ImageRefusal };

export interface FirmwareState {
  /** The file that was chosen last. */
  selection: FirmwareSelection | null;
  /** The latest attempt to install `selection` or, without one, a job of an earlier launch. */
  job: FirmwareJob | null;
}

export const createFirmwareStore = () =>
  createStore<FirmwareState>(() => ({ selection: null, job: null }));
