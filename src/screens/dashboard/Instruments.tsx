import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { RecordButton } from '../../components/recording/RecordButton';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CheckNotice } from './CheckNotice';
import { LeanProtectionNotice } from './LeanProtectionNotice';
import { MixtureCard } from './MixtureCard';
import { RpmGauge } from './RpmGauge';
import { TemperatureTiles } from './TemperatureTiles';
import { ThrottleCard } from './ThrottleCard';

/** The heights at which the dial has its full size. The links get the rest of the screen. */
const PREFERRED_HEIGHTS = { portrait: 530, landscape: 240 };

/** Stays within `availableHeight` unless large text needs more. */
export function Instruments({ availableHeight }: { availableHeight: number }) {
  const isLandscape = useIsLandscape();
  const preferredHeight = PREFERRED_HEIGHTS[isLandscape ? 'landscape' : 'portrait'];
  const minHeight = Math.min(availableHeight, preferredHeight);
  const gauge = (
    <>
      <ConnectionNotice />
      <UnsupportedFirmwareNotice />
      <CheckNotice />
      <LeanProtectionNotice />
      <RpmGauge />
    </>
  );
  return (
    <SplitLayout leading={gauge} growingSection="leading" minHeight={minHeight}>
      <MixtureCard />
      <ThrottleCard />
      <TemperatureTiles />
      {!isLandscape && <RecordButton />}
    </SplitLayout>
  );
}
