import { StyleSheet, View } from 'react-native';
import { AUTOMATIC_STOP_MESSAGES } from '../../constants/recordingMessages';
import { useAction } from '../../hooks/useAction';
import { useUnseenStopReason } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP, SCREEN_PADDING } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Notice } from '../feedback/Notice';

/** Says why a recording ended without the rider. It stays, across launches, until dismissed. */
export function AutomaticStopNotice() {
  const reason = useUnseenStopReason();
  const dismissNotice = useAction(useServices().sessionLibrary.markStopsSeen);

  if (reason === null) return null;
  return (
    <View testID="automatic-stop-notice" style={styles.row}>
      <View style={styles.notice}>
        <Notice tone="warning" {...AUTOMATIC_STOP_MESSAGES[reason]} />
      </View>
      <IconButton icon="times" label="Dismiss" onPress={dismissNotice.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
  },
  notice: { flex: 1 },
});
