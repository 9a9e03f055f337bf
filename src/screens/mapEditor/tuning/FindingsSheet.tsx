import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/text/AppText';
import type { SuggestionMessage } from '../../../constants/suggestionMessages';
import { REJECTION_MESSAGES } from '../../../constants/tuningMessages';
import { listRejections } from '../../../domain/trimSuggestion/rejectionReasons';
import type { Tuning } from '../../../services/tuning/tuningStore';
import { formatCount, formatDuration } from '../../../utils/format';
import { BottomSheet } from '../sheets/BottomSheet';

/** Rarer reasons for leaving samples out are not worth the rider's reading. */
const MIN_LISTED_PCT = 2;

interface FindingsSheetProps {
  tuning: Tuning;
  messages: SuggestionMessage[];
  onClose: () => void;
}

function listRejectionShares({ rejectionCounts, usedSampleCount }: Tuning) {
  const rejections = listRejections(rejectionCounts);
  const totalCount = usedSampleCount + sumBy(rejections, 'sampleCount');
  return rejections
    .map(({ reason, sampleCount }) => ({
      ...REJECTION_MESSAGES[reason],
      percent: Math.round((100 * sampleCount) / totalCount),
    }))
    .filter(({ percent }) => percent >= MIN_LISTED_PCT);
}

export function FindingsSheet({ tuning, messages, onClose }: FindingsSheetProps) {
  const usableMs = 1000 * sumBy(tuning.cellAnalyses.flat(), 'coverageSeconds');
  const earlierCount = tuning.sessionIds.length - 1;
  const earlierText = earlierCount > 0 ? ` and ${formatCount(earlierCount, 'earlier ride')}` : '';
  const shares = listRejectionShares(tuning);
  return (
    <BottomSheet
      title="What was found"
      subtitle={`${formatDuration(usableMs)} of usable riding in “${tuning.session.name}”${earlierText}`}
      onClose={onClose}
    >
      {messages.map(({ tone, title, detail }) => (
        <Notice key={title} tone={tone} title={title} detail={detail} />
      ))}
      {shares.length > 0 && (
        <AppText role="heading" variant="label" tone="secondary">
          Left out
        </AppText>
      )}
      {shares.map(({ title, detail, percent }) => (
        <View key={title} testID="sample-share" style={styles.share}>
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          </View>
          <AppText variant="number">{percent} %</AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  share: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
