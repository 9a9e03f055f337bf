import { StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { RecordButton } from '../../components/recording/RecordButton';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CARD_GAP } from '../../theme/metrics';
import { MixtureCard } from './MixtureCard';
import { RpmGauge } from './RpmGauge';
import { TemperatureTiles } from './TemperatureTiles';
import { ThrottleCard } from './ThrottleCard';

/** The heights at which the dial has its full size. The links get the rest of the screen. */
const PREFERRED_HEIGHTS = { portrait: 530, landscape: 240 };

/** Stays within `availableHeight` unless large text needs more. */
export function Instruments({ availableHeight }: { availableHeight: number }) {
  const isLandscape = useIsLandscape();
  const preferredHeight = PREFERRED_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const minHeight = Math.min(availableHeight, preferredHeight);
  return (
    <View style={[styles.growingStack, isLandscape && styles.row, { minHeight }]}>
      <View style={isLandscape ? styles.column : styles.growingStack}>
        <ConnectionNotice />
        <UnsupportedFirmwareNotice />
        <RpmGauge />
      </View>
      <View style={isLandscape ? styles.column : styles.stack}>
        <MixtureCard />
        <ThrottleCard />
        <TemperatureTiles />
        {!isLandscape && <RecordButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  growingStack: { flexGrow: 1, gap: CARD_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: CARD_GAP },
});
