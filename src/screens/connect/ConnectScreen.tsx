import { useFocusEffect } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { useCallback, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { TransportProblemNotice } from '../../components/connection/TransportProblemNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenLinks } from '../../components/layout/ScreenLinks';
import { useAction } from '../../hooks/useAction';
import { useConnection } from '../../hooks/useConnection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useScan } from './useScan';
import { useServices } from '../../hooks/useServices';
import { getScanProblem } from '../../services/ecu/scanStore';
import { CARD_GAP } from '../../theme/metrics';
import { BluetoothBadge } from './BluetoothBadge';
import { DeviceRow } from './DeviceRow';
import { ScanChecklist } from './ScanChecklist';
import { ScanSummary } from './ScanSummary';
import { useConnectAction } from './useConnectAction';

const HEADER = { title: 'Mainjet', subtitle: 'Fuel tuner', headerRight: <BluetoothBadge /> };
/** What everything but the logo takes of the screen's height. */
const RESERVED_HEIGHTS = { portrait: 510, landscape: 230 };

function useLogoSize(isLandscape: boolean) {
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - top - bottom;
  return clamp(safeHeight - RESERVED_HEIGHTS[isLandscape ? 'landscape' : 'portrait'], 96, 280);
}

export function ConnectScreen() {
  const { scanner, connection } = useServices();
  const { advertisements, status } = useScan((state) => state);
  const scanProblemCode = useScan(getScanProblem);
  const failureCode = useConnection((state) => state.failureCode);
  const isLandscape = useIsLandscape();
  const logoSize = useLogoSize(isLandscape);
  const startScan = useAction(scanner.start);
  const connectDevice = useConnectAction();
  useFocusEffect(useCallback(() => scanner.stop, [scanner]));
  useEffect(() => scanner.reset, [scanner]);

  const problemCode = scanProblemCode ?? failureCode;
  const hasResults = advertisements.length > 0;
  const summary = <ScanSummary logoSize={logoSize} isConnecting={connectDevice.isPending} />;
  const results = (
    <>
      <View style={styles.list}>
        {!hasResults && (isLandscape || !problemCode) && <ScanChecklist />}
        {advertisements.map((advertisement) => (
          <DeviceRow
            key={advertisement.deviceId}
            {...advertisement}
            onPress={() => connectDevice.run(advertisement.deviceId)}
          />
        ))}
      </View>
      <ScreenLinks routeNames={['MapLibrary', 'Sessions', 'Settings']} />
    </>
  );
  // The notice stays beside the button, where it is always in view and moves no row.
  const actions = (
    <>
      {problemCode && <TransportProblemNotice code={problemCode} />}
      {connectDevice.isPending ? (
        <Button label="Cancel" onPress={connection.disconnect} />
      ) : (
        <Button
          label="Scan"
          icon="search"
          variant={hasResults || status === 'scanning' ? 'secondary' : 'primary'}
          onPress={startScan.run}
        />
      )}
    </>
  );

  return isLandscape ? (
    <Screen {...HEADER} isScrollable={false}>
      <View style={styles.columns}>
        <ScrollView style={styles.column} contentContainerStyle={styles.list}>
          <View style={styles.centered}>{!problemCode && summary}</View>
          {actions}
        </ScrollView>
        <ScrollView style={styles.column} contentContainerStyle={styles.list}>
          {results}
        </ScrollView>
      </View>
    </Screen>
  ) : (
    <Screen {...HEADER} footer={actions}>
      {summary}
      {results}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: CARD_GAP },
  columns: { flex: 1, flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
  column: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
