import compact from 'lodash/compact';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { formatInUnit } from '../../../domain/display/units';
import type { SessionReport } from '../../../domain/report/sessionReport';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { usePalette } from '../../../theme/paletteContext';
import type { ValueRange } from '../charts/panels';
import { Figure } from './Figure';
import { LINE_TONES, PullPlot } from './PullPlot';
import { buildPullPlot } from './pullSeries';

const listTicks = ({ min, max }: ValueRange) => [min, (min + max) / 2, max];

/** The mixture of the full-throttle pulls against RPM. */
export function PullChart({ report: { events, storedTargets, tune } }: { report: SessionReport }) {
  const palette = usePalette();
  const unit = useChannelUnit('afr');
  const { name = '', pulls: previousPulls = [] } = tune?.previousMap ?? {};
  const pulls = events.filter((event) => event.kind === 'pull');
  const plot = buildPullPlot(pulls, previousPulls, storedTargets);
  if (!plot) return null;

  const title = `${unit.symbol} against RPM at full throttle`;
  return (
    <Card style={styles.card}>
      <AppText variant="strong">{title}</AppText>
      <Figure
        label={`Chart of ${title}`}
        height={150}
        yLabels={listTicks(plot.afrRange)
          .reverse()
          .map((afr) => formatInUnit(afr, unit))}
        xLabels={listTicks(plot.rpmRange).map(String)}
        legend={compact([
          { label: 'This ride', color: palette[LINE_TONES.current] },
          { label: 'Target', color: palette[LINE_TONES.target] },
          plot.previous.length > 0 && { label: name, color: palette[LINE_TONES.previous] },
        ])}
      >
        {(size) => <PullPlot plot={plot} {...size} />}
      </Figure>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
