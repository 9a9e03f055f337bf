import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { getTravelCounts, type TpsRange } from '../../domain/tps/tpsCalibration';
import { createThemedStyles } from '../../theme/paletteContext';
import { formatNumber } from '../../utils/format';

const ROWS: { key: string; label: string; getCounts: (range: TpsRange) => number }[] = [
  { key: 'closed', label: 'Closed', getCounts: ({ closedRaw }) => closedRaw },
  { key: 'open', label: 'Open', getCounts: ({ openRaw }) => openRaw },
  { key: 'travel', label: 'Travel', getCounts: getTravelCounts },
];

interface RangeComparisonProps {
  headings?: [controller: string, captured: string];
  controllerRange: TpsRange | null;
  capturedRange: TpsRange;
}

export function RangeComparison({
  headings = ['Controller', 'Captured'],
  controllerRange,
  capturedRange,
}: RangeComparisonProps) {
  const styles = useStyles();
  const cellProps = { style: styles.cell, maxFontSizeMultiplier: 1.15 };
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <AppText variant="label" tone="secondary" {...cellProps} style={styles.rowLabel}>
          Counts
        </AppText>
        {headings.map((heading) => (
          <AppText key={heading} variant="label" tone="secondary" {...cellProps}>
            {heading}
          </AppText>
        ))}
      </View>
      {ROWS.map(({ key, label, getCounts }) => {
        const controllerCounts = controllerRange && getCounts(controllerRange);
        const capturedCounts = getCounts(capturedRange);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label} counts: ${headings[0]} ${controllerCounts ?? 'none'}, ${headings[1]} ${capturedCounts}`}
            testID={`review-${key}`}
            style={[styles.row, styles.valueRow]}
          >
            <AppText variant="strong" {...cellProps} style={styles.rowLabel}>
              {label}
            </AppText>
            <AppText variant="readout" tone="secondary" {...cellProps}>
              {formatNumber(controllerCounts)}
            </AppText>
            <AppText
              variant="readout"
              tone={controllerCounts === capturedCounts ? 'text' : 'accent'}
              {...cellProps}
            >
              {capturedCounts}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  valueRow: { borderTopWidth: 1, borderTopColor: palette.border, paddingTop: 8 },
  rowLabel: { flex: 2 },
  cell: { flex: 3, textAlign: 'right' },
}));
