import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import type { TableAxes } from '../../domain/fuelMap/trimTable';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { computeGridMetrics, computeSpareHeight } from './grid/gridMetrics';

const CARD_PADDING = 10;
/** The height of the card with its status row alone, borders included. */
const STATUS_CARD_HEIGHT = MIN_TOUCH_SIZE + 2;
/** The least height of a card that has the overview above a curve or a warning. */
const MIN_STACKED_CARD_HEIGHT = STATUS_CARD_HEIGHT + CARD_PADDING + 104;

interface EditorLayoutProps {
  axes: TableAxes;
  /** Above everything else, such as a suggestion's summary. */
  toolbar: ReactNode;
  /** Left out where the whole grid fits. */
  overview: ReactNode;
  /** Shares the overview's space, so that it moves no cell. In a low side card it replaces it. */
  curve: ReactNode;
  /** Shares the overview's space while there is no `curve`. */
  warning: ReactNode;
  /** One row under the overview. */
  status: ReactNode;
  renderGrid: (size: Size) => ReactNode;
  actions: ReactNode;
}

/** Divides `areaSize` between the grid and the card. In landscape the card is outside that area. */
function divideArea(areaSize: Size, axes: TableAxes, isLandscape: boolean, hasDetail: boolean) {
  const fullCardHeight = STATUS_CARD_HEIGHT + clamp(Math.round(areaSize.height / 6), 80, 140);
  const getGridSize = (cardHeight: number) => ({
    width: areaSize.width,
    height: areaSize.height - (isLandscape ? 0 : cardHeight),
  });
  const fitsWholeTable = (cardHeight: number) =>
    computeGridMetrics(getGridSize(cardHeight), axes).fitsWholeTable;

  const isSmallTable = fitsWholeTable(STATUS_CARD_HEIGHT);
  const minCardHeight = isSmallTable && !hasDetail ? STATUS_CARD_HEIGHT : fullCardHeight;
  // The card takes the spare height, so that a toolbar changes the row count but not the row pitch.
  const cardHeight = minCardHeight + computeSpareHeight(getGridSize(minCardHeight), axes);
  return {
    isSmallTable,
    cardHeight,
    gridSize: getGridSize(cardHeight),
    hasOverview: !fitsWholeTable(cardHeight),
  };
}

/** In landscape the card and the actions are beside the grid, to leave room for rows. */
export function EditorLayout({
  axes,
  toolbar,
  overview,
  curve,
  warning,
  status,
  renderGrid,
  actions,
}: EditorLayoutProps) {
  const isLandscape = useIsLandscape();
  const { size, handleLayout } = useLayoutSize();
  const { size: sideSize, handleLayout: handleSideLayout } = useLayoutSize();
  const hasCurve = Boolean(curve);
  const hasDetail = hasCurve || Boolean(warning);
  const isStacked = isLandscape && (sideSize?.height ?? 0) >= MIN_STACKED_CARD_HEIGHT;
  const isOverviewReplaced = hasCurve && isLandscape && !isStacked;
  const area = size && divideArea(size, axes, isLandscape, hasDetail);

  const hasPanel = area?.hasOverview === true || hasDetail;
  const card = area && (
    <Card
      style={[styles.card, isLandscape ? hasPanel && styles.sideCard : { height: area.cardHeight }]}
    >
      {hasPanel && (
        <View style={[styles.panel, !isStacked && styles.row]}>
          {area.hasOverview && !isOverviewReplaced && overview}
          {curve}
          {hasDetail && !hasCurve && (
            <View style={!isStacked && styles.narrowWarning}>{warning}</View>
          )}
        </View>
      )}
      <View style={styles.status}>{status}</View>
    </Card>
  );

  return (
    <View style={[styles.column, styles.body, isLandscape && styles.row]}>
      <View style={styles.column}>
        {toolbar}
        {/* Below a small table, the card grows into free space and moves no cell. */}
        <View style={[styles.fill, area?.isSmallTable && styles.reversed]} onLayout={handleLayout}>
          {!isLandscape && card}
          <View style={styles.fill}>{area && renderGrid(area.gridSize)}</View>
        </View>
      </View>
      {isLandscape ? (
        <View style={styles.side}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.sideContent}
            onLayout={handleSideLayout}
          >
            {card}
          </ScrollView>
          {actions}
        </View>
      ) : (
        actions
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: CARD_GAP },
  row: { flexDirection: 'row' },
  reversed: { flexDirection: 'column-reverse' },
  body: { paddingBottom: CARD_GAP },
  side: { width: 240, gap: 8 },
  sideContent: { flexGrow: 1 },
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 0, gap: 0 },
  sideCard: { flexGrow: 1, maxHeight: 280 },
  panel: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, marginTop: CARD_PADDING, gap: 8 },
  narrowWarning: { width: 80 },
  status: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
