import { StyleSheet, View } from 'react-native';
import { LiveValue } from '../../components/readout/LiveValue';
import { StatusPill, type StatusPillProps } from '../../components/text/StatusPill';
import { CHANNELS } from '../../constants/channels';
import type { WidebandState } from '../../domain/ecu/telemetry';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useIsTelemetryStale } from '../../hooks/useTelemetry';
import { InstrumentCard } from './InstrumentCard';
import { MixtureScale } from './MixtureScale';
import { useWarningStyle } from './useWarningStyle';

const WIDEBAND_PILLS: Record<WidebandState, StatusPillProps> = {
  polling: { label: 'Wideband polling', tone: 'live' },
  idle: { label: 'Wideband idle', tone: 'warning' },
  unknown: { label: 'Wideband unknown', tone: 'secondary' },
};

function WidebandBadge() {
  const widebandState = useFocusedStore(useServices().wideband.store, (state) => state);
  const { label, tone } = WIDEBAND_PILLS[widebandState];
  return (
    <View style={styles.badge}>
      <StatusPill label={label} tone={useIsTelemetryStale() ? 'secondary' : tone} />
    </View>
  );
}

export function MixtureCard() {
  return (
    <InstrumentCard
      label={CHANNELS.afr.label}
      readout={<LiveValue testID="value-afr" channelKey="afr" style={styles.readout} />}
      unitText={useChannelUnit('afr').symbol}
      style={useWarningStyle('lean')}
    >
      <WidebandBadge />
      <MixtureScale />
    </InstrumentCard>
  );
}

const styles = StyleSheet.create({
  readout: { fontSize: 40, lineHeight: 48 },
  badge: { alignSelf: 'flex-end' },
});
