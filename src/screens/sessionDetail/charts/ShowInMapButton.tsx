import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { AppError } from '../../../utils/appError';
import { useChartModel } from './chartContext';

/** Opens the ride's map in the editor, on the cells that produced the AFR at the cursor. */
export function ShowInMapButton() {
  const { dialogs, mapLibrary, sessionCharts } = useServices();
  const { session, viewport } = useChartModel();
  const navigation = useNavigation();
  const { id, serial, tableHash, trimTable } = session;

  async function getOperatingPoint() {
    const { cursorMs } = viewport.store.getState();
    const sample = await sessionCharts.findSampleAt(id, cursorMs);
    const operatingPoint = sample && (await sessionCharts.findOperatingPoint(id, sample));
    if (operatingPoint) return operatingPoint;
    throw new AppError(`session ${id} has no rpm or tpsPct at ${cursorMs} ms`, {
      title: 'Nothing to show here',
      detail: 'Move the cursor to a moment with both an RPM and a throttle reading.',
    });
  }

  /** Null if the map has been deleted and the rider does not add it again. */
  async function findMapId() {
    if (!trimTable || tableHash === null) {
      throw new AppError(`session ${id} has no trimTable`, {
        title: 'No map stored with this ride',
        detail: 'Open a map from Maps, and find the RPM and throttle shown here.',
      });
    }
    const label = await mapLibrary.findLabel(serial, tableHash);
    if (label) return label.mapId;
    const isConfirmed = await dialogs.confirm({
      title: 'Add this ride’s map?',
      detail: 'It is not in Maps, but the ride has a copy of it.',
      confirmLabel: 'Add',
    });
    if (!isConfirmed) return null;
    return (await mapLibrary.addMap(trimTable, `Map of ${session.name}`, '', serial)).id;
  }

  const showInMap = useAction(async () => {
    const operatingPoint = await getOperatingPoint();
    const mapId = await findMapId();
    if (mapId !== null) navigation.navigate('MapEditor', { mapId, operatingPoint });
  });

  return (
    <Button variant="primary" label="Show in map" style={styles.button} onPress={showInMap.run} />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
