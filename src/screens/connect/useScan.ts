import type { ScanState } from '../../services/ecu/scanStore';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

export function useScan<Selection>(select: (state: ScanState) => Selection): Selection {
  return useStore(useServices().scanner.store, select);
}
