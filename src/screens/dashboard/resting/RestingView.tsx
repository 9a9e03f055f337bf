import { ScrollView, StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '../../../components/connection/ConnectionNotice';
import { UnsupportedFirmwareNotice } from '../../../components/connection/UnsupportedFirmwareNotice';
import { ScreenLinks } from '../../../components/layout/ScreenLinks';
import { NextStepCard } from '../nextStep/NextStepCard';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { CARD_GAP, SCREEN_PADDING } from '../../../theme/metrics';
import {
  InstrumentLayout,
  InstrumentRow,
  InstrumentSection,
} from '../instruments/InstrumentLayout';
import { MixtureCard } from '../instruments/MixtureCard';
import { TemperatureTiles } from '../instruments/TemperatureTiles';
import { ThrottleTile } from '../instruments/ThrottleTile';
import { CheckNotice } from './CheckNotice';
import { DashboardHeader } from './DashboardHeader';
import { MainActions } from './MainActions';
import { RpmGauge } from './RpmGauge';

/** Record and the links never scroll. The rest does only if several notices leave no room. */
export function RestingView() {
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.fill}>
      <DashboardHeader />
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        <InstrumentLayout>
          <InstrumentSection flexGrow={4}>
            <ConnectionNotice />
            <UnsupportedFirmwareNotice />
            <CheckNotice />
            <NextStepCard />
            <RpmGauge />
          </InstrumentSection>
          <InstrumentSection flexGrow={1}>
            <InstrumentRow minHeight={104} flexGrow={3}>
              <MixtureCard isInline />
            </InstrumentRow>
            <InstrumentRow minHeight={68} flexGrow={2}>
              <ThrottleTile style={styles.throttle} />
              <TemperatureTiles />
            </InstrumentRow>
          </InstrumentSection>
        </InstrumentLayout>
      </ScrollView>
      <View style={styles.footer}>
        {!isLandscape && <MainActions />}
        <ScreenLinks columnCount={isLandscape ? 6 : 3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  throttle: { flex: 1.2 },
  footer: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingVertical: CARD_GAP },
});
