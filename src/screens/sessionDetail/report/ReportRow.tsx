import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { InfoRow } from '../../../components/list/InfoRow';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type { Tone } from '../../../theme/palette';
import type { UserMessage } from '../../../utils/appError';
import { formatDuration } from '../../../utils/format';

export interface RowContent extends UserMessage {
  tone: Tone;
  /** What a tap opens in the charts. */
  event?: SessionEvent;
}

type ReportRowProps = RowContent & { onOpenEvent: (event: SessionEvent) => void };

export function ReportRow({ title, detail, tone, event, onOpenEvent }: ReportRowProps) {
  const row = (
    <InfoRow
      title={title}
      subtitle={detail}
      leading={<Icon name="circle" tone={tone} size={9} />}
      trailing={
        event && (
          <View style={styles.time}>
            <AppText variant="caption" tone="secondary">
              {formatDuration(event.focusMs)}
            </AppText>
            <Icon name="chevron-right" tone="secondary" size={11} />
          </View>
        )
      }
    />
  );
  if (!event) return <View style={styles.row}>{row}</View>;
  return (
    <Touchable testID="session-event" style={styles.row} onPress={() => onOpenEvent(event)}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 7 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
