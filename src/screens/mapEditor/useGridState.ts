import { useCallback, useReducer, useState } from 'react';
import {
  createSelectionState,
  isOnLine,
  reduceSelection,
  selectOperatingPoint,
  type SelectionAction,
} from '../../domain/fuelMap/editing/cellSelection';
import {
  listCellPositions,
  listChangedCells,
  type OperatingPoint,
} from '../../domain/fuelMap/trimTable';
import type { MapDraft } from '../../services/fuelMap/mapDraftStore';
import { createGridViewport } from './grid/gridViewport';

/** The grid opens on the selection, or else on restored edits, or else on the live cell. */
function createInitialState({ savedMap, history }: MapDraft, operatingPoint?: OperatingPoint) {
  const viewport = createGridViewport(savedMap);
  const selectionState = operatingPoint
    ? selectOperatingPoint(savedMap, operatingPoint)
    : createSelectionState(savedMap.cells);
  viewport.revealCells(
    operatingPoint
      ? listCellPositions(selectionState.selection, Boolean)
      : listChangedCells(savedMap.cells, history.present.cells),
  );
  return { viewport, selectionState };
}

/** What is selected and what is in view. `viewport` and `dispatch` are stable. */
export function useGridState(draft: MapDraft, operatingPoint?: OperatingPoint) {
  const [{ viewport, selectionState: initialState }] = useState(() =>
    createInitialState(draft, operatingPoint),
  );
  const [selectionState, dispatchSelection] = useReducer(reduceSelection, initialState);

  const dispatch = useCallback(
    (action: SelectionAction) => {
      viewport.setFollowing(false);
      // A screen reader or a keyboard can activate a label that is out of view.
      if (action.type === 'toggleLine') {
        viewport.revealCells(
          listCellPositions(initialState.selection, (_flag, position) =>
            isOnLine(position, action.line),
          ),
        );
      }
      dispatchSelection(action);
    },
    [viewport, initialState],
  );

  return { viewport, selectionState, dispatch };
}
