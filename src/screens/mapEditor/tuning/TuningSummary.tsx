import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/paletteContext';
import { formatCount } from '../../../utils/format';

interface TuningSummaryProps {
  usedSampleCount: number;
  hasProposals: boolean;
  selectedCount: number;
  /** The cells that Apply would change. */
  changeCount: number;
}

function describeChanges({
  usedSampleCount,
  hasProposals,
  selectedCount,
  changeCount,
}: TuningSummaryProps): string {
  if (usedSampleCount === 0) return 'No usable samples';
  if (!hasProposals) return 'Too little steady riding';
  if (selectedCount > 0) return `${changeCount} of ${selectedCount} to change`;
  return changeCount > 0 ? `${formatCount(changeCount, 'cell')} to change` : 'Nothing to change';
}

export function TuningSummary(props: TuningSummaryProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="tuning-summary"
      style={styles.summary}
      onPress={() => navigation.navigate('SampleUsage')}
    >
      <View style={styles.text}>
        <AppText
          aria-live="polite"
          variant="strong"
          tone={props.hasProposals ? 'text' : 'warning'}
          maxFontSizeMultiplier={1.3}
        >
          {describeChanges(props)}
        </AppText>
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
          {formatCount(props.usedSampleCount, 'sample')} used
        </AppText>
      </View>
      <Icon name="chevron-right" tone="secondary" size={13} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: {
    flexGrow: 100,
    flexBasis: 200,
    minHeight: 50,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  text: { flex: 1 },
}));
