import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { IconChip } from '../../components/text/IconChip';
import { InfoRow } from '../../components/list/InfoRow';

const CHECKS = [
  { icon: 'key', title: 'Turn the ignition on', detail: 'The engine can stay off.' },
  { icon: 'motorcycle', title: 'Stay in range', detail: 'Within a few metres of the bike.' },
  { icon: 'mobile-alt', title: 'One phone at a time', detail: 'Disconnect any other first.' },
];

/** What a controller needs in order to be found. */
export function ScanChecklist() {
  return (
    <Card>
      {CHECKS.map(({ icon, title, detail }) => (
        <View key={title} accessible>
          <InfoRow leading={<IconChip icon={icon} />} title={title} subtitle={detail} />
        </View>
      ))}
    </Card>
  );
}
