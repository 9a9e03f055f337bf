import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { CellContent } from './gridContent';
import type { EnqueueUpdate } from './updateQueue';

/**
 * The content of a row's cells that are out of view, which exist so that a screen reader reaches
 * them and a fling shows no gap. They are most of a large table, so they follow `cells` one row
 * at a time. Null until then, and while the screen is covered.
 */
export function useOffscreenCells(
  cells: CellContent[],
  enqueueUpdate: EnqueueUpdate,
): CellContent[] | null {
  const [offscreenCells, setOffscreenCells] = useState<CellContent[] | null>(null);
  const nextCells = useIsFocused() ? cells : null;
  useEffect(() => enqueueUpdate(() => setOffscreenCells(nextCells)), [enqueueUpdate, nextCells]);
  return offscreenCells;
}
