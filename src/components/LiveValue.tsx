import { CHANNELS, type ChannelKey } from '../constants/channels';
import { useChannelUnit } from '../hooks/usePreferences';
import { useChannelText, useIsTelemetryStale } from '../hooks/useTelemetry';
import { MISSING_VALUE } from '../utils/format';
import { AppText, type AppTextProps } from './AppText';

interface ReadoutProps extends AppTextProps {
  label: string;
  text: string;
  unitSymbol: string;
  isStale: boolean;
}

/** A number that is grey, and announced as stale, while `isStale`. */
export function Readout({ label, text, unitSymbol, isStale, ...textProps }: ReadoutProps) {
  const spokenValue = text === MISSING_VALUE ? 'no reading' : `${text} ${unitSymbol}`;
  return (
    <AppText
      variant="readout"
      tone={isStale ? 'secondary' : 'text'}
      aria-label={`${label}: ${spokenValue}${isStale ? ', stale' : ''}`}
      maxFontSizeMultiplier={1.2}
      {...textProps}
    >
      {text}
    </AppText>
  );
}

/** The live number of one channel. It is the only component that a change of that number renders. */
export function LiveValue({ channelKey, ...textProps }: AppTextProps & { channelKey: ChannelKey }) {
  return (
    <Readout
      label={CHANNELS[channelKey].label}
      text={useChannelText(channelKey)}
      unitSymbol={useChannelUnit(channelKey).symbol}
      isStale={useIsTelemetryStale()}
      {...textProps}
    />
  );
}
