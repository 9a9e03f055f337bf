import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { IconChip } from '../../components/text/IconChip';
import { CHANNELS } from '../../constants/channels';
import type { SessionSummary } from '../../domain/recording/sessionSummary';
import type { ChannelKey } from '../../domain/ecu/telemetry';
import { formatInUnit } from '../../domain/display/units';
import type { ScrubberStore } from './scrubberStore';
import { createThemedStyles } from '../../theme/paletteContext';
import { ChannelChart, PLOT_INSETS } from './ChannelChart';
import { ScrubSurface } from './ScrubSurface';
import { useReviewUnit } from './useReviewUnit';

const STATISTIC_NAMES = ['min', 'mean', 'max'] as const;
const CARD_BORDER_WIDTH = 1;

interface ChartCardProps {
  channelKey: ChannelKey;
  summary: SessionSummary;
  scrubber: ScrubberStore;
  /** 0 until the screen has been laid out. */
  width: number;
}

export const ChartCard = memo(function ChartCard(props: ChartCardProps) {
  const { channelKey, summary, scrubber, width } = props;
  const styles = useStyles();
  const unit = useReviewUnit(channelKey);
  const { label, icon, tone } = CHANNELS[channelKey];
  const channel = summary.channels[channelKey];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconChip icon={icon} tone={tone} size={32} />
        <View style={styles.title}>
          <AppText variant="tag">{label}</AppText>
          <AppText variant="caption" tone="secondary">
            {channel ? unit.symbol : 'No readings in this ride'}
          </AppText>
        </View>
        {channel &&
          STATISTIC_NAMES.map((name) => (
            <View key={name} accessible style={styles.statistic}>
              <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
              <AppText
                variant="number"
                testID={`${name}-${channelKey}`}
                style={styles.statisticValue}
                maxFontSizeMultiplier={1.2}
              >
                {formatInUnit(channel[name], unit)}
              </AppText>
            </View>
          ))}
      </View>
      {channel && width > 0 && (
        <ScrubSurface scrubber={scrubber} insets={PLOT_INSETS} cursorStyle={styles.cursor}>
          <ChannelChart
            channelKey={channelKey}
            channel={channel}
            durationMs={summary.durationMs}
            width={width - 2 * CARD_BORDER_WIDTH}
          />
        </ScrubSurface>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((palette) => ({
  card: { paddingHorizontal: 0, paddingVertical: 10, gap: 0, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12, paddingRight: 16 },
  title: { flex: 1 },
  statistic: { minWidth: 42, marginLeft: 4, alignItems: 'flex-end' },
  statisticValue: { fontSize: 14 },
  cursor: { flex: 1, width: 1.5, marginTop: 10, marginBottom: 18, backgroundColor: palette.text },
}));
