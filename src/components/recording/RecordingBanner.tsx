import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useEndSession, useRecording } from '../../hooks/useRecording';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { formatCount, formatDuration } from '../../utils/format';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable } from '../controls/Touchable';

const TEXT_PROPS = { tone: 'background', maxFontSizeMultiplier: 1.3 } as const;

function RecordingProgressText() {
  const styles = useStyles();
  const isRecording = useRecording(({ status }) => status === 'recording');
  const hasSaveFailed = useRecording((state) => state.hasSaveFailed);
  const elapsedText = useRecording(({ elapsedMs }) => formatDuration(elapsedMs));
  const sampleCount = useRecording((state) => state.sampleCount);
  return (
    <View accessible style={styles.progress}>
      <Icon name={hasSaveFailed ? 'exclamation-triangle' : 'circle'} tone="background" size={11} />
      <AppText {...TEXT_PROPS} variant="label">
        {isRecording ? 'Rec' : 'Saving'}
      </AppText>
      <AppText {...TEXT_PROPS} variant="number" testID="recording-elapsed">
        {elapsedText}
      </AppText>
      <AppText {...TEXT_PROPS} variant="tag" testID="recording-count" style={styles.count}>
        {hasSaveFailed ? 'Not saved yet' : formatCount(sampleCount, 'sample')}
      </AppText>
    </View>
  );
}

/** Shown above every screen from the start of a ride until all of it is saved. */
export function RecordingBanner() {
  const styles = useStyles();
  const status = useRecording((state) => state.status);
  const canRetry = useRecording((state) => state.status === 'saving' && state.hasSaveFailed);
  const endSession = useAction(useEndSession());

  if (status === 'idle') return null;
  return (
    <View testID="recording-banner" style={styles.banner}>
      <RecordingProgressText />
      <Touchable style={styles.touchTarget} onPress={endSession.run}>
        <View style={styles.button}>
          <AppText {...TEXT_PROPS} variant="tag" tone="text">
            {canRetry ? 'Try again' : 'End ride'}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: { flexDirection: 'row', paddingLeft: SCREEN_PADDING, backgroundColor: palette.danger },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
  count: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 8,
    paddingRight: SCREEN_PADDING,
  },
  button: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: palette.background,
  },
}));
