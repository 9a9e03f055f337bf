import { useStore } from 'zustand';
import type { ScanState } from '../store/scanStore';
import { useServices } from './useServices';

export function useScan<Selection>(select: (state: ScanState) => Selection): Selection {
  return useStore(useServices().scanner.store, select);
}
