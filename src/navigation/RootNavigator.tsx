import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useIsLinked } from '../hooks/usePreferences';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DiagnosticsScreen } from '../screens/diagnostics/DiagnosticsScreen';
import { FirmwareScreen } from '../screens/firmware/FirmwareScreen';
import { MapCompareScreen } from '../screens/mapCompare/MapCompareScreen';
import { MapEditorScreen } from '../screens/mapEditor/MapEditorScreen';
import { MapHistoryScreen } from '../screens/mapHistory/MapHistoryScreen';
import { StoredTableScreen } from '../screens/mapHistory/StoredTableScreen';
import { WriteLogScreen } from '../screens/mapHistory/WriteLogScreen';
import { MapImportScreen } from '../screens/mapImport/MapImportScreen';
import { MapLibraryScreen } from '../screens/mapLibrary/MapLibraryScreen';
import { MapWriteScreen } from '../screens/mapWrite/MapWriteScreen';
import { SessionDetailScreen } from '../screens/sessionDetail/SessionDetailScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TpsAndSpoofScreen } from '../screens/tpsAndSpoof/TpsAndSpoofScreen';
import { TpsCalibrationScreen } from '../screens/tpsCalibration/TpsCalibrationScreen';
import { SessionPickerScreen } from '../screens/tuning/SessionPickerScreen';
import { TargetsScreen } from '../screens/tuning/TargetsScreen';
import { SCREEN_PADDING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { AppBanner } from './AppBanner';
import type { RouteParams } from './routes';
import { useResumableNavigation } from './useResumableNavigation';

const Stack = createStackNavigator<RouteParams>();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
/** By default, the iOS back swipe takes every drag that starts on the slider's left end. */
const SCRUBBER_SCREEN_OPTIONS: StackNavigationOptions = { gestureResponseDistance: SCREEN_PADDING };

export function RootNavigator() {
  const { isDark, background } = usePalette();
  const isLinked = useIsLinked();
  const stateProps = useResumableNavigation();
  const theme = { ...DarkTheme, dark: isDark, colors: { ...DarkTheme.colors, background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...stateProps}>
      <Stack.Navigator
        initialRouteName={isLinked ? 'Dashboard' : 'Connect'}
        screenOptions={SCREEN_OPTIONS}
        layout={({ state, children }) => (
          <>
            <AppBanner routeNames={state.routes.map(({ name }) => name)} />
            {children}
          </>
        )}
      >
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="MapLibrary" component={MapLibraryScreen} />
        <Stack.Screen name="MapImport" component={MapImportScreen} />
        <Stack.Screen name="MapEditor" component={MapEditorScreen} />
        <Stack.Screen name="MapWrite" component={MapWriteScreen} />
        <Stack.Screen name="MapHistory" component={MapHistoryScreen} />
        <Stack.Screen name="WriteLog" component={WriteLogScreen} />
        <Stack.Screen name="StoredTable" component={StoredTableScreen} />
        <Stack.Screen name="MapCompare" component={MapCompareScreen} />
        <Stack.Screen name="SessionPicker" component={SessionPickerScreen} />
        <Stack.Screen name="Targets" component={TargetsScreen} />
        <Stack.Screen name="TpsAndSpoof" component={TpsAndSpoofScreen} />
        <Stack.Screen name="TpsCalibration" component={TpsCalibrationScreen} />
        <Stack.Screen name="Sessions" component={SessionsScreen} />
        <Stack.Screen
          name="SessionDetail"
          component={SessionDetailScreen}
          options={SCRUBBER_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="Firmware" component={FirmwareScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
