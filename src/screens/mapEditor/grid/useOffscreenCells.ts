import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { CellContent } from './gridContent';

/** Long enough for the cells in view to be painted first. */
const FIRST_ROW_DELAY_MS = 50;
const ROW_INTERVAL_MS = 20;

/**
 * The content of a row's cells that are out of view, which exist so that a screen reader reaches
 * them and a fling shows no gap. They are most of a large table, so they follow `cells` one row
 * at a time. Null until then, and while the screen is covered.
 */
export function useOffscreenCells(cells: CellContent[], rowIndex: number): CellContent[] | null {
  const { clock } = useServices();
  const [offscreenCells, setOffscreenCells] = useState<CellContent[] | null>(null);
  const nextCells = useIsFocused() ? cells : null;
  useEffect(
    () =>
      clock.startTimer(FIRST_ROW_DELAY_MS + rowIndex * ROW_INTERVAL_MS, () =>
        setOffscreenCells(nextCells),
      ),
    [clock, nextCells, rowIndex],
  );
  return offscreenCells;
}
