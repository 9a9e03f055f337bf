import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { hashTrimTable } from '../../domain/fuelMap/trimTable';
import { useBlockReason } from '../../hooks/useBlockReason';
import { useControllerMapRecord, useIsControllerMapHash } from '../../hooks/useMapLibrary';

const TITLE = 'Check the map before you ride';

/** Warns before a ride that a failed write may have left a map that the rider did not choose. */
export function UnverifiedWriteNotice() {
  const navigation = useNavigation();
  const { hasUnverifiedWrite = false, previousTable = null } = useControllerMapRecord() ?? {};
  const holdsPreviousMap = useIsControllerMapHash(
    hasUnverifiedWrite && previousTable ? hashTrimTable(previousTable) : null,
  );
  const canRead = useBlockReason('read') === null;
  if (!hasUnverifiedWrite || holdsPreviousMap) return null;
  // Under a connection or firmware notice, more than the title would displace the instruments.
  if (!canRead) return <Notice tone="danger" title={TITLE} />;
  return (
    <Notice tone="danger" title={TITLE} detail="The last write was not verified.">
      <Button isCompact label="Go to Maps" onPress={() => navigation.navigate('MapLibrary')} />
    </Notice>
  );
}
