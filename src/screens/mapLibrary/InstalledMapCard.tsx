import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { HistoryRow } from '../../components/fuelMap/HistoryRow';
import { MapThumbnail } from '../../components/fuelMap/MapThumbnail';
import { VersionRow } from '../../components/fuelMap/VersionRow';
import { Card } from '../../components/layout/Card';
import type { InstalledMap } from '../../services/fuelMap/libraryOverview';
import { CARD_GAP } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { MapRow } from './MapRow';
import { RestoreButton } from './RestoreButton';

interface InstalledMapCardProps {
  installedMap: InstalledMap;
  deviceNames: Map<string, string>;
  matchingHash: string | null;
}

export function InstalledMapCard({
  installedMap,
  deviceNames,
  matchingHash,
}: InstalledMapCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { serial, fuelMap, versions, reference, lastReadTable, previousTable } = installedMap;
  return (
    <Card testID="installed-map" style={[styles.card, matchingHash !== null && styles.verified]}>
      {fuelMap && (
        <MapRow
          fuelMap={fuelMap}
          deviceName={deviceNames.get(fuelMap.serial ?? serial)}
          isMatching={fuelMap.tableHash === matchingHash}
          isInstalled
        />
      )}
      <View style={[styles.details, fuelMap && styles.divided]}>
        {!fuelMap && (
          <HistoryRow
            testID="installed-table"
            reference={reference}
            title={reference?.name ?? 'Map not known'}
            subtitle={reference ? 'Not one of your saved maps' : 'No valid map has been read yet'}
            leading={<MapThumbnail cells={lastReadTable?.cells} isLarge />}
          />
        )}
        {versions.map((version) => (
          <VersionRow
            key={version.id}
            version={version}
            dateKind="written"
            isInstalled={version.tableHash === matchingHash}
          />
        ))}
        <View style={styles.actions}>
          <Button
            isCompact
            label={fuelMap ? 'History' : 'Write log'}
            style={styles.action}
            onPress={() =>
              fuelMap
                ? navigation.navigate('MapHistory', { mapId: fuelMap.id })
                : navigation.navigate('WriteLog', { serial })
            }
          />
          {previousTable && !installedMap.hasUnverifiedWrite && (
            <RestoreButton style={styles.action} />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { padding: 0, gap: 0 },
  verified: { borderColor: palette.success },
  details: { marginHorizontal: 12, paddingVertical: 12, gap: 4 },
  divided: { paddingTop: 8, borderTopWidth: 1, borderColor: palette.border },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP, marginTop: 6 },
  action: { flexGrow: 1, flexShrink: 1 },
}));
