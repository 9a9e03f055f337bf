import { View } from 'react-native';
import { useEndSession, useIsSaveRetryable } from '../../hooks/useRecording';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';

/** For the recording banner. */
export function EndSessionButton() {
  const styles = useStyles();
  const endSession = useEndSession();
  return (
    <Touchable style={styles.touchTarget} onPress={endSession.run}>
      <View style={styles.button}>
        <AppText variant="tag" maxFontSizeMultiplier={1.3}>
          {useIsSaveRetryable() ? 'Try again' : 'End ride'}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: palette.background,
  },
}));
