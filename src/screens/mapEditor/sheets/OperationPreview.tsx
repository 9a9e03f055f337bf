import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { TrimChange } from '../../../domain/fuelMap/trimTable';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/paletteContext';
import { formatCount, formatSigned } from '../../../utils/format';
import { getElement } from '../../../utils/getElement';

const formatChange = ({ oldTrim, newTrim }: TrimChange) =>
  `${formatSigned(oldTrim)} → ${formatSigned(newTrim)}`;

/** The distinct changes with the lowest, the median and the highest result. */
function pickExamples(changes: TrimChange[]): TrimChange[] {
  const sortedChanges = sortBy(uniqBy(changes, formatChange), 'newTrim');
  const lastIndex = sortedChanges.length - 1;
  return uniq([0, Math.floor(lastIndex / 2), lastIndex]).map((index) =>
    getElement(sortedChanges, index),
  );
}

function summarizeChanges(changes: TrimChange[]): string {
  const differences = changes.map(({ oldTrim, newTrim }) => newTrim - oldTrim);
  const extremes = uniq([Math.min(...differences), Math.max(...differences)]);
  return `${formatCount(changes.length, 'cell')} will change by ${extremes.map(formatSigned).join(' to ')}`;
}

interface OperationPreviewProps {
  changes: TrimChange[];
  /** Shown while `changes` is empty. */
  emptyText: string;
}

export function OperationPreview({ changes, emptyText }: OperationPreviewProps) {
  const styles = useStyles();
  const hasChanges = changes.length > 0;
  return (
    <View accessible testID="operation-preview" aria-live="polite" style={styles.preview}>
      {hasChanges && (
        <View style={styles.examples}>
          {pickExamples(changes).map((change) => (
            <AppText
              key={formatChange(change)}
              variant="number"
              tone={change.newTrim > change.oldTrim ? 'accent' : 'lessFuel'}
            >
              {formatChange(change)}
            </AppText>
          ))}
        </View>
      )}
      <AppText variant="caption" tone="secondary" style={styles.summary}>
        {hasChanges ? summarizeChanges(changes) : emptyText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // A constant height keeps the steppers below it from moving between taps.
  preview: {
    minHeight: 60,
    padding: 8,
    gap: 2,
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.background,
  },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 16,
  },
  summary: { textAlign: 'center' },
}));
