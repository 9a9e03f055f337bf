import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/text/Icon';
import type { Size } from '../../../hooks/useLayoutSize';
import { usePalette } from '../../../theme/paletteContext';
import { GridContentContext, type CellContent } from './gridContent';
import { getCellFrame } from './gridMetrics';

const DOT_SIZE = 5;
/** From a cell's top right corner to the centre of its dot. */
const DOT_INSET = 8;

/** One path for a row, since a view for each dot would double the cost of an edit of many cells. */
const DotRow = memo(function DotRow({
  path,
  top,
  width,
}: {
  path: string;
  top: number;
  width: number;
}) {
  return (
    <Svg aria-hidden width={width} height={2 * DOT_INSET} style={{ position: 'absolute', top }}>
      <Path d={path} stroke={usePalette().text} strokeWidth={DOT_SIZE} strokeLinecap="round" />
    </Svg>
  );
});

interface RowBadgesProps {
  cells: CellContent[];
  rowIndex: number;
  cellPitch: Size;
}

const RowBadges = memo(function RowBadges({ cells, rowIndex, cellPitch }: RowBadgesProps) {
  const buildDot = ({ isEdited }: CellContent, columnIndex: number) =>
    isEdited ? `M${(columnIndex + 1) * cellPitch.width - DOT_INSET} ${DOT_INSET}h0.1` : '';
  const renderOutlierBadge = ({ isOutlier }: CellContent, columnIndex: number) =>
    isOutlier && (
      <View
        key={columnIndex}
        style={[getCellFrame({ rowIndex, columnIndex }, cellPitch), styles.outlierBadge]}
      >
        <Icon name="exclamation-triangle" tone="warning" size={10} />
      </View>
    );
  const path = cells.map(buildDot).join('');
  return (
    <>
      {path !== '' && (
        <DotRow
          path={path}
          top={rowIndex * cellPitch.height}
          width={cells.length * cellPitch.width}
        />
      )}
      {cells.map(renderOutlierBadge)}
    </>
  );
});

/** A dot on each unsaved cell, and a warning sign on each outlier. */
export function CellBadges({ cellPitch }: { cellPitch: Size }) {
  return use(GridContentContext).map((cells, rowIndex) => (
    <RowBadges key={rowIndex} cells={cells} rowIndex={rowIndex} cellPitch={cellPitch} />
  ));
}

const styles = StyleSheet.create({
  outlierBadge: { paddingTop: 5, paddingLeft: 6 },
});
