import { MISSING_VALUE } from '../../utils/format';
import { AppText, type AppTextProps } from '../text/AppText';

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
