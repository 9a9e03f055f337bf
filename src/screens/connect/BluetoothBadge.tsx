import { StatusPill, type StatusPillProps } from '../../components/text/StatusPill';
import { useScan } from './useScan';
import type { BluetoothAvailability } from '../../platform/bluetoothAccess';

const AVAILABILITY_PILLS: Record<BluetoothAvailability | 'unknown', StatusPillProps> = {
  ready: { label: 'Bluetooth on', tone: 'success' },
  bluetoothOff: { label: 'Bluetooth off', tone: 'warning' },
  permissionDenied: { label: 'Bluetooth blocked', tone: 'warning' },
  bluetoothUnsupported: { label: 'Not supported', tone: 'danger' },
  unknown: { label: 'Bluetooth not checked', tone: 'secondary' },
};

export function BluetoothBadge() {
  const availability = useScan((state) => state.availability);
  return <StatusPill {...AVAILABILITY_PILLS[availability ?? 'unknown']} />;
}
