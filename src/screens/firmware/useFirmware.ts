import omit from 'lodash/omit';
import { useShallow } from 'zustand/react/shallow';
import type { JobStatus } from '../../domain/firmware/firmwareJob';
import type { FirmwareState } from '../../services/firmware/firmwareStore';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

export function useFirmware<Selection>(select: (state: FirmwareState) => Selection): Selection {
  return useStore(useServices().firmwareUpdater.store, select);
}

/** Does not re-render for each chunk, since a long render slows the transfer. */
export function useJobStatus(): JobStatus | null {
  return useFirmware(useShallow(({ job }) => job && omit(job, 'bytesSent', 'transferDurationMs')));
}
