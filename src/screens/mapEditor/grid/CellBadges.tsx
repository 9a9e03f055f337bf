import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components/text/Icon';
import type { Size } from '../../../hooks/useLayoutSize';
import { usePalette } from '../../../theme/paletteContext';
import { GridContentContext } from './gridContent';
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

/** A dot on each unsaved cell, and a warning sign on each outlier. */
export function CellBadges({ cellPitch }: { cellPitch: Size }) {
  const { editedFlags, outlierCells } = use(GridContentContext);
  const buildDot = (isEdited: boolean, columnIndex: number) =>
    isEdited ? `M${(columnIndex + 1) * cellPitch.width - DOT_INSET} ${DOT_INSET}h0.1` : '';
  return (
    <>
      {editedFlags.map(
        (flags, rowIndex) =>
          flags.includes(true) && (
            <DotRow
              key={rowIndex}
              path={flags.map(buildDot).join('')}
              top={rowIndex * cellPitch.height}
              width={flags.length * cellPitch.width}
            />
          ),
      )}
      {outlierCells.map((position, index) => (
        <View key={index} style={[getCellFrame(position, cellPitch), styles.outlierBadge]}>
          <Icon name="exclamation-triangle" tone="warning" size={10} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  outlierBadge: { paddingTop: 5, paddingLeft: 6 },
});
