import { memo, use } from 'react';
import { Text, View, type GestureResponderEvent } from 'react-native';
import { containsCell } from '../../../domain/fuelMap/editing/cellWindow';
import { getCell, isSameCell, type CellPosition } from '../../../domain/fuelMap/trimTable';
import { useStore } from '../../../hooks/useStore';
import { getElement } from '../../../utils/getElement';
import type { CellStyles } from './cellStyles';
import { GridContentContext, type CellAppearance } from './gridContent';
import type { GridViewport } from './gridViewport';
import { useOffscreenContent } from './useOffscreenContent';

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
        props.isLabel && styles.label,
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

/** Takes the width of the leading cells that are not mounted. */
const Spacer = memo(function Spacer({ width }: { width: number }) {
  return <View style={{ width }} />;
});

export function RowCells({ columnPitch, ...props }: RowCellsProps & { columnPitch: number }) {
  const { viewport, rowIndex } = props;
  const window = useStore(viewport.store, (state) => state.window);
  const currentContent = use(GridContentContext);
  const offscreenContent = useOffscreenContent(currentContent, rowIndex);

  function renderCell(_rpm: number, columnIndex: number) {
    const position = { rowIndex, columnIndex };
    const content = containsCell(window, position) ? currentContent : offscreenContent;
    return (
      content && (
        <Cell
          key={columnIndex}
          {...props}
          {...getCell(content.layer, position)}
          columnIndex={columnIndex}
          isEdited={getCell(content.editedFlags, position)}
          isSelected={getCell(content.selection, position)}
          isOutlier={content.outlierCells.some((outlierCell) => isSameCell(outlierCell, position))}
        />
      )
    );
  }

  return (
    <>
      <Spacer width={offscreenContent ? 0 : window.columnIndex * columnPitch} />
      {viewport.axes.rpmBreakpoints.map(renderCell)}
    </>
  );
}
