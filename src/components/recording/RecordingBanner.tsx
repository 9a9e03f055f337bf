import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { RecordingState } from '../../services/recording/recordingStore';
import { limitToSlowRate } from '../../store/rateLimits';
import { CARD_GAP, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/metrics';
import { LIGHT_PALETTE } from '../../theme/palette';
import { PaletteContext } from '../../theme/paletteContext';
import { formatCount, formatDuration } from '../../utils/format';
import { AppText, type AppTextProps } from '../text/AppText';
import { Icon } from '../text/Icon';

const selectStatusText = ({ status }: RecordingState) => (status === 'saving' ? 'Saving' : 'Rec');
const selectElapsedText = ({ elapsedMs }: RecordingState) => formatDuration(elapsedMs);
const selectCountText = ({ hasSaveFailed, sampleCount }: RecordingState) =>
  hasSaveFailed ? 'Not saved yet' : formatCount(sampleCount, 'sample');

function ProgressText({
  selectText,
  ...textProps
}: AppTextProps & { selectText: (state: RecordingState) => string }) {
  return (
    <AppText tone="card" maxFontSizeMultiplier={1.2} {...textProps}>
      {useStore(limitToSlowRate(useServices().recorder.store), selectText)}
    </AppText>
  );
}

/** The progress of the active session, followed by `children`. Deep red in both palettes. */
export function RecordingBanner({ children }: { children: ReactNode }) {
  const hasSaveFailed = useRecording((state) => state.hasSaveFailed);
  return (
    <View testID="recording-banner" style={styles.banner}>
      <PaletteContext value={LIGHT_PALETTE}>
        <View accessible style={styles.progress}>
          <Icon name={hasSaveFailed ? 'exclamation-triangle' : 'circle'} tone="card" size={11} />
          <ProgressText variant="label" selectText={selectStatusText} />
          <ProgressText
            variant="number"
            testID="recording-elapsed"
            selectText={selectElapsedText}
          />
          <ProgressText
            variant="tag"
            testID="recording-count"
            style={styles.count}
            selectText={selectCountText}
          />
        </View>
      </PaletteContext>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: CARD_GAP,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: LIGHT_PALETTE.danger,
  },
  progress: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 7 },
  count: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
