import { memo, use } from 'react';
import { Text, type GestureResponderEvent } from 'react-native';
import { getCell, isSameCell, type CellPosition } from '../../../domain/fuelMap/trimTable';
import { getElement } from '../../../utils/getElement';
import type { CellStyles } from './cellStyles';
import { GridContentContext, type CellAppearance } from './gridContent';
import type { GridViewport } from './gridViewport';

/** Longer text, such as an AFR, would wrap in the narrowest cell at a large font scale. */
const MAX_FULL_SIZE_LENGTH = 3;

interface RowCellsProps {
  viewport: GridViewport;
  rowIndex: number;
  styles: CellStyles;
  onPressCell: (event: GestureResponderEvent, position: CellPosition) => void;
}

interface CellProps extends RowCellsProps, CellAppearance {
  columnIndex: number;
  isEdited: boolean;
  isSelected: boolean;
  isOutlier: boolean;
}

function describeCell({ viewport: { axes }, rowIndex, columnIndex, text, ...flags }: CellProps) {
  const rpm = getElement(axes.rpmBreakpoints, columnIndex);
  const tpsPct = getElement(axes.tpsBreakpoints, rowIndex);
  return [
    `${rpm} rpm, ${tpsPct} % throttle: ${text}`,
    flags.isEdited && 'edited',
    flags.isOutlier && 'far from its neighbours',
    flags.isSelected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');
}

/** One `Text` is the cell's number, shade, outline and button. */
const Cell = memo(function Cell(props: CellProps) {
  const { rowIndex, columnIndex, text, shade, isSelected, isOutlier, styles, onPressCell } = props;
  return (
    <Text
      testID={`cell-${rowIndex}-${columnIndex}`}
      role="button"
      aria-label={describeCell(props)}
      allowFontScaling={false}
      suppressHighlighting
      onPress={(event) => onPressCell(event, { rowIndex, columnIndex })}
      style={[
        styles.cell,
        text.length > MAX_FULL_SIZE_LENGTH && styles.longText,
        (isSelected || isOutlier) && styles.outlined,
        isOutlier && styles.outlier,
        isSelected && styles.selected,
        { backgroundColor: shade },
      ]}
    >
      {text}
    </Text>
  );
});

export function RowCells(props: RowCellsProps) {
  const { layer, selection, editedFlags, outlierCells } = use(GridContentContext);
  return getElement(layer, props.rowIndex).map((appearance, columnIndex) => {
    const position = { rowIndex: props.rowIndex, columnIndex };
    return (
      <Cell
        key={columnIndex}
        {...props}
        {...appearance}
        columnIndex={columnIndex}
        isEdited={getCell(editedFlags, position)}
        isSelected={getCell(selection, position)}
        isOutlier={outlierCells.some((outlierCell) => isSameCell(outlierCell, position))}
      />
    );
  });
}
