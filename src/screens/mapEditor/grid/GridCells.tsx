import type { Dispatch } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import type { SelectionAction } from '../../../domain/fuelMap/editing/cellSelection';
import { getCell, type CellPosition, type TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { useStore } from '../../../hooks/useStore';
import type { Palette } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { TEXT_VARIANTS } from '../../../theme/typography';
import { CELL_MARGIN, CELL_RADIUS } from './gridMetrics';
import type { CellStore } from './useCellStore';

const BORDER_WIDTH = 2;
const LINE_HEIGHT = 20;
/** Longer text, such as an AFR, would wrap in the narrowest cell at a large font scale. */
const MAX_FULL_SIZE_LENGTH = 3;

interface CellContentProps {
  store: CellStore;
  position: CellPosition;
  spokenPosition: string;
  styles: ReturnType<typeof createStyles>;
}

/** All that an edit re-renders of a cell. One `Text` draws its number, shade and outline. */
function CellContent({ store, position, spokenPosition, styles }: CellContentProps) {
  const { text, shade, isEdited, isSelected } = useStore(store, ({ cells }) =>
    getCell(cells, position),
  );
  return (
    <>
      <Text
        aria-label={`${spokenPosition}: ${text}${isEdited ? ', edited' : ''}${isSelected ? ', selected' : ''}`}
        maxFontSizeMultiplier={1.25}
        style={[
          styles.content,
          text.length > MAX_FULL_SIZE_LENGTH && styles.longContent,
          isSelected && styles.selectedContent,
          { backgroundColor: shade },
        ]}
      >
        {text}
      </Text>
      {isEdited && <View style={styles.editedDot} />}
    </>
  );
}

interface GridCellsProps {
  axes: TableAxes;
  cellPitch: Size;
  store: CellStore;
  dispatch: Dispatch<SelectionAction>;
}

export function GridCells({ axes, cellPitch, store, dispatch }: GridCellsProps) {
  const styles = createStyles(usePalette(), cellPitch);
  return axes.tpsBreakpoints.map((tpsPct, rowIndex) => (
    <View key={tpsPct} style={styles.row}>
      {axes.rpmBreakpoints.map((rpm, columnIndex) => {
        const position = { rowIndex, columnIndex };
        return (
          <Touchable
            key={rpm}
            testID={`cell-${rowIndex}-${columnIndex}`}
            onPress={() => dispatch({ type: 'pressCell', position })}
            onLongPress={() => dispatch({ type: 'startRectangle', position })}
            style={styles.cell}
          >
            <CellContent
              store={store}
              position={position}
              spokenPosition={`${rpm} rpm, ${tpsPct} % throttle`}
              styles={styles}
            />
          </Touchable>
        );
      })}
    </View>
  ));
}

/** Sizes are explicit, so that a changed number needs no layout outside its own cell. */
function createStyles(palette: Palette, cellPitch: Size) {
  const width = cellPitch.width - 2 * CELL_MARGIN;
  const height = cellPitch.height - 2 * CELL_MARGIN;
  return StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: { width, height, margin: CELL_MARGIN },
    content: {
      ...TEXT_VARIANTS.number,
      position: 'static',
      width,
      height,
      paddingTop: (height - LINE_HEIGHT) / 2 - BORDER_WIDTH,
      borderRadius: CELL_RADIUS,
      borderWidth: BORDER_WIDTH,
      borderColor: 'transparent',
      color: palette.text,
      lineHeight: LINE_HEIGHT,
      textAlign: 'center',
    },
    longContent: { fontSize: 13 },
    selectedContent: { borderColor: palette.text },
    editedDot: {
      position: 'absolute',
      top: 4,
      right: 4,
      width: 5,
      height: 5,
      borderRadius: 3,
      backgroundColor: palette.text,
    },
  });
}
