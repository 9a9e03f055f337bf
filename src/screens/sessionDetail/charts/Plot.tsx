import compact from 'lodash/compact';
import { memo, useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { CHANNELS } from '../../../constants/channels';
import { formatInUnit } from '../../../domain/display/units';
import { buildChannelSeries } from '../../../domain/recording/charts/series';
import { findSnapVertex, type Position } from '../../../domain/recording/charts/snapping';
import {
  containsTime,
  getDurationMs,
  getFraction,
  getTimeMs,
} from '../../../domain/recording/charts/timeWindow';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { useStore } from '../../../hooks/useStore';
import type { ChartData } from '../../../services/recording/sessionCharts';
import { createThemedStyles } from '../../../theme/paletteContext';
import { useChartModel } from './chartContext';
import { ChartText } from './ChartText';
import { getAxisRange, VALUE_AXIS_WIDTH, type Panel } from './panels';
import { PlotCursor } from './PlotCursor';
import { PlotDrawing } from './PlotDrawing';
import { projectPoint } from './plotGeometry';

export interface PlotHandle {
  /** The lower edge, relative to the parent. */
  bottom: number;
  /** The `t` of the drawn extreme at `touch`, whose `y` is relative to the parent. */
  findSnapTimeMs: (touch: Position) => number | undefined;
}

interface PlotProps {
  panel: Panel;
  data: ChartData | undefined;
  ref: Ref<PlotHandle>;
}

/** Moves and stretches the drawing of `data` onto the current window until new data has loaded. */
function WindowTransform(props: { data: ChartData; width: number; children: ReactNode }) {
  const { data, width, children } = props;
  const window = useStore(useChartModel().viewport.store, (state) => state.window);
  const transform = [
    { translateX: (getFraction(window, getTimeMs(data.window, 0.5)) - 0.5) * width },
    { scaleX: getDurationMs(data.window) / getDurationMs(window) },
  ];
  return <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>;
}

export const Plot = memo(function Plot({ panel, data, ref }: PlotProps) {
  const styles = useStyles();
  const model = useChartModel();
  const [channelKey] = panel.channelKeys;
  const unit = useChannelUnit(channelKey);
  const range = useMemo(() => getAxisRange(panel, model), [panel, model]);
  const [layout, setLayout] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const size = { width: layout.width - VALUE_AXIS_WIDTH, height: layout.height };

  useImperativeHandle(ref, () => ({
    bottom: layout.y + layout.height,
    findSnapTimeMs({ x, y }) {
      if (!range || !data || data.bucketDurationMs === 0) return undefined;
      const { window } = model.viewport.store.getState();
      const geometry = { window, range, ...size };
      const vertices = panel.channelKeys
        .flatMap((key) => compact(buildChannelSeries(data.buckets, key)))
        .filter(({ t }) => containsTime(window, t))
        .map((point) => ({ t: point.t, ...projectPoint(geometry, point) }));
      return findSnapVertex(vertices, { x, y: y - layout.y })?.t;
    },
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A covered screen can measure as empty, and returns at its previous size.
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  }

  return (
    <View style={[styles.row, { flex: panel.flex }]} onLayout={handleLayout}>
      <View aria-hidden style={styles.axis}>
        {range && <ChartText>{formatInUnit(range.max, unit)}</ChartText>}
        {range && <ChartText>{formatInUnit(range.min, unit)}</ChartText>}
      </View>
      <View
        testID={`chart-${channelKey}`}
        role={range ? 'img' : undefined}
        aria-label={range ? `${CHANNELS[channelKey].label} over time` : undefined}
        style={styles.plot}
      >
        {!range && (
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
            No readings in this ride
          </AppText>
        )}
        {range && data && size.width > 0 && (
          <>
            <WindowTransform data={data} width={size.width}>
              <PlotDrawing panel={panel} range={range} data={data} {...size} />
            </WindowTransform>
            <PlotCursor panel={panel} range={range} {...size} />
          </>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', marginVertical: 1 },
  axis: { width: VALUE_AXIS_WIDTH, justifyContent: 'space-between' },
  plot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.background,
  },
}));
