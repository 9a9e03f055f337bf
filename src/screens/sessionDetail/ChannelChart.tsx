import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { AppText } from '../../components/text/AppText';
import { CHANNELS } from '../../constants/channels';
import type { ChannelSummary } from '../../domain/recording/channelSummary';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import type { DisplayUnit } from '../../domain/display/units';
import { useChannelUnit } from '../../hooks/usePreferences';
import { usePalette } from '../../theme/paletteContext';
import { FONT_FAMILIES } from '../../theme/typography';
import { formatDuration, formatNumber } from '../../utils/format';

const CHART_HEIGHT = 124;
const Y_LABEL_WIDTH = 34;
/** Enough steps of the last displayed digit that no two axis labels are equal. */
const MIN_AXIS_STEP_COUNT = 4;

/** The fixed padding that chart-kit puts around the plot, which it does not report. */
export const PLOT_INSETS = { left: Y_LABEL_WIDTH + 18, right: 18 };

interface ChannelChartProps {
  channelKey: ChannelKey;
  channel: ChannelSummary;
  durationMs: number;
  width: number;
}

function getAxisDomain(channel: ChannelSummary, { convert, decimalPlaces }: DisplayUnit) {
  const min = convert(channel.min);
  const max = Math.max(convert(channel.max), min + MIN_AXIS_STEP_COUNT * 10 ** -decimalPlaces);
  return { min, max, nice: true };
}

/** chart-kit's own scrubber is unused, because it rebuilds the whole chart on every move. */
export function ChannelChart({ channelKey, channel, durationMs, width }: ChannelChartProps) {
  const palette = usePalette();
  const unit = useChannelUnit(channelKey);
  const { label, tone } = CHANNELS[channelKey];
  // The outer points give every chart the same time axis.
  const points = [
    { t: 0, value: null },
    ...channel.points.map(([t, value]) => ({
      t,
      value: value === null ? null : unit.convert(value),
    })),
    { t: Math.max(durationMs, 1), value: null },
  ];

  return (
    <>
      <View style={styles.plot}>
        <LineChart
          testID={`chart-${channelKey}`}
          accessibilityLabel={`${label} over time`}
          data={points}
          xKey="t"
          series={[{ yKey: 'value', color: palette[tone], strokeWidth: 1.5 }]}
          width={width}
          height={CHART_HEIGHT}
          yDomain={getAxisDomain(channel, unit)}
          yAxisLabelWidth={Y_LABEL_WIDTH}
          formatYLabel={(value) => formatNumber(value, unit.decimalPlaces)}
          labelStrategy="hide"
          decimation={false}
          showDots={channel.points[0]?.[0] === channel.points.at(-1)?.[0]}
          showHorizontalGridLines
          theme={{
            background: palette.card,
            plotBackground: palette.card,
            grid: palette.border,
            mutedText: palette.secondary,
            typography: { fontFamily: FONT_FAMILIES.mono, axisLabelSize: 10 },
          }}
        />
      </View>
      <View aria-hidden style={styles.timeAxis}>
        {[0, 0.5, 1].map((fraction) => (
          <AppText key={fraction} variant="number" tone="secondary" style={styles.timeLabel}>
            {formatDuration(durationMs * fraction)}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT - 4 },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: PLOT_INSETS.left,
    paddingRight: PLOT_INSETS.right,
  },
  timeLabel: { fontSize: 10 },
});
