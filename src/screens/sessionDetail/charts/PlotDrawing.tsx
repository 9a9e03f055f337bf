import { memo } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { CHANNELS } from '../../../constants/channels';
import { EVENT_KINDS } from '../../../constants/sessionEvents';
import {
  buildChannelSeries,
  buildMeanSeries,
  buildTargetSeries,
  listFuelCutWindows,
  type Series,
} from '../../../domain/recording/charts/series';
import type { TimeWindow } from '../../../domain/recording/charts/timeWindow';
import type { Size } from '../../../hooks/useLayoutSize';
import type { ChartData } from '../../../services/recording/sessionCharts';
import { applyOpacity, DARK_PALETTE, type Tone } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { useChartModel } from './chartContext';
import { isMixturePanel, type Panel, type ValueRange } from './panels';
import { buildBandPath, buildLinePath } from './plotGeometry';

/** The light palette's tones are darkened for text, and turn grey as tints. */
export const getBandColor = (tone: Tone) => applyOpacity(DARK_PALETTE[tone], 0.2);

/** From this bucket duration the AFR's extremes fill the plot, so they are dimmed behind its mean. */
const MIN_MEAN_BUCKET_MS = 2000;

interface PlotDrawingProps extends Size {
  panel: Panel;
  range: ValueRange;
  data: ChartData;
}

/** One `Path` per colour, because on Android each element is a native view. */
export const PlotDrawing = memo(function PlotDrawing(props: PlotDrawingProps) {
  const { panel, range, data, width, height } = props;
  const { window, buckets, bucketDurationMs } = data;
  const { events, getTargetAfr } = useChartModel();
  const palette = usePalette();
  const geometry = { window, range, width, height };
  const isMixture = isMixturePanel(panel);
  const hasMean = isMixture && bucketDurationMs >= MIN_MEAN_BUCKET_MS;

  function renderBands(name: string, tone: Tone, bands: TimeWindow[]) {
    const path = buildBandPath(geometry, bands);
    return (
      path !== '' && <Path key={name} testID={`band-${name}`} d={path} fill={getBandColor(tone)} />
    );
  }

  const renderLine = (name: string, tone: Tone, series: Series, pathProps?: PathProps) => (
    <Path
      key={name}
      testID={`line-${name}`}
      d={buildLinePath(geometry, series)}
      fill="none"
      stroke={palette[tone]}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );

  function renderTarget() {
    const throttleSeries = (hasMean ? buildMeanSeries : buildChannelSeries)(buckets, 'tpsPct');
    const series = buildTargetSeries(throttleSeries, getTargetAfr);
    return renderLine('target', 'success', series, { strokeDasharray: '3 4' });
  }

  return (
    <Svg width={width} height={height}>
      {isMixture && renderBands('fuelCut', 'lessFuel', listFuelCutWindows(buckets))}
      {Object.entries(EVENT_KINDS).map(([kind, { tone }]) =>
        renderBands(
          kind,
          tone,
          events.filter((event) => event.kind === kind),
        ),
      )}
      {panel.channelKeys.map((channelKey) =>
        renderLine(channelKey, CHANNELS[channelKey].tone, buildChannelSeries(buckets, channelKey), {
          strokeWidth: bucketDurationMs === 0 ? 1.5 : 1,
          strokeOpacity: hasMean ? 0.35 : 1,
        }),
      )}
      {hasMean && renderLine('mean', CHANNELS.afr.tone, buildMeanSeries(buckets, 'afr'))}
      {isMixture && renderTarget()}
    </Svg>
  );
});
