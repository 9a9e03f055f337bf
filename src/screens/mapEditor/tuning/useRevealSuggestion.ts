import { useEffectEvent, useLayoutEffect } from 'react';
import { listChangedCells } from '../../../domain/fuelMap/trimTable';
import { applyProposals } from '../../../domain/trimSuggestion/cellAnalysis';
import type { Tuning } from '../../../services/tuning/tuningStore';
import type { GridViewport } from '../grid/gridViewport';

/** Moves the grid to the suggested changes of each new `tuning`. */
export function useRevealSuggestion(
  tuning: Tuning | null,
  cells: number[][],
  viewport: GridViewport,
): void {
  const revealChanges = useEffectEvent(({ cellAnalyses }: Tuning) =>
    viewport.revealCells(listChangedCells(cells, applyProposals(cells, cellAnalyses))),
  );
  useLayoutEffect(() => {
    if (tuning) revealChanges(tuning);
  }, [tuning]);
}
