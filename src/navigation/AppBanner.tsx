import { EndSessionButton } from '../components/recording/EndSessionButton';
import { RecordingBanner } from '../components/recording/RecordingBanner';
import { useRecording } from '../hooks/useRecording';
import { RidingStatus } from '../screens/dashboard/riding/RidingStatus';
import { FirmwareBanner } from '../screens/firmware/FirmwareBanner';

/** The one banner above the stack. An update's result waits until a recording has ended. */
export function AppBanner({ routeNames }: { routeNames: string[] }) {
  const isIdle = useRecording(({ status }) => status === 'idle');
  if (isIdle) return !routeNames.includes('Firmware') && <FirmwareBanner />;
  return (
    <RecordingBanner>
      {routeNames.at(-1) === 'Dashboard' ? <RidingStatus /> : <EndSessionButton />}
    </RecordingBanner>
  );
}
