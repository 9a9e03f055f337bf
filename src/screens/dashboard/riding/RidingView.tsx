import { ScrollView, StyleSheet, View } from 'react-native';
import { CHANNELS } from '../../../constants/channels';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { CARD_GAP, SCREEN_PADDING } from '../../../theme/metrics';
import { FittedValue } from '../instruments/FittedReadout';
import {
  InstrumentLayout,
  InstrumentRow,
  InstrumentSection,
} from '../instruments/InstrumentLayout';
import { InstrumentTile } from '../instruments/InstrumentTile';
import { MixtureCard } from '../instruments/MixtureCard';
import { TemperatureTiles } from '../instruments/TemperatureTiles';
import { ThrottleTile } from '../instruments/ThrottleTile';
import { CoverageCard } from './CoverageCard';
import { RidingActions } from './RidingActions';
import { RidingAlert } from './RidingAlert';

const GLOVE_TOUCH_SIZE = 88;

/** The Dashboard while recording. An alert takes its height from the coverage, so no number moves. */
export function RidingView() {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <InstrumentLayout>
        <InstrumentSection flexGrow={1}>
          <InstrumentRow minHeight={150} flexGrow={2}>
            <MixtureCard />
          </InstrumentRow>
          <InstrumentRow minHeight={70} flexGrow={1}>
            <InstrumentTile label={CHANNELS.rpm.label} style={styles.rpm}>
              <FittedValue channelKey="rpm" />
            </InstrumentTile>
            <ThrottleTile />
          </InstrumentRow>
        </InstrumentSection>
        <InstrumentSection flexGrow={1}>
          <InstrumentRow minHeight={36} flexGrow={2}>
            <TemperatureTiles isInline />
          </InstrumentRow>
          <InstrumentRow minHeight={isLandscape ? 80 : 126} flexGrow={8}>
            <View style={styles.coverage}>
              {!isLandscape && <RidingAlert />}
              <CoverageCard />
            </View>
          </InstrumentRow>
          <InstrumentRow minHeight={GLOVE_TOUCH_SIZE} flexGrow={1}>
            <RidingActions />
          </InstrumentRow>
        </InstrumentSection>
      </InstrumentLayout>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls only in a window that is smaller than a phone, such as half of a split screen.
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: CARD_GAP },
  rpm: { flex: 1.6 },
  coverage: { flex: 1, gap: CARD_GAP },
});
