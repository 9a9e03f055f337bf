import { useCallback, useReducer, useRef, useState } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import {
  createSelectionState,
  reduceSelection,
  type SelectionAction,
  type SelectionState,
} from '../../domain/fuelMap/editing/cellSelection';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import { getCell, listTrimChanges } from '../../domain/fuelMap/trimTable';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';
import type { MapDraft } from '../../services/fuelMap/mapDraftStore';
import { usePalette } from '../../theme/paletteContext';
import { formatCount, formatShortDateTime } from '../../utils/format';
import { EditorLayout } from './EditorLayout';
import { MapGrid, type MapGridHandle } from './grid/MapGrid';
import { createTrimLayer, LAYER_FACTORIES, type LayerName } from './layers';
import { LiveStrip } from './LiveStrip';
import { SaveAndWriteButtons } from './SaveAndWriteButtons';
import { SelectionBar } from './SelectionBar';
import { AdjustSheet } from './sheets/AdjustSheet';
import { CellSheet } from './sheets/CellSheet';
import { LayerSwitch } from './tuning/LayerSwitch';
import { TuningControls } from './tuning/TuningControls';
import { useDiscardGuard } from './useDiscardGuard';

function describeSaveState({ isOriginal, updatedAt }: FuelMap, unsavedCount: number): string {
  if (unsavedCount > 0) return formatCount(unsavedCount, 'unsaved change');
  return isOriginal ? 'Edits go into a copy' : `Saved ${formatShortDateTime(updatedAt)}`;
}

export function DraftEditor({ draft }: { draft: MapDraft }) {
  const { savedMap, history } = draft;
  const { mapEditor } = useServices();
  const palette = usePalette();
  const mixtureUnit = useChannelUnit('afr');
  const tuning = useTuning((state) => (state.tuning?.draftId === draft.id ? state.tuning : null));
  const [layerName, setLayerName] = useState<LayerName>('change');
  const gridRef = useRef<MapGridHandle>(null);
  const [selectionState, dispatch] = useReducer(
    // While tuning, a tap always selects a cell instead of opening it.
    (state: SelectionState, action: SelectionAction) =>
      reduceSelection(tuning && !state.anchor ? { ...state, tool: 'cell' } : state, action),
    savedMap.cells,
    createSelectionState,
  );
  const [isAdjusting, setIsAdjusting] = useState(false);
  const openAdjustSheet = useCallback(() => setIsAdjusting(true), []);
  const { selection, tool, openCell } = selectionState;
  const table = { ...savedMap, cells: history.present.cells };
  const unsavedCount = listTrimChanges(savedMap.cells, history.present.cells).length;

  useDiscardGuard(unsavedCount);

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
    const changes = listTrimChanges(history.present.cells, mapEditor.getEditedMap().cells);
    gridRef.current?.revealCells(changes.map(({ position }) => position));
  }

  const layer = tuning
    ? LAYER_FACTORIES[layerName]({ draft, palette, tuning, mixtureUnit })
    : createTrimLayer({ draft, palette });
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
        strip={
          tuning ? (
            <LayerSwitch value={layerName} onChange={setLayerName} />
          ) : (
            <LiveStrip axes={savedMap} gridRef={gridRef} />
          )
        }
        grid={
          <MapGrid
            ref={gridRef}
            axes={savedMap}
            layer={layer}
            selection={selection}
            dispatch={dispatch}
          />
        }
        controls={
          tuning ? (
            <TuningControls
              tuning={tuning}
              layerName={layerName}
              cells={history.present.cells}
              selection={selection}
              onClearSelection={() => dispatch({ type: 'clear' })}
            />
          ) : (
            <>
              <SelectionBar state={selectionState} dispatch={dispatch} onAdjust={openAdjustSheet} />
              <SaveAndWriteButtons hasUnsavedEdits={unsavedCount > 0} isSelecting={tool !== null} />
            </>
          )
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
