import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { SectionCard } from '../../components/layout/SectionCard';
import { InfoRow } from '../../components/list/InfoRow';
import { IconChip } from '../../components/text/IconChip';
import { useDeviceNames } from '../../hooks/useMapHistory';
import { usePreferences } from '../../hooks/usePreferences';

/** Leads to the maps that a forgotten or unlinked controller has held. Empty if there is none. */
export function OtherControllersCard() {
  const navigation = useNavigation();
  const linkedSerial = usePreferences((preferences) => preferences.linkedSerial);
  const devices = [...(useDeviceNames() ?? [])].filter(([serial]) => serial !== linkedSerial);
  if (devices.length === 0) return null;
  return (
    <SectionCard title="Earlier controllers">
      {devices.map(([serial, name]) => (
        <InfoRow
          key={serial}
          leading={<IconChip icon="microchip" tone="secondary" />}
          title={name}
          trailing={
            <Button
              isCompact
              label="Write log"
              aria-label={`Write log of ${name}`}
              onPress={() => navigation.navigate('WriteLog', { serial })}
            />
          }
        />
      ))}
    </SectionCard>
  );
}
