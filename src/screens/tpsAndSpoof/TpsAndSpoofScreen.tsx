import { Button } from '../../components/Button';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { EngineBadge } from '../../components/connection/EngineBadge';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { Screen } from '../../components/Screen';
import { SplitLayout } from '../../components/SplitLayout';
import { useBlockReason } from '../../hooks/useBlockReason';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useSpoofForm } from '../../hooks/useSpoofForm';
import { CalibrationCard } from './CalibrationCard';
import { SpoofCard } from './SpoofCard';
import { SpoofOutcome } from './SpoofOutcome';

export function TpsAndSpoofScreen() {
  const form = useSpoofForm();
  const isFirmwareUnsupported = useBlockReason('read') === 'firmwareUnsupported';
  const footer = form.draft && (
    <>
      <SpoofOutcome form={form} />
      <Button
        label="Write"
        icon="upload"
        variant={form.hasChanges ? 'primary' : 'secondary'}
        isBusy={form.writeState.status === 'writing'}
        onPress={form.submit.run}
      />
    </>
  );
  return (
    <Screen
      title="TPS and Spoof"
      subtitle={useLinkedDevice()?.name}
      headerRight={<EngineBadge />}
      footer={footer}
    >
      <ConnectionNotice />
      <SplitLayout
        leading={isFirmwareUnsupported ? <UnsupportedFirmwareNotice /> : <CalibrationCard />}
      >
        <SpoofCard form={form} />
      </SplitLayout>
    </Screen>
  );
}
