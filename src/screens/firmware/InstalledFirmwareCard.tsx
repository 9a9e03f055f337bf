import { useController, useLinkedDevice } from '../../hooks/useConnection';
import { MISSING_VALUE } from '../../utils/format';
import { VersionCard } from './VersionCard';

export function InstalledFirmwareCard() {
  const controller = useController();
  const linkedDevice = useLinkedDevice();
  const device = controller ?? linkedDevice;
  return (
    <VersionCard
      testID="installed-firmware"
      icon="microchip"
      tone="live"
      label={controller ? 'Current version' : 'Last known version'}
      version={device?.firmwareVersion ?? MISSING_VALUE}
      detail={device ? `${device.name} · Serial ${device.serial}` : 'Connect to read it'}
    />
  );
}
