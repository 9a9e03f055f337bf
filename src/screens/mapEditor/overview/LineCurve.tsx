import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text, type TextProps } from 'react-native-svg';
import { isOnLine, type TableLine } from '../../../domain/fuelMap/editing/cellSelection';
import type { CellPosition, TrimTable } from '../../../domain/fuelMap/trimTable';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { usePalette } from '../../../theme/paletteContext';
import { FONT_FAMILIES } from '../../../theme/typography';
import { formatSigned } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';

const PLOT_INSETS = { left: 28, right: 5, top: 20, bottom: 17 };
/** The least range of the trim axis, so that a step of 1 does not look steep. */
const MIN_TRIM_SPAN = 10;
const LABEL_HEIGHT = 11;

interface LineCurveProps {
  line: TableLine;
  savedTable: TrimTable;
  cells: number[][];
  outlierCells: CellPosition[];
}

function extractCurve({ line, savedTable, cells, outlierCells }: LineCurveProps) {
  const { rpmBreakpoints, tpsBreakpoints } = savedTable;
  const isRow = line.indexKey === 'rowIndex';
  const listTrims = (rows: number[][]) =>
    isRow ? getElement(rows, line.index) : rows.map((row) => getElement(row, line.index));
  return {
    title: isRow
      ? `${getElement(tpsBreakpoints, line.index)} % TPS`
      : `${getElement(rpmBreakpoints, line.index)} rpm`,
    breakpoints: isRow ? rpmBreakpoints : tpsBreakpoints,
    unitSymbol: isRow ? 'rpm' : '%',
    trims: listTrims(cells),
    savedTrims: listTrims(savedTable.cells),
    outlierIndices: outlierCells
      .filter((position) => isOnLine(position, line))
      .map(({ rowIndex, columnIndex }) => (isRow ? columnIndex : rowIndex)),
  };
}

type PlotLabelProps = Pick<TextProps, 'fill' | 'textAnchor' | 'children'> & {
  x: number;
  y: number;
};

function PlotLabel({ x, y, ...textProps }: PlotLabelProps) {
  return <Text transform={`translate(${x} ${y})`} {...textProps} />;
}

function CurvePlot(props: ReturnType<typeof extractCurve> & Size) {
  const { title, breakpoints, unitSymbol, trims, savedTrims, outlierIndices, width, height } =
    props;
  const palette = usePalette();
  const { left, top } = PLOT_INSETS;
  const [right, bottom] = [width - PLOT_INSETS.right, height - PLOT_INSETS.bottom];
  const [first, last] = [Math.min(...breakpoints), Math.max(...breakpoints)];
  const [minTrim, maxTrim] = [Math.min(...trims, ...savedTrims), Math.max(...trims, ...savedTrims)];
  const yScale = (bottom - top) / Math.max(MIN_TRIM_SPAN, maxTrim - minTrim);
  const getY = (trim: number) => (top + bottom) / 2 - (trim - (minTrim + maxTrim) / 2) * yScale;
  const getX = (index: number) =>
    left + ((right - left) * (getElement(breakpoints, index) - first)) / (last - first || 1);
  const listPoints = (values: number[]) =>
    values.map((trim, index) => `${getX(index)} ${getY(trim)}`);
  const buildDots = (dotPoints: string[]) => dotPoints.map((point) => `M${point}h0.1`).join('');

  const points = listPoints(trims);
  const tickTrims = uniq([
    maxTrim,
    (maxTrim - minTrim) * yScale < LABEL_HEIGHT ? maxTrim : minTrim,
  ]);
  return (
    <Svg aria-hidden width={width} height={height} style={{ position: 'absolute' }}>
      <Path
        d={tickTrims.map((trim) => `M${left} ${getY(trim)}H${right}`).join('')}
        stroke={palette.border}
      />
      <G fill={palette.secondary} fontFamily={FONT_FAMILIES.semiBold} fontSize={LABEL_HEIGHT}>
        <PlotLabel x={left} y={10} fill={palette.text}>
          {title}
        </PlotLabel>
        {tickTrims.map((trim) => (
          <PlotLabel key={trim} x={left - 5} y={getY(trim) + 4} textAnchor="end">
            {formatSigned(trim)}
          </PlotLabel>
        ))}
        <PlotLabel x={left} y={height - 3}>
          {String(first)}
        </PlotLabel>
        <PlotLabel x={width} y={height - 3} textAnchor="end">{`${last} ${unitSymbol}`}</PlotLabel>
        {!isEqual(trims, savedTrims) && (
          <>
            <PlotLabel x={width} y={10} textAnchor="end">
              saved
            </PlotLabel>
            <Path
              d={`M${width - 53} 6h17M${listPoints(savedTrims).join('L')}`}
              fill="none"
              stroke={palette.secondary}
              strokeWidth={1.5}
              strokeDasharray="3 3"
            />
          </>
        )}
      </G>
      <G fill="none" stroke={palette.text} strokeLinecap="round" strokeLinejoin="round">
        <Path d={`M${points.join('L')}`} strokeWidth={1.5} />
        <Path d={buildDots(points)} strokeWidth={4} />
        <Path
          d={buildDots(outlierIndices.map((index) => getElement(points, index)))}
          stroke={palette.warning}
          strokeWidth={9}
        />
      </G>
    </Svg>
  );
}

/** The trims of one row or column, over its saved values. */
export function LineCurve(props: LineCurveProps) {
  const { size, handleLayout } = useLayoutSize();
  const curve = extractCurve(props);
  return (
    <View
      testID="line-curve"
      accessible
      role="img"
      aria-label={`Trims at ${curve.title}: ${curve.trims.map(formatSigned).join(', ')}`}
      style={styles.curve}
      onLayout={handleLayout}
    >
      {size && <CurvePlot {...curve} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { flex: 3 },
});
