import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { IconChip } from '../../../components/text/IconChip';
import { VERDICT_LABELS } from '../../../constants/verdictMessages';
import { computeSharePct } from '../../../domain/report/mixtureScore';
import type { PreviousMap, SessionReport, TuneReport } from '../../../domain/report/sessionReport';
import { getTintStyle } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { MixtureMap } from './MixtureMap';
import { explainVerdict } from './verdictText';

function describeComparison({ name, comparison }: PreviousMap, wholeSharePct: number) {
  if (!comparison) return `Too little in common with ${name} to compare`;
  const { sharePct, previousSharePct } = comparison;
  return sharePct === wholeSharePct
    ? `Same cells: ${previousSharePct}% on ${name}`
    : `Same cells: ${sharePct}% now, ${previousSharePct}% on ${name}`;
}

function TargetShare({ tune, isGood }: { tune: TuneReport; isGood: boolean }) {
  const sharePct = computeSharePct(tune.cells.flat());
  if (sharePct === null) return null;
  return (
    <View accessible style={styles.row}>
      <AppText
        testID="on-target-share"
        variant="readout"
        tone={isGood ? 'success' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={styles.share}
      >
        {sharePct}%
      </AppText>
      <View style={styles.text}>
        <AppText variant="caption">of usable riding on target</AppText>
        {tune.previousMap && (
          <AppText variant="caption" tone="secondary">
            {describeComparison(tune.previousMap, sharePct)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function VerdictCard({ report }: { report: SessionReport }) {
  const { verdict, tune, untestedRange } = report;
  const { title, tone, icon } = VERDICT_LABELS[verdict];
  const { borderColor } = getTintStyle(usePalette(), tone);
  const isWarning = tone === 'danger' || tone === 'warning';
  return (
    <Card style={isWarning && { borderColor }}>
      <View style={styles.heading}>
        <View style={styles.row}>
          <IconChip icon={icon} tone={tone} size={30} />
          <AppText
            testID="verdict"
            role="heading"
            variant="title"
            tone={isWarning ? tone : 'text'}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText variant="caption" tone={isWarning ? 'text' : 'secondary'}>
          {explainVerdict(report)}
        </AppText>
      </View>
      {tune && <TargetShare tune={tune} isGood={verdict === 'onTarget' || verdict === 'closer'} />}
      {tune && untestedRange && <MixtureMap tune={tune} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, fontSize: 21 },
  share: { fontSize: 40, lineHeight: 46 },
  text: { flex: 1 },
});
