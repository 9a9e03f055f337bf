import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { CHANNELS } from '../../constants/channels';
import { CHANNEL_KEYS, type ChannelKey } from '../../domain/ecu/telemetry';
import { formatInUnit } from '../../domain/display/units';
import { useSampleAt } from '../../hooks/useSessions';
import { useStore } from '../../hooks/useStore';
import type { ScrubberStore } from './scrubberStore';
import { getUserMessage } from '../../utils/appError';
import { formatPreciseDuration } from '../../utils/format';
import { TimeSlider } from './TimeSlider';
import { useReviewUnit } from './useReviewUnit';

const SHORT_LABELS: Partial<Record<ChannelKey, string>> = { afr: 'Mixture' };

interface ScrubberPanelProps {
  sessionId: string;
  durationMs: number;
  scrubber: ScrubberStore;
}

function SampleValue({ channelKey, value }: { channelKey: ChannelKey; value?: number | null }) {
  const unit = useReviewUnit(channelKey);
  const { label, tone } = CHANNELS[channelKey];
  return (
    <View accessible style={styles.value}>
      <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.2}>
        {SHORT_LABELS[channelKey] ?? label}
      </AppText>
      <AppText variant="number" testID={`sample-${channelKey}`} maxFontSizeMultiplier={1.2}>
        {formatInUnit(value, unit)}
      </AppText>
      <AppText variant="tag" tone="secondary" maxFontSizeMultiplier={1.2}>
        {unit.symbol}
      </AppText>
    </View>
  );
}

/** Shows the stored sample at the scrubber's position, with that sample's own time. */
export function ScrubberPanel({ sessionId, durationMs, scrubber }: ScrubberPanelProps) {
  const timeMs = useStore(scrubber, (fraction) => Math.round(fraction * durationMs));
  const { data: sample, error } = useSampleAt(sessionId, timeMs);

  return (
    <Card style={styles.card}>
      {error ? (
        <AppText tone="danger">
          {getUserMessage(error).title}. Move the slider to try again.
        </AppText>
      ) : (
        <View style={styles.values}>
          {CHANNEL_KEYS.map((channelKey) => (
            <SampleValue key={channelKey} channelKey={channelKey} value={sample?.[channelKey]} />
          ))}
        </View>
      )}
      <TimeSlider scrubber={scrubber} timeText={formatPreciseDuration(sample?.t ?? timeMs)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingTop: 10, paddingBottom: 0, gap: 0 },
  values: { flexDirection: 'row' },
  value: { flex: 1, alignItems: 'center' },
});
