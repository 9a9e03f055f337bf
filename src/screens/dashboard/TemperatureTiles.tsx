import type { StyleProp, ViewStyle } from 'react-native';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { LiveValue } from '../../components/readout/LiveValue';
import { StatTile } from '../../components/readout/StatTile';
import { CHANNELS } from '../../constants/channels';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useWarningStyle } from './useWarningStyle';

interface TemperatureTileProps {
  channelKey: 'coolantC' | 'intakeC';
  testID: string;
  style?: StyleProp<ViewStyle>;
}

function TemperatureTile({ channelKey, testID, style }: TemperatureTileProps) {
  const { icon, tone, label } = CHANNELS[channelKey];
  const unit = useChannelUnit(channelKey);
  return (
    <StatTile icon={icon} tone={tone} label={label} unitSymbol={unit.symbol} style={style}>
      <LiveValue testID={testID} channelKey={channelKey} />
    </StatTile>
  );
}

export function TemperatureTiles() {
  const coolantStyle = useWarningStyle('hot');
  return (
    <EqualColumns>
      <TemperatureTile testID="value-coolant" channelKey="coolantC" style={coolantStyle} />
      <TemperatureTile testID="value-intake" channelKey="intakeC" />
    </EqualColumns>
  );
}
