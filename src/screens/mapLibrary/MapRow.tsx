import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Notice } from '../../components/feedback/Notice';
import { HeatPreview } from '../../components/fuelMap/HeatPreview';
import { IconButton } from '../../components/controls/IconButton';
import { ListRow } from '../../components/list/ListRow';
import { StatusPill } from '../../components/text/StatusPill';
import { hasTrimTable, type FuelMap, type FuelMapHeader } from '../../domain/fuelMap/fuelMap';
import { formatGridSize } from '../../domain/fuelMap/trimTable';
import { useIsControllerMapHash } from '../../hooks/useMapLibrary';
import { getFullScaleTrim } from '../../theme/heat';
import { createThemedStyles } from '../../theme/paletteContext';
import { formatDateTime, formatShortDateTime } from '../../utils/format';
import { useMapActions } from './useMapActions';

const PREVIEW_SIZE = 48;

function describeHistory({ source, lastWrittenAt, ecuHash }: FuelMap, hash: string) {
  if (ecuHash !== null && ecuHash !== hash) return 'edited since written';
  if (lastWrittenAt !== null) return `written ${formatShortDateTime(lastWrittenAt)}`;
  return source === 'ecu' ? 'as read' : 'not written yet';
}

function ReadableMapRow({ fuelMap }: { fuelMap: FuelMap }) {
  const styles = useStyles();
  const { openEditor, showActions } = useMapActions(fuelMap);
  const hash = fuelMap.tableHash;
  const isOnController = useIsControllerMapHash(hash);
  const { name, cells, updatedAt } = fuelMap;
  return (
    <ListRow
      testID="map-row"
      title={name}
      subtitle={formatDateTime(updatedAt)}
      leading={
        <View style={styles.preview}>
          <HeatPreview
            cells={cells}
            fullScaleTrim={getFullScaleTrim(cells)}
            width={PREVIEW_SIZE}
            height={PREVIEW_SIZE}
          />
        </View>
      }
      accessory={
        <IconButton
          testID="map-actions"
          icon="ellipsis-v"
          label={`Actions for ${name}`}
          onPress={showActions}
        />
      }
      onPress={openEditor}
    >
      <AppText variant="caption" tone="secondary">
        {`${formatGridSize(fuelMap)} · ${describeHistory(fuelMap, hash)}`}
      </AppText>
      {isOnController && (
        <View style={styles.tag}>
          <StatusPill label="matches ECU" tone="success" />
        </View>
      )}
    </ListRow>
  );
}

export const MapRow = memo(function MapRow({ fuelMap }: { fuelMap: FuelMapHeader }) {
  return hasTrimTable(fuelMap) ? (
    <ReadableMapRow fuelMap={fuelMap} />
  ) : (
    <Notice tone="danger" title={`“${fuelMap.name}” is damaged`} />
  );
});

const useStyles = createThemedStyles((palette) => ({
  preview: { borderRadius: 8, borderWidth: 1, borderColor: palette.border, overflow: 'hidden' },
  tag: { marginTop: 4 },
}));
