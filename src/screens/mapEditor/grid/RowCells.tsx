import { memo, use } from 'react';
import { Text, View, type GestureResponderEvent } from 'react-native';
import { containsCell } from '../../../domain/fuelMap/editing/cellWindow';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import { useStore } from '../../../hooks/useStore';
import { getElement } from '../../../utils/getElement';
import { getShadeStyle, type CellStyles } from './cellStyles';
import { GridContentContext, type CellContent } from './gridContent';
import type { GridViewport } from './gridViewport';
import type { EnqueueUpdate } from './updateQueue';
import { useOffscreenCells } from './useOffscreenCells';

/** Longer text, such as an AFR, would wrap in the narrowest cell at a large font scale. */
const MAX_FULL_SIZE_LENGTH = 3;

interface RowCellsProps {
  viewport: GridViewport;
  rowIndex: number;
  columnPitch: number;
  styles: CellStyles;
  enqueueUpdate: EnqueueUpdate;
  onPressCell: (event: GestureResponderEvent, position: CellPosition) => void;
}

interface CellProps extends RowCellsProps {
  columnIndex: number;
  content: CellContent;
}

function describeCell({ viewport: { axes }, rowIndex, columnIndex, content }: CellProps) {
  const rpm = getElement(axes.rpmBreakpoints, columnIndex);
  const tpsPct = getElement(axes.tpsBreakpoints, rowIndex);
  return [
    `${rpm} rpm, ${tpsPct} % throttle: ${content.text}`,
    content.isEdited && 'edited',
    content.isOutlier && 'far from its neighbours',
    content.isSelected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');
}

/** One `Text` is the cell's number, shade, outline and button. */
const Cell = memo(function Cell(props: CellProps) {
  const { rowIndex, columnIndex, content, styles, onPressCell } = props;
  const { text, shade, isLabel, isSelected, isOutlier } = content;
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
        isLabel && styles.label,
        (isSelected || isOutlier) && styles.outlined,
        isOutlier && styles.outlier,
        isSelected && styles.selected,
        getShadeStyle(shade),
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

const CellList = memo(function CellList({
  cells,
  ...props
}: RowCellsProps & { cells: CellContent[] }) {
  const { viewport, rowIndex, columnPitch, enqueueUpdate } = props;
  const window = useStore(viewport.store, (state) => state.window);
  const offscreenCells = useOffscreenCells(cells, enqueueUpdate);

  function renderCell(currentContent: CellContent, columnIndex: number) {
    const isInView = containsCell(window, { rowIndex, columnIndex });
    const content = isInView ? currentContent : offscreenCells?.[columnIndex];
    return (
      content && <Cell key={columnIndex} {...props} columnIndex={columnIndex} content={content} />
    );
  }

  return (
    <>
      <Spacer width={offscreenCells ? 0 : window.columnIndex * columnPitch} />
      {cells.map(renderCell)}
    </>
  );
});

export function RowCells(props: RowCellsProps) {
  return <CellList {...props} cells={getElement(use(GridContentContext), props.rowIndex)} />;
}
