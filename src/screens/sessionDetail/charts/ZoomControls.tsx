import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { canZoomIn, getDurationMs } from '../../../domain/recording/charts/timeWindow';
import { useStore } from '../../../hooks/useStore';
import { useChartModel } from './chartContext';
import { SessionOverview } from './SessionOverview';

/** Eight taps lead from a 4-hour ride to the shortest window. */
const ZOOM_STEP = 3;

export function ZoomControls() {
  const { store, bounds, zoomOnCursor } = useChartModel().viewport;
  const isFullyZoomed = useStore(store, ({ window }) => !canZoomIn(window));
  const isWholeSession = useStore(
    store,
    ({ window }) => getDurationMs(window) === getDurationMs(bounds),
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label="Zoom out"
        isRepeatable
        isDisabled={isWholeSession}
        onPress={() => zoomOnCursor(1 / ZOOM_STEP)}
      />
      <SessionOverview />
      <IconButton
        icon="plus"
        label="Zoom in"
        isRepeatable
        isDisabled={isFullyZoomed}
        onPress={() => zoomOnCursor(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 } });
