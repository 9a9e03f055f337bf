import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { IconChip } from '../../components/IconChip';
import { useAction } from '../../hooks/useAction';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { SettingsCard } from './SettingsCard';
import { useWaitingText } from './useWaitingText';

export function ControllerCard() {
  const { settings } = useServices();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const device = useLinkedDevice();
  const detail = useWaitingText(
    'This disconnects it and ends any recording. Your rides and maps stay on this phone.',
  );

  const forgetDevice = useAction(async () => {
    const title = 'Forget this controller?';
    if (!(await dialogs.confirm({ title, detail, confirmLabel: 'Forget', isDestructive: true })))
      return;
    await settings.forgetDevice();
    navigation.reset({ index: 0, routes: [{ name: 'Connect' }] });
  });

  return (
    <SettingsCard title="Controller">
      <View style={styles.row}>
        <IconChip icon="microchip" tone="live" />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {device?.name ?? 'Linked controller'}
          </AppText>
          {device && (
            <AppText variant="caption" tone="secondary" numberOfLines={2}>
              Serial {device.serial}
            </AppText>
          )}
        </View>
        <ConnectionBadge />
      </View>
      <Button
        isCompact
        label="Forget device"
        icon="unlink"
        isBusy={forgetDevice.isPending}
        onPress={forgetDevice.run}
      />
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
