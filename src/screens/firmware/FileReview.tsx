import { AppText } from '../../components/text/AppText';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import { useIsFirmwareUnsupported } from '../../hooks/useBlockReason';
import { useFirmware } from './useFirmware';
import type { FirmwareSelection } from '../../services/firmware/firmwareStore';
import { formatCount } from '../../utils/format';
import { InstalledFirmwareCard } from './InstalledFirmwareCard';
import { VersionCard } from './VersionCard';

function SelectedFile({ fileName, image, refusal }: FirmwareSelection) {
  if (refusal) {
    return (
      <Notice tone={refusal.isInstalled ? 'secondary' : 'danger'} {...refusal}>
        <AppText variant="caption" numberOfLines={2}>
          {fileName}
        </AppText>
      </Notice>
    );
  }
  return (
    <>
      <VersionCard
        testID="selected-firmware"
        icon="file-alt"
        tone="accent"
        label="File version"
        version={image.version}
        detail={`${formatCount(image.bytes.length, 'byte')}\n${fileName}`}
      />
      <Notice
        tone="secondary"
        title="The file is intact"
        detail="While it installs, keep the ignition on, the engine off and Mainjet open near the bike."
      />
    </>
  );
}

/** The screen before a job starts: the installed version beside the chosen file. */
export function FileReview() {
  const selection = useFirmware((state) => state.selection);
  const isUnsupported = useIsFirmwareUnsupported();
  const controllerStatus = (
    <>
      <ConnectionNotice />
      {isUnsupported && <Notice tone="warning" {...BLOCK_MESSAGES.firmwareUnsupported} />}
      <InstalledFirmwareCard />
    </>
  );
  return (
    <SplitLayout leading={controllerStatus} isGrowing>
      {selection ? (
        <SelectedFile {...selection} />
      ) : (
        <EmptyState
          icon="file-upload"
          title="No file chosen"
          detail="Save the firmware from your controller’s maker on this phone. Mainjet checks the whole file before it sends anything."
        />
      )}
    </SplitLayout>
  );
}
