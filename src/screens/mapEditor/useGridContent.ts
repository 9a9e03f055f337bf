import { useMemo } from 'react';
import type { CellSelection } from '../../domain/fuelMap/editing/cellSelection';
import { findOutlierCells } from '../../domain/fuelMap/outlierCells';
import { getCell, mapCells } from '../../domain/fuelMap/trimTable';
import { useChannelUnit } from '../../hooks/usePreferences';
import type { MapDraft } from '../../services/fuelMap/mapDraftStore';
import type { Tuning } from '../../services/tuning/tuningStore';
import { usePalette } from '../../theme/paletteContext';
import type { GridContent } from './grid/gridContent';
import { createTrimLayer, LAYER_FACTORIES, type LayerName } from './layers';

/** Without `tuning`, the layer is the trims. */
export function useGridContent(
  draft: MapDraft,
  selection: CellSelection,
  tuning: Tuning | null,
  layerName: LayerName,
): GridContent {
  const palette = usePalette();
  const mixtureUnit = useChannelUnit('afr');
  const { cells } = draft.history.present;
  const savedCells = draft.savedMap.cells;

  const layer = useMemo(
    () =>
      tuning
        ? LAYER_FACTORIES[layerName]({ cells, palette, tuning, mixtureUnit })
        : createTrimLayer({ cells, palette }),
    [cells, palette, tuning, layerName, mixtureUnit],
  );
  const marks = useMemo(
    () => ({
      editedFlags: mapCells(cells, (trim, position) => trim !== getCell(savedCells, position)),
      outlierCells: findOutlierCells({ cells }),
    }),
    [cells, savedCells],
  );
  return useMemo(() => ({ layer, selection, ...marks }), [layer, selection, marks]);
}
