import { View } from 'react-native';
import { ConnectionBadge } from '../../../components/connection/ConnectionBadge';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { createThemedStyles } from '../../../theme/paletteContext';
import { RidingAlert } from './RidingAlert';

/** The riding view's part of the recording banner. In landscape only the banner has room for an alert. */
export function RidingStatus() {
  const styles = useStyles();
  return (
    <>
      {useIsLandscape() && (
        <View style={styles.alert}>
          <RidingAlert />
        </View>
      )}
      <View style={styles.badge}>
        <ConnectionBadge />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  alert: { flex: 1, height: 50, justifyContent: 'center' },
  badge: { borderRadius: 13, backgroundColor: palette.background },
}));
