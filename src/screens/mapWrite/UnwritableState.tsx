import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { RouteProps } from '../../navigation/routes';
import { createConversionSource } from '../../services/fuelMap/mapImporter';
import { GridSizeError, type UnwritableMapError } from '../../services/fuelMap/write/loadReview';

export function UnwritableState({ error }: { error: UnwritableMapError }) {
  const navigation = useNavigation<RouteProps<'MapWrite'>['navigation']>();

  function openConversion({ source: { label, mapName, table } }: GridSizeError) {
    const source = createConversionSource(label?.mapName ?? mapName, table);
    navigation.replace('MapImport', { source });
  }

  return (
    <EmptyState icon="ban" tone="danger" {...error.userMessage}>
      {error instanceof GridSizeError && (
        <Button
          label="Convert a copy"
          icon="clone"
          variant="primary"
          onPress={() => openConversion(error)}
        />
      )}
    </EmptyState>
  );
}
