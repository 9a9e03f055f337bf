import { StyleSheet } from 'react-native';
import { CHANNELS } from '../../../constants/channels';
import { FittedValue } from './FittedReadout';
import { InstrumentTile } from './InstrumentTile';
import { useWarningStyle } from './useWarningStyle';

/** `isInline` puts each number beside its label. */
export function TemperatureTiles({ isInline = false }: { isInline?: boolean }) {
  const hotStyle = useWarningStyle('hot');
  return (['coolantC', 'intakeC'] as const).map((channelKey) => (
    <InstrumentTile
      key={channelKey}
      label={CHANNELS[channelKey].label}
      style={[isInline && styles.inline, channelKey === 'coolantC' && hotStyle]}
    >
      <FittedValue
        hasUnit
        channelKey={channelKey}
        justifyContent={isInline ? 'flex-end' : 'flex-start'}
      />
    </InstrumentTile>
  ));
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
});
