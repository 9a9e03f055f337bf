import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { DiagnosticsState } from '../services/tps/diagnostics';
import { useFocusedStore } from './useFocusedStore';
import { useServices } from './useServices';

export function useDiagnostics<Selection>(select: (state: DiagnosticsState) => Selection) {
  return useFocusedStore(useServices().diagnostics.store, select);
}

/** Polls `getDiag` while the screen is in view. An `intervalMs` of null turns that off. */
export function useDiagnosticsPolling(intervalMs: number | null): void {
  const { diagnostics } = useServices();
  useFocusEffect(
    useCallback(
      () => (intervalMs === null ? undefined : diagnostics.startAutoRefresh(intervalMs)),
      [diagnostics, intervalMs],
    ),
  );
}
