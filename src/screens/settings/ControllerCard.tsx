import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { IconChip } from '../../components/text/IconChip';
import { InfoRow } from '../../components/list/InfoRow';
import { SectionCard } from '../../components/layout/SectionCard';
import { useAction } from '../../hooks/useAction';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useConnectAnother } from './useConnectAnother';
import { useDetailWithDelayNote } from './useDetailWithDelayNote';

export function ControllerCard() {
  const { dialogs, settings } = useServices();
  const navigation = useNavigation();
  const device = useLinkedDevice();
  const detail = useDetailWithDelayNote(
    'This disconnects it and ends any recording. Your rides and maps stay on this phone.',
  );

  const connectAnother = useConnectAnother();
  const forgetDevice = useAction(async () => {
    const title = 'Forget this controller?';
    if (!(await dialogs.confirm({ title, detail, confirmLabel: 'Forget', isDestructive: true })))
      return;
    await settings.forgetDevice();
    navigation.reset({ routes: [{ name: 'Connect' }] });
  });

  return (
    <SectionCard title="Controller">
      <InfoRow
        leading={<IconChip icon="microchip" tone="live" />}
        title={device?.name ?? 'Linked controller'}
        subtitle={
          device ? `Serial ${device.serial}\nFirmware ${device.firmwareVersion}` : undefined
        }
        trailing={<ConnectionBadge />}
      />
      {device && (
        <Button
          isCompact
          label="Write log"
          icon="history"
          onPress={() => navigation.navigate('WriteLog', { serial: device.serial })}
        />
      )}
      <Button
        isCompact
        label="Connect another controller"
        icon="exchange-alt"
        isBusy={connectAnother.isPending}
        onPress={connectAnother.run}
      />
      <Button
        isCompact
        label="Forget device"
        icon="unlink"
        isBusy={forgetDevice.isPending}
        onPress={forgetDevice.run}
      />
    </SectionCard>
  );
}
