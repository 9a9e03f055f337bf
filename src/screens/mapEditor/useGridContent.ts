import { useMemo } from 'react';
import type { CellSelection } from '../../domain/fuelMap/editing/cellSelection';
import { findOutlierCells } from '../../domain/fuelMap/outlierCells';
import { getCell, mapCells } from '../../domain/fuelMap/trimTable';
import type { CellReview } from '../../domain/trimSuggestion/cellReview';
import { useChannelUnit } from '../../hooks/usePreferences';
import type { MapDraft } from '../../services/fuelMap/mapDraftStore';
import { usePalette } from '../../theme/paletteContext';
import type { GridContent } from './grid/gridContent';
import { createChangeLayer, createMeasuredLayer, createTrimLayer, type LayerName } from './layers';

/** Without `reviews`, the layer is the trims. */
export function useGridContent(
  draft: MapDraft,
  selection: CellSelection,
  reviews: CellReview[][] | null,
  layerName: LayerName,
): GridContent {
  const palette = usePalette();
  const mixtureUnit = useChannelUnit('afr');
  const { cells } = draft.history.present;
  const savedCells = draft.savedMap.cells;

  const layer = useMemo(() => {
    if (!reviews || layerName === 'trim') return createTrimLayer({ cells, palette });
    return layerName === 'change'
      ? createChangeLayer(reviews, palette)
      : createMeasuredLayer(reviews, palette, mixtureUnit);
  }, [cells, palette, reviews, layerName, mixtureUnit]);
  const marks = useMemo(
    () => ({
      editedFlags: mapCells(cells, (trim, position) => trim !== getCell(savedCells, position)),
      outlierCells: findOutlierCells({ cells }),
    }),
    [cells, savedCells],
  );
  return useMemo(() => ({ layer, selection, ...marks }), [layer, selection, marks]);
}
