import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HistoryRow } from '../../components/fuelMap/HistoryRow';
import { VersionRow } from '../../components/fuelMap/VersionRow';
import { Card } from '../../components/layout/Card';
import { IconChip } from '../../components/text/IconChip';
import { useDeviceNames } from '../../hooks/useMapHistory';
import { useServices } from '../../hooks/useServices';
import type { VersionRecord } from '../../services/fuelMap/mapHistory';
import { summarizeEntry } from './logMessages';

/** A version, with each of its writes. */
export const VersionCard = memo(function VersionCard(props: {
  version: VersionRecord;
  isInstalled: boolean;
}) {
  const nowMs = useServices().clock.getWallMs();
  const deviceNames = useDeviceNames();
  const { reference, writes } = props.version;
  return (
    <Card style={styles.card}>
      <VersionRow {...props} dateKind="saved" />
      {writes.map((entry) => {
        const { label, date, ...chipProps } = summarizeEntry(entry, nowMs);
        return (
          <View key={entry.id} style={styles.write}>
            <HistoryRow
              testID="write-row"
              reference={reference}
              title={label}
              subtitle={[date, deviceNames?.get(entry.serial)].filter(Boolean).join(' · ')}
              leading={<IconChip {...chipProps} size={28} />}
            />
          </View>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 4 },
  write: { marginLeft: 22 },
});
