import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import type { ControllerMapRecord } from '../../services/ecu/controllerRegistry';
import { hashTrimTable } from '../../domain/fuelMap/trimTable';
import { useIsControllerMapHash } from '../../hooks/useMapLibrary';

/** Offers the map from before the last write, inside a warning until a write verifies. */
export function PreviousMapCard({ previousTable, hasUnverifiedWrite }: ControllerMapRecord) {
  const navigation = useNavigation();
  const isOnController = useIsControllerMapHash(previousTable && hashTrimTable(previousTable));
  const restoreButton = previousTable && (
    <Button
      isCompact
      icon="history"
      label="Restore previous map"
      onPress={() => navigation.navigate('MapWrite', { source: 'previous' })}
    />
  );
  if (!hasUnverifiedWrite) return restoreButton;

  return (
    <Notice
      tone={isOnController ? 'warning' : 'danger'}
      title="Write not verified"
      detail={
        isOnController
          ? 'The last write did not go through. The controller still holds the previous map.'
          : 'The controller may not hold the map that you sent. Write a map again before you ride.'
      }
    >
      {restoreButton}
    </Notice>
  );
}
