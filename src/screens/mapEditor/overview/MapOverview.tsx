import { memo, use, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CellOutline, LiveCellOutline } from '../../../components/fuelMap/CellOutline';
import { MapPicture } from '../../../components/fuelMap/MapPicture';
import { mapCells } from '../../../domain/fuelMap/trimTable';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { useStore } from '../../../hooks/useStore';
import { usePalette } from '../../../theme/paletteContext';
import { GridContentContext, type CellContent } from '../grid/gridContent';
import type { GridViewport } from '../grid/gridViewport';
import { OverviewMarks } from './OverviewMarks';

/** Smaller cells get half the gap. */
const MIN_WIDE_GAP_PITCH = 8;

function WindowOutline({ viewport }: { viewport: GridViewport }) {
  const window = useStore(viewport.store, (state) => state.window);
  return <CellOutline testID="overview-window" cells={window} tone="text" />;
}

interface PictureProps {
  viewport: GridViewport;
  size: Size;
}

const ContentPicture = memo(function ContentPicture({
  viewport,
  size,
  content,
}: PictureProps & { content: CellContent[][] }) {
  const { axes } = viewport;
  const { card, raised } = usePalette();
  // The picture is on a card, where an unshaded cell would be invisible.
  const colors = useMemo(
    () => mapCells(content, ({ shade }) => (shade === card ? raised : shade)),
    [content, card, raised],
  );
  const minPitch = Math.min(
    size.width / axes.rpmBreakpoints.length,
    size.height / axes.tpsBreakpoints.length,
  );
  return (
    <MapPicture colors={colors} {...size} gap={minPitch < MIN_WIDE_GAP_PITCH ? 1 : 2}>
      <OverviewMarks content={content} />
      <WindowOutline viewport={viewport} />
      <LiveCellOutline testID="overview-live-cell" axes={axes} tone="live" />
    </MapPicture>
  );
});

/** Renders after the grid's cells, so that it does not delay their paint. */
function DeferredPicture(props: PictureProps) {
  return <ContentPicture {...props} content={useDeferredValue(use(GridContentContext))} />;
}

/** The whole map in the current layer. A tap or a drag centres the grid there. */
export const MapOverview = memo(function MapOverview({ viewport }: { viewport: GridViewport }) {
  const { size, handleLayout } = useLayoutSize();
  const gesture = useMemo(() => {
    const { rpmBreakpoints, tpsBreakpoints } = viewport.axes;
    function centerGrid({ x, y }: { x: number; y: number }) {
      if (!size) return;
      viewport.centerOnCell({
        rowIndex: (y / size.height) * tpsBreakpoints.length - 0.5,
        columnIndex: (x / size.width) * rpmBreakpoints.length - 0.5,
      });
    }
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(centerGrid).onUpdate(centerGrid);
  }, [viewport, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map-overview"
        role="img"
        aria-label="Whole map"
        collapsable={false}
        style={styles.overview}
        onLayout={handleLayout}
      >
        <View style={styles.picture}>
          {size && <DeferredPicture viewport={viewport} size={size} />}
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  overview: { flex: 2 },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
