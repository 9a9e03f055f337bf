import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { REJECTION_MESSAGES } from '../../constants/tuningMessages';
import { listRejections } from '../../domain/trimSuggestion/rejectionReasons';
import { useTuning } from '../../hooks/useTuning';
import type { RouteProps } from '../../navigation/routes';
import { CARD_GAP } from '../../theme/metrics';
import type { ColorName } from '../../theme/palette';
import type { UserMessage } from '../../utils/appError';
import { formatCount, groupDigits } from '../../utils/format';

interface SampleShareProps extends UserMessage {
  sampleCount: number;
  totalCount: number;
  tone: ColorName;
}

function SampleShare({ title, detail, sampleCount, totalCount, tone }: SampleShareProps) {
  return (
    <Card testID="sample-share" style={styles.share}>
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="number">{groupDigits(sampleCount)}</AppText>
      </View>
      <ProgressBar
        label={title}
        percent={(sampleCount / totalCount) * 100}
        tone={tone}
        height={6}
      />
      <AppText variant="caption" tone="secondary">
        {detail}
      </AppText>
    </Card>
  );
}

export function SampleUsageScreen({ navigation }: RouteProps<'SampleUsage'>) {
  const tuning = useTuning((state) => state.tuning);
  if (!tuning) return null;

  const { usedSampleCount, rejectionCounts, sessionIds } = tuning;
  const rejections = listRejections(rejectionCounts);
  const totalCount = usedSampleCount + sumBy(rejections, 'sampleCount');
  return (
    <Screen
      title="Ride data"
      subtitle={`${formatCount(totalCount, 'sample')} from ${formatCount(sessionIds.length, 'ride')}`}
      footer={
        <Button
          label="Choose other rides"
          variant={usedSampleCount > 0 ? 'secondary' : 'primary'}
          onPress={() => navigation.replace('SessionPicker')}
        />
      }
    >
      {usedSampleCount > 0 ? (
        <SampleShare
          title="Used"
          detail="Warm engine, steady throttle and a working wideband."
          sampleCount={usedSampleCount}
          totalCount={totalCount}
          tone="success"
        />
      ) : (
        <Notice
          tone="warning"
          title="No usable samples"
          detail="Nothing is suggested. Tuning needs a warm engine, a steady throttle and a working wideband."
        />
      )}
      {rejections.length > 0 && (
        <AppText role="heading" variant="label" tone="secondary">
          Left out
        </AppText>
      )}
      {rejections.map(({ reason, sampleCount }) => (
        <SampleShare
          key={reason}
          {...REJECTION_MESSAGES[reason]}
          sampleCount={sampleCount}
          totalCount={totalCount}
          tone="secondary"
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  share: { gap: 6, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  title: { flex: 1 },
});
