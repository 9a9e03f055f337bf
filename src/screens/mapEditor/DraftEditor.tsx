import { memo, useCallback, useMemo, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { countSelectedCells, findSelectedLine } from '../../domain/fuelMap/editing/cellSelection';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import { getCell, type OperatingPoint } from '../../domain/fuelMap/trimTable';
import { reviewCells } from '../../domain/trimSuggestion/cellReview';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';
import type { MapDraft } from '../../services/fuelMap/mapDraftStore';
import { formatCount } from '../../utils/format';
import { CorruptedTableNotice } from './CorruptedTableNotice';
import { DiscardGuard } from './DiscardGuard';
import { EditorActions } from './EditorActions';
import { EditorLayout } from './EditorLayout';
import { GridContentContext } from './grid/gridContent';
import { MapGrid } from './grid/MapGrid';
import { HistoryButtons } from './HistoryButtons';
import type { LayerName } from './layers';
import { LineCurve } from './overview/LineCurve';
import { LiveStrip } from './overview/LiveStrip';
import { MapOverview } from './overview/MapOverview';
import { OutlierButton } from './overview/OutlierButton';
import { SelectionBar } from './overview/SelectionBar';
import { AdjustSheet } from './sheets/AdjustSheet';
import { CellSheet } from './sheets/CellSheet';
import { CellReviewSheet } from './tuning/CellReviewSheet';
import { LayerSwitch } from './tuning/LayerSwitch';
import { TuningActions } from './tuning/TuningActions';
import { TuningSummary } from './tuning/TuningSummary';
import { useRevealSuggestion } from './tuning/useRevealSuggestion';
import { useGridContent } from './useGridContent';
import { useGridState } from './useGridState';

function describeSaveState({ isOriginal, versionNumber }: FuelMap, unsavedCount: number): string {
  if (unsavedCount > 0) return formatCount(unsavedCount, 'unsaved change');
  return isOriginal ? 'Edits go into a copy' : `Saved as version ${versionNumber}`;
}

export const DraftEditor = memo(function DraftEditor({
  draft,
  operatingPoint,
}: {
  draft: MapDraft;
  operatingPoint?: OperatingPoint;
}) {
  const { savedMap, history } = draft;
  const { cells } = history.present;
  const { mapEditor } = useServices();
  const tuning = useTuning((state) => (state.tuning?.draftId === draft.id ? state.tuning : null));
  const suggestion = useMemo(
    () => tuning && { tuning, reviews: reviewCells(cells, tuning) },
    [cells, tuning],
  );
  const [layerName, setLayerName] = useState<LayerName>('change');
  const [isAdjusting, setIsAdjusting] = useState(false);
  const openAdjustSheet = useCallback(() => setIsAdjusting(true), []);
  const { viewport, selectionState, dispatch } = useGridState(draft, operatingPoint);
  const { selection, tool, openCell } = selectionState;
  const { content, outlierCells } = useGridContent(
    draft,
    selection,
    suggestion?.reviews ?? null,
    layerName,
  );
  const selectedLine = tool && findSelectedLine(selectionState);
  const unsavedCount = content.flat().filter(({ isEdited }) => isEdited).length;

  useRevealSuggestion(tuning, cells, viewport);

  function closeSheet() {
    // A multi-selection is kept for the next operation.
    if (openCell) dispatch({ type: 'clear' });
    setIsAdjusting(false);
  }

  function applyCells(newCells: number[][]) {
    mapEditor.applyCells(newCells);
    closeSheet();
  }

  function renderStatus() {
    if (tool) return <SelectionBar state={selectionState} dispatch={dispatch} />;
    return tuning ? (
      <LayerSwitch value={layerName} onChange={setLayerName} />
    ) : (
      <LiveStrip viewport={viewport} />
    );
  }

  const actions = suggestion ? (
    <TuningActions
      {...suggestion}
      hasUnsavedEdits={unsavedCount > 0}
      selectionState={selectionState}
      dispatch={dispatch}
    />
  ) : (
    <EditorActions
      hasUnsavedEdits={unsavedCount > 0}
      isSelecting={tool !== null}
      hasSelection={tool !== null && countSelectedCells(selection) > 0}
      dispatch={dispatch}
      onAdjust={openAdjustSheet}
    />
  );
  const sheetProps = { table: { ...savedMap, cells }, onApply: applyCells, onClose: closeSheet };
  return (
    <GridContentContext value={content}>
      <Screen
        title={savedMap.name}
        subtitle={
          tuning && unsavedCount === 0
            ? 'Suggested changes'
            : describeSaveState(savedMap, unsavedCount)
        }
        isScrollable={false}
        headerRight={
          <HistoryButtons
            canUndo={history.past.length > 0}
            canRedo={history.future.length > 0}
            viewport={viewport}
          />
        }
      >
        <EditorLayout
          axes={savedMap}
          toolbar={
            <>
              <CorruptedTableNotice tableHash={savedMap.tableHash} />
              {suggestion && <TuningSummary {...suggestion} />}
            </>
          }
          overview={<MapOverview viewport={viewport} />}
          curve={
            selectedLine && (
              <LineCurve
                line={selectedLine}
                savedTable={savedMap}
                cells={cells}
                outlierCells={outlierCells}
              />
            )
          }
          warning={
            outlierCells.length > 0 && (
              <OutlierButton outlierCells={outlierCells} viewport={viewport} />
            )
          }
          status={renderStatus()}
          renderGrid={(size) => <MapGrid {...size} viewport={viewport} dispatch={dispatch} />}
          actions={actions}
        />
      </Screen>
      <DiscardGuard unsavedCount={unsavedCount} />
      {openCell && suggestion && (
        <CellReviewSheet
          axes={savedMap}
          position={openCell}
          review={getCell(suggestion.reviews, openCell)}
          onSelect={() => dispatch({ type: 'setTool', tool: 'cell' })}
          onClose={closeSheet}
        />
      )}
      {openCell && !suggestion && (
        <CellSheet
          {...sheetProps}
          position={openCell}
          savedTrim={getCell(savedMap.cells, openCell)}
        />
      )}
      {isAdjusting && <AdjustSheet {...sheetProps} selection={selection} />}
    </GridContentContext>
  );
});
