import { memo, type Dispatch } from 'react';
import { Text, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import type { SelectionAction } from '../../../domain/cellSelection';
import type { CellPosition } from '../../../domain/trimTable';
import { createThemedStyles } from '../../../theme/paletteContext';
import { TEXT_VARIANTS } from '../../../theme/typography';
import { CELL_MARGIN, CELL_RADIUS } from './gridMetrics';

export interface CellAppearance {
  text: string;
  /** An opaque background on which the palette's `text` is legible. */
  shade: string;
  /** Shows the dot of an unsaved cell. */
  isEdited: boolean;
}

/** Every prop is a primitive or stable, so that `memo` skips each cell that has not changed. */
interface GridCellProps extends CellAppearance, CellPosition {
  rpm: number;
  tpsPct: number;
  isSelected: boolean;
  dispatch: Dispatch<SelectionAction>;
}

export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { rowIndex, columnIndex, rpm, tpsPct, text, shade, isEdited, isSelected, dispatch } = props;
  const styles = useStyles();
  const position = { rowIndex, columnIndex };
  const spokenState = `${isEdited ? ', edited' : ''}${isSelected ? ', selected' : ''}`;
  return (
    <Touchable
      testID={`cell-${rowIndex}-${columnIndex}`}
      aria-label={`${rpm} rpm, ${tpsPct} % throttle: ${text}${spokenState}`}
      onPress={() => dispatch({ type: 'pressCell', position })}
      onLongPress={() => dispatch({ type: 'startRectangle', position })}
      style={[styles.cell, { backgroundColor: shade }, isSelected && styles.selectedCell]}
    >
      <Text maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
      {isEdited && <View style={styles.editedDot} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((palette) => ({
  cell: {
    flex: 1,
    margin: CELL_MARGIN,
    borderRadius: CELL_RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCell: { borderColor: palette.text },
  text: { ...TEXT_VARIANTS.number, color: palette.text },
  editedDot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: palette.text,
  },
}));
