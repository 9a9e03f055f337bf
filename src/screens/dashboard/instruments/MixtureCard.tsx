import { StyleSheet, View } from 'react-native';
import { StatusPill, type StatusPillProps } from '../../../components/text/StatusPill';
import type { WidebandState } from '../../../domain/ecu/telemetry';
import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { usePreferences } from '../../../hooks/usePreferences';
import { useServices } from '../../../hooks/useServices';
import { useIsTelemetryStale } from '../../../hooks/useTelemetry';
import { FittedValue } from './FittedReadout';
import { InstrumentLabel, InstrumentTile } from './InstrumentTile';
import { LeanProtectionNotice } from './LeanProtectionNotice';
import { MixtureScale } from './MixtureScale';
import { useWarningStyle } from './useWarningStyle';

const MODE_LABELS = { afr: 'Air-fuel ratio', lambda: 'Lambda' };

const WIDEBAND_PILLS: Record<WidebandState, StatusPillProps> = {
  polling: { label: 'Wideband polling', tone: 'live' },
  idle: { label: 'Wideband idle', tone: 'warning' },
  unknown: { label: 'Wideband unknown', tone: 'secondary' },
};

function WidebandBadge() {
  const widebandState = useFocusedStore(useServices().wideband.store, (state) => state);
  const { label, tone } = WIDEBAND_PILLS[widebandState];
  return <StatusPill label={label} tone={useIsTelemetryStale() ? 'secondary' : tone} />;
}

/** While the limits are not in force, the reason replaces the scale that would show them. */
function ScaleOrNotice() {
  const { warningMonitor } = useServices();
  const missingInput = useFocusedStore(warningMonitor.store, (state) => state.missingInput);
  return (
    <View style={styles.footer}>
      {missingInput ? <LeanProtectionNotice missingInput={missingInput} /> : <MixtureScale />}
    </View>
  );
}

/** `isInline` puts the number beside the badge. Otherwise it has the card's whole width. */
export function MixtureCard({ isInline = false }: { isInline?: boolean }) {
  const label = usePreferences(({ afrMode }) => MODE_LABELS[afrMode]);
  return (
    <InstrumentTile style={useWarningStyle('lean')}>
      <View style={[styles.header, isInline && styles.inlineHeader]}>
        {isInline ? (
          <FittedValue hasUnit channelKey="afr" />
        ) : (
          <InstrumentLabel style={styles.label}>{label}</InstrumentLabel>
        )}
        <WidebandBadge />
      </View>
      {!isInline && <FittedValue channelKey="afr" justifyContent="center" />}
      <ScaleOrNotice />
    </InstrumentTile>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  inlineHeader: { flex: 1 },
  label: { flexShrink: 1 },
  footer: { minHeight: 48, justifyContent: 'center' },
});
