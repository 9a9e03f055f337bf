import { useCallback, useReducer, useRef, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { createSelectionState, reduceSelection } from '../../domain/cellSelection';
import type { FuelMap } from '../../domain/fuelMap';
import { getCell, listTrimChanges, mapCells } from '../../domain/trimTable';
import { useDialogs } from '../../hooks/useDialogs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import type { MapDraft } from '../../store/mapDraftStore';
import { getTrimColorScale } from '../../theme/heat';
import type { Palette } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { formatCount, formatShortDateTime, formatSigned } from '../../utils/format';
import { EditorLayout } from './EditorLayout';
import { MapGrid, type MapGridHandle } from './grid/MapGrid';
import type { CellAppearance } from './grid/useCellStore';
import { LiveStrip } from './LiveStrip';
import { SaveAndWriteButtons } from './SaveAndWriteButtons';
import { SelectionBar } from './SelectionBar';
import { AdjustSheet } from './sheets/AdjustSheet';
import { CellSheet } from './sheets/CellSheet';

function createTrimLayer({ savedMap, history }: MapDraft, palette: Palette): CellAppearance[][] {
  const getShade = getTrimColorScale(palette);
  return mapCells(history.present, (trim, position) => ({
    text: formatSigned(trim),
    shade: getShade(trim),
    isEdited: trim !== getCell(savedMap.cells, position),
  }));
}

function describeSaveState({ source, updatedAt }: FuelMap, unsavedCount: number): string {
  if (unsavedCount > 0) return formatCount(unsavedCount, 'unsaved change');
  return source === 'ecu' ? 'Edits go into a copy' : `Saved ${formatShortDateTime(updatedAt)}`;
}

export function DraftEditor({ draft }: { draft: MapDraft }) {
  const { savedMap, history } = draft;
  const { mapEditor } = useServices();
  const dialogs = useDialogs();
  const palette = usePalette();
  const gridRef = useRef<MapGridHandle>(null);
  const [selectionState, dispatch] = useReducer(
    reduceSelection,
    savedMap.cells,
    createSelectionState,
  );
  const [isAdjusting, setIsAdjusting] = useState(false);
  const openAdjustSheet = useCallback(() => setIsAdjusting(true), []);
  const { selection, tool, openCell } = selectionState;
  const table = { ...savedMap, cells: history.present };
  const unsavedCount = listTrimChanges(savedMap.cells, history.present).length;

  useLeaveGuard(unsavedCount > 0, () =>
    dialogs.confirm({
      title: 'Discard changes?',
      detail: `Your edits to ${formatCount(unsavedCount, 'cell')} have not been saved.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }),
  );

  function closeSheet() {
    // A multi-selection is kept for the next operation.
    if (openCell) dispatch({ type: 'clear' });
    setIsAdjusting(false);
  }

  function applyCells(cells: number[][]) {
    mapEditor.applyCells(cells);
    closeSheet();
  }

  /** The cells that an undo or redo changes may have been scrolled out of view. */
  function stepHistory(direction: 'undo' | 'redo') {
    mapEditor[direction]();
    const changes = listTrimChanges(history.present, mapEditor.getEditedMap().cells);
    gridRef.current?.revealCells(changes.map(({ position }) => position));
  }

  const sheetProps = { table, onApply: applyCells, onClose: closeSheet };
  return (
    <>
      <EditorLayout
        title={savedMap.name}
        subtitle={describeSaveState(savedMap, unsavedCount)}
        headerRight={
          <>
            <IconButton
              icon="undo"
              label="Undo"
              isDisabled={history.past.length === 0}
              onPress={() => stepHistory('undo')}
            />
            <IconButton
              icon="redo"
              label="Redo"
              isDisabled={history.future.length === 0}
              onPress={() => stepHistory('redo')}
            />
          </>
        }
        liveStrip={<LiveStrip axes={savedMap} gridRef={gridRef} />}
        grid={
          <MapGrid
            ref={gridRef}
            axes={savedMap}
            layer={createTrimLayer(draft, palette)}
            selection={selection}
            dispatch={dispatch}
          />
        }
        controls={
          <>
            <SelectionBar state={selectionState} dispatch={dispatch} onAdjust={openAdjustSheet} />
            <SaveAndWriteButtons hasUnsavedEdits={unsavedCount > 0} isSelecting={tool !== null} />
          </>
        }
      />
      {openCell && (
        <CellSheet
          {...sheetProps}
          position={openCell}
          savedTrim={getCell(savedMap.cells, openCell)}
        />
      )}
      {isAdjusting && <AdjustSheet {...sheetProps} selection={selection} />}
    </>
  );
}
