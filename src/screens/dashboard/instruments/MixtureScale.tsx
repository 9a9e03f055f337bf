import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/text/AppText';
import { formatInUnit } from '../../../domain/display/units';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { useTelemetry } from '../../../hooks/useTelemetry';
import type { TelemetryState } from '../../../services/ecu/liveData';
import { limitToSlowRate } from '../../../store/rateLimits';
import { MixtureTrack } from './MixtureTrack';
import { useZonesSelector } from './useZonesSelector';

const TEXT_PROPS = { variant: 'tag', tone: 'secondary', maxFontSizeMultiplier: 1.1 } as const;

function LegendText({
  selectText,
  ...textProps
}: AppTextProps & { selectText: (state: TelemetryState) => string }) {
  return (
    <AppText {...TEXT_PROPS} {...textProps}>
      {useTelemetry(selectText, limitToSlowRate)}
    </AppText>
  );
}

/** Rich to lean, with the rider's target and the warning limit at the live throttle. */
export function MixtureScale() {
  const unit = useChannelUnit('afr');
  const selectZones = useZonesSelector();

  function selectTargetText(state: TelemetryState) {
    const zones = selectZones(state);
    return zones ? `Target ${formatInUnit(zones.targetAfr, unit)}` : '';
  }

  function selectLimitText(state: TelemetryState) {
    const limitAfr = selectZones(state)?.startAfrs.caution;
    return limitAfr === undefined ? 'Lean' : `Lean limit ${formatInUnit(limitAfr, unit)}`;
  }

  return (
    <>
      <MixtureTrack selectZones={selectZones} />
      <View style={styles.legendSlot}>
        <View testID="mixture-legend" style={styles.legend}>
          <AppText {...TEXT_PROPS} style={styles.start}>
            Rich
          </AppText>
          <LegendText tone="text" style={styles.target} selectText={selectTargetText} />
          <LegendText style={styles.end} selectText={selectLimitText} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legendSlot: { height: 17 },
  legend: { ...StyleSheet.absoluteFill, flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1 },
  target: { fontSize: 14, fontVariant: ['tabular-nums'] },
  end: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
