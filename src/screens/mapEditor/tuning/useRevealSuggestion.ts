import { useEffectEvent, useLayoutEffect } from 'react';
import { listCellPositions, listChangedCells } from '../../../domain/fuelMap/trimTable';
import { applyProposals } from '../../../domain/trimSuggestion/cellAnalysis';
import type { Tuning } from '../../../services/tuning/tuningStore';
import type { GridViewport } from '../grid/gridViewport';

/** For each new `tuning`, moves the grid to the cells that are lean under load, or else changed. */
export function useRevealSuggestion(
  tuning: Tuning | null,
  cells: number[][],
  viewport: GridViewport,
): void {
  const revealChanges = useEffectEvent(({ cellAnalyses }: Tuning) => {
    viewport.revealCells(listChangedCells(cells, applyProposals(cells, cellAnalyses)));
    viewport.revealCells(listCellPositions(cellAnalyses, (cell) => cell.isLeanUnderLoad));
  });
  useLayoutEffect(() => {
    if (tuning) revealChanges(tuning);
  }, [tuning]);
}
