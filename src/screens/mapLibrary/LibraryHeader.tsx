import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { StoredDraftNotices } from './StoredDraftNotices';
import { AppText } from '../../components/text/AppText';
import { UNVERIFIED_MAP_MESSAGES } from '../../constants/mapMessages';
import type { LibraryOverview } from '../../services/fuelMap/libraryOverview';
import { CARD_GAP } from '../../theme/metrics';
import { InstalledMapCard } from './InstalledMapCard';
import { RestoreButton } from './RestoreButton';

const renderHeading = (text: string) => (
  <AppText role="heading" variant="label" tone="secondary">
    {text}
  </AppText>
);

export function LibraryHeader(props: LibraryOverview & { matchingHash: string | null }) {
  const { installedMap, otherMaps, ...cardProps } = props;
  const warning =
    installedMap?.latestOutcome && UNVERIFIED_MAP_MESSAGES[installedMap.latestOutcome];
  return (
    <View style={styles.header}>
      {warning && (
        <Notice tone="danger" {...warning}>
          {installedMap.previousTable && <RestoreButton variant="primary" />}
        </Notice>
      )}
      <StoredDraftNotices />
      {installedMap && (
        <>
          {renderHeading('On the bike')}
          <InstalledMapCard installedMap={installedMap} {...cardProps} />
          {otherMaps.length > 0 && renderHeading('Other maps')}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
