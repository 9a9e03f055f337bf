import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { SubmitCountContext } from '../../components/controls/SubmitListener';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { EngineBadge } from '../../components/connection/EngineBadge';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { useIsFirmwareUnsupported } from '../../hooks/useBlockReason';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useSpoofForm } from './useSpoofForm';
import { CalibrationCard } from './CalibrationCard';
import { SpoofCard } from './SpoofCard';
import { describeSpoofOutcome } from './spoofMessages';

/** A correction row needs more than half of a small phone's width in landscape. */
const SPOOF_COLUMN_FLEX = 1.5;

export function TpsAndSpoofScreen() {
  const navigation = useNavigation();
  const form = useSpoofForm();
  const isLandscape = useIsLandscape();
  const isFirmwareUnsupported = useIsFirmwareUnsupported();
  const outcome = describeSpoofOutcome(form);
  const calibrateButton = (
    <Button
      label="Calibrate"
      variant={form.hasChanges ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('TpsCalibration')}
    />
  );
  const footer = form.draft && (
    <>
      {outcome && <Notice {...outcome} />}
      <SplitLayout leading={isLandscape ? calibrateButton : null} trailingFlex={SPOOF_COLUMN_FLEX}>
        <Button
          label="Write"
          icon="upload"
          variant={form.hasChanges ? 'primary' : 'secondary'}
          isBusy={form.writeSettings.isPending}
          onPress={form.writeSettings.run}
        />
      </SplitLayout>
    </>
  );
  const sensorSection = (
    <>
      <ConnectionNotice />
      {isFirmwareUnsupported ? (
        <UnsupportedFirmwareNotice />
      ) : (
        <CalibrationCard>{!isLandscape && calibrateButton}</CalibrationCard>
      )}
    </>
  );
  return (
    <Screen
      title="TPS and Spoof"
      subtitle={useLinkedDevice()?.name}
      headerRight={<EngineBadge />}
      footer={footer}
    >
      <SplitLayout leading={sensorSection} trailingFlex={SPOOF_COLUMN_FLEX}>
        <SubmitCountContext value={form.submitCount}>
          <SpoofCard form={form} />
        </SubmitCountContext>
      </SplitLayout>
    </Screen>
  );
}
