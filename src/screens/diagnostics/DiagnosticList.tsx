import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Readout } from '../../components/readout/Readout';
import { buildDiagnosticRow } from '../../domain/tps/diagnostics';
import { useTpsCalibration } from '../../hooks/useControllerSettings';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useChannelUnit } from '../../hooks/usePreferences';
import { createThemedStyles } from '../../theme/paletteContext';

export function DiagnosticList({ isLoading, isStale }: { isLoading: boolean; isStale: boolean }) {
  const styles = useStyles();
  const readings = useDiagnostics((state) => state.readings) ?? [];
  const { isKnown: isCalibrationKnown, range: tpsRange } = useTpsCalibration();
  const temperatureUnit = useChannelUnit('coolantC');
  const rows = readings.map((reading) =>
    buildDiagnosticRow(reading, { tpsRange, temperatureUnit }),
  );

  if (rows.length === 0 || !isCalibrationKnown) {
    return isLoading ? (
      <LoadingState label="Reading the sensors" />
    ) : (
      <EmptyState
        icon="stethoscope"
        title="No readings yet"
        detail="The sensors appear here as soon as the controller reports them."
      />
    );
  }
  return (
    <Card style={styles.card}>
      {rows.map(({ key, label, valueText, unitSymbol, isUncalibrated }, rowIndex) => (
        // The protocol does not promise unique keys.
        <View
          key={rowIndex}
          testID={`diagnostic-${key}`}
          style={[styles.row, rowIndex > 0 && styles.dividedRow]}
        >
          <View style={styles.name}>
            <AppText>{label}</AppText>
            {isUncalibrated && (
              <AppText variant="tag" tone="warning">
                uncalibrated
              </AppText>
            )}
          </View>
          <View style={styles.reading}>
            <Readout
              label={label}
              text={valueText}
              unitSymbol={unitSymbol}
              isStale={isStale}
              style={styles.value}
            />
            <AppText aria-hidden variant="caption" tone="secondary" style={styles.unit}>
              {unitSymbol}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { paddingVertical: 2, gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    minHeight: 52,
    paddingVertical: 6,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: palette.border },
  name: { flexGrow: 1, flexBasis: '45%' },
  reading: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  value: { fontSize: 20 },
  unit: { minWidth: 44, flexShrink: 1 },
}));
