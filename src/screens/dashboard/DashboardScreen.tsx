import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenLinks } from '../../components/layout/ScreenLinks';
import { useConnection } from '../../hooks/useConnection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';
import { DashboardHeader } from './DashboardHeader';
import { Instruments } from './Instruments';

/** Also while reconnecting, or a phone on the handlebar would lock during a short drop. */
function useKeepAwakeWhileConnected() {
  const { phone } = useServices();
  const isActive = useConnection(({ status }) => status !== 'disconnected');
  useFocusEffect(
    useCallback(() => (isActive ? phone.keepScreenAwake() : undefined), [phone, isActive]),
  );
}

export function DashboardScreen() {
  const isLandscape = useIsLandscape();
  const { size: viewport, handleLayout } = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  useKeepAwakeWhileConnected();
  // The rider scrolls down to reach a link, which would leave the dial and any notice out of view.
  useFocusEffect(
    useCallback(() => {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, []),
  );

  return (
    <View style={styles.fill}>
      <DashboardHeader />
      <ScrollView
        ref={scrollRef}
        style={styles.fill}
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
      >
        <Instruments availableHeight={viewport ? viewport.height - CARD_GAP : Infinity} />
        <ScreenLinks
          columnCount={isLandscape ? 6 : 3}
          routeNames={[
            'MapLibrary',
            'TpsAndSpoof',
            'Sessions',
            'Diagnostics',
            'Firmware',
            'Settings',
          ]}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: CARD_GAP,
  },
});
