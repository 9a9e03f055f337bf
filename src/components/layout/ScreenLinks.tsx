import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { Card } from './Card';
import { EqualColumns } from './EqualColumns';
import { Icon } from '../text/Icon';
import { Touchable } from '../controls/Touchable';
import { useServices } from '../../hooks/useServices';

const LINKS = {
  MapLibrary: { label: 'Maps', icon: 'th', testID: 'nav-maps' },
  TpsAndSpoof: { label: 'TPS and Spoof', icon: 'sliders-h', testID: 'nav-tps' },
  Sessions: { label: 'Sessions', icon: 'chart-line', testID: 'nav-sessions' },
  Diagnostics: { label: 'Diagnostics', icon: 'stethoscope', testID: 'nav-diagnostics' },
  Firmware: { label: 'Firmware', icon: 'microchip', testID: 'nav-firmware' },
  Settings: { label: 'Settings', icon: 'cog', testID: 'nav-settings' },
};

type LinkedRouteName = keyof typeof LINKS;

const ALL_ROUTE_NAMES = Object.keys(LINKS) as LinkedRouteName[];

/** Returns a function that opens a menu of all links. */
export function useScreenMenu(): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const items = ALL_ROUTE_NAMES.map((routeName) => ({
    ...LINKS[routeName],
    onPress: () => navigation.navigate(routeName),
  }));
  return () => dialogs.showMenu({ title: 'Go to', items });
}

function ScreenLink({ routeName }: { routeName: LinkedRouteName }) {
  const navigation = useNavigation();
  const { label, icon, testID } = LINKS[routeName];
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      style={styles.link}
      onPress={() => navigation.navigate(routeName)}
    >
      <Card style={styles.tile}>
        <Icon name={icon} tone="accent" size={16} />
        <AppText variant="tag" maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

interface ScreenLinksProps {
  routeNames?: LinkedRouteName[];
  columnCount?: number;
}

/** Rows of tiles that open other screens. */
export function ScreenLinks({ routeNames = ALL_ROUTE_NAMES, columnCount = 3 }: ScreenLinksProps) {
  return chunk(routeNames, columnCount).map((row) => (
    <EqualColumns key={row.join()}>
      {row.map((routeName) => (
        <ScreenLink key={routeName} routeName={routeName} />
      ))}
    </EqualColumns>
  ));
}

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 3, paddingHorizontal: 2, paddingVertical: 6 },
  label: { textAlign: 'center' },
});
