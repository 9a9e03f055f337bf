import { useMemo } from 'react';
import type { CellSelection } from '../../domain/fuelMap/editing/cellSelection';
import { findOutlierCells } from '../../domain/fuelMap/outlierCells';
import { getCell, isSameCell, mapCells } from '../../domain/fuelMap/trimTable';
import type { CellReview } from '../../domain/trimSuggestion/cellReview';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useStructuralSharing } from './useStructuralSharing';
import type { MapDraft } from '../../services/fuelMap/mapDraftStore';
import { usePalette } from '../../theme/paletteContext';
import type { CellContent } from './grid/gridContent';
import { createChangeLayer, createMeasuredLayer, createTrimLayer, type LayerName } from './layers';

/** Without `reviews`, the layer is the trims. */
export function useGridContent(
  draft: MapDraft,
  selection: CellSelection,
  reviews: CellReview[][] | null,
  layerName: LayerName,
) {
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
  const outlierCells = useMemo(() => findOutlierCells({ cells }), [cells]);
  const content = useMemo(
    () =>
      mapCells(layer, ({ text, shade, isLabel = false }, position): CellContent => ({
        text,
        shade,
        isLabel,
        isEdited: getCell(cells, position) !== getCell(savedCells, position),
        isSelected: getCell(selection, position),
        isOutlier: outlierCells.some((outlierCell) => isSameCell(outlierCell, position)),
      })),
    [layer, cells, savedCells, selection, outlierCells],
  );
  return { content: useStructuralSharing(content), outlierCells };
}
