import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { EngineBadge } from '../../components/connection/EngineBadge';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { useIsFirmwareUnsupported } from '../../hooks/useBlockReason';
import { useController, useLinkedDevice } from '../../hooks/useConnection';
import { useSpoofForm } from './useSpoofForm';
import { CalibrationCard } from './CalibrationCard';
import { SpoofCard } from './SpoofCard';
import { describeSpoofOutcome } from './spoofMessages';

export function TpsAndSpoofScreen() {
  const form = useSpoofForm();
  const isFirmwareUnsupported = useIsFirmwareUnsupported();
  const outcome = describeSpoofOutcome(form, useController()?.spoofSettings ?? null);
  const footer = form.draft && (
    <SplitLayout leading={outcome && <Notice {...outcome} />}>
      <Button
        label="Write"
        icon="upload"
        variant={form.hasChanges ? 'primary' : 'secondary'}
        isBusy={form.writeState.status === 'writing'}
        onPress={form.writeSettings.run}
        style={styles.button}
      />
    </SplitLayout>
  );
  return (
    <Screen
      title="TPS and Spoof"
      subtitle={useLinkedDevice()?.name}
      headerRight={<EngineBadge />}
      footer={footer}
    >
      <SplitLayout
        leading={
          <>
            <ConnectionNotice />
            {isFirmwareUnsupported ? <UnsupportedFirmwareNotice /> : <CalibrationCard />}
          </>
        }
      >
        <SpoofCard form={form} />
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
