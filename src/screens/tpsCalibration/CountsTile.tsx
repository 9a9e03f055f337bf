import { AppText } from '../../components/text/AppText';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { StatTile } from './StatTile';
import { COUNTS_SYMBOL } from '../../domain/tps/diagnostics';
import type { TpsRange } from '../../domain/tps/tpsCalibration';
import type { Tone } from '../../theme/palette';
import { formatNumber } from '../../utils/format';

interface CountsTileProps {
  label: string;
  counts: number | null;
  icon?: string;
  tone?: Tone;
}

/** By default, a captured value. */
export function CountsTile({ label, counts, icon = 'check', tone = 'success' }: CountsTileProps) {
  return (
    <StatTile icon={icon} tone={tone} label={label} unitSymbol={COUNTS_SYMBOL}>
      <AppText variant="readout" maxFontSizeMultiplier={1.2}>
        {formatNumber(counts)}
      </AppText>
    </StatTile>
  );
}

export function RangeTiles({ range }: { range: TpsRange }) {
  return (
    <EqualColumns>
      <CountsTile label="Closed" counts={range.closedRaw} />
      <CountsTile label="Open" counts={range.openRaw} />
    </EqualColumns>
  );
}
