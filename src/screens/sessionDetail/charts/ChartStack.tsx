import { createRef, Fragment, memo, useMemo, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Card } from '../../../components/layout/Card';
import { getTimeMs } from '../../../domain/recording/charts/timeWindow';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { formatDuration } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';
import { ChannelHeader } from './ChannelHeader';
import { useChartModel } from './chartContext';
import { createChartGesture } from './chartGesture';
import { ChartText } from './ChartText';
import { PANELS, VALUE_AXIS_WIDTH } from './panels';
import { Plot, type PlotHandle } from './Plot';
import { useLatestQuery } from './useLatestQuery';

function TimeAxis() {
  const window = useStore(useChartModel().viewport.store, (state) => state.window);
  return (
    <View aria-hidden style={styles.timeAxis}>
      {[0, 0.5, 1].map((fraction) => (
        <ChartText key={fraction} testID="time-label">
          {formatDuration(getTimeMs(window, fraction))}
        </ChartText>
      ))}
    </View>
  );
}

function Panels({ plotRefs }: { plotRefs: RefObject<PlotHandle | null>[] }) {
  const { sessionCharts } = useServices();
  const { session, viewport } = useChartModel();
  const dataWindow = useStore(viewport.store, (state) => state.dataWindow);
  const query = useLatestQuery('data', dataWindow, (window) =>
    sessionCharts.loadData(session.id, window),
  );

  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return PANELS.map((panel, index) => (
    <Fragment key={panel.channelKeys[0]}>
      {index > 0 && <View style={styles.spacer} />}
      {panel.channelKeys.map((channelKey) => (
        <ChannelHeader key={channelKey} channelKey={channelKey} />
      ))}
      <Plot ref={getElement(plotRefs, index)} panel={panel} data={query.data} />
    </Fragment>
  ));
}

/** Every panel over one time axis, under one gesture surface. */
export const ChartStack = memo(function ChartStack() {
  const { viewport } = useChartModel();
  const { size, handleLayout } = useLayoutSize();
  const [plotRefs] = useState(() => PANELS.map(() => createRef<PlotHandle>()));
  const plotWidth = Math.max((size?.width ?? 0) - VALUE_AXIS_WIDTH, 1);
  const gesture = useMemo(
    () => createChartGesture(viewport, plotWidth, plotRefs),
    [viewport, plotWidth, plotRefs],
  );

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface} onLayout={handleLayout}>
          <Panels plotRefs={plotRefs} />
          <TimeAxis />
        </View>
      </GestureDetector>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 6 },
  surface: { flex: 1 },
  spacer: { flex: 0.08, maxHeight: 12 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: VALUE_AXIS_WIDTH },
});
