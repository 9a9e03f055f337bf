import { memo } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { listChangedCells } from '../../domain/fuelMap/trimTable';
import { useServices } from '../../hooks/useServices';
import type { GridViewport } from './grid/gridViewport';

interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  viewport: GridViewport;
}

export const HistoryButtons = memo(function HistoryButtons({
  canUndo,
  canRedo,
  viewport,
}: HistoryButtonsProps) {
  const { mapEditor } = useServices();

  /** The cells that a step changes may have been scrolled out of view. */
  function stepHistory(direction: 'undo' | 'redo') {
    const oldCells = mapEditor.getEditedMap().cells;
    mapEditor[direction]();
    viewport.revealCells(listChangedCells(oldCells, mapEditor.getEditedMap().cells));
  }

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        isRepeatable
        isDisabled={!canUndo}
        onPress={() => stepHistory('undo')}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isRepeatable
        isDisabled={!canRedo}
        onPress={() => stepHistory('redo')}
      />
    </>
  );
});
