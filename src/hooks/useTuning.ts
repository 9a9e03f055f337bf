import type { TuningState } from '../services/tuning/tuningStore';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function useTuning<Selection>(select: (state: TuningState) => Selection) {
  return useStore(useServices().sessionTuner.store, select);
}
