import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { useScreenMenu } from '../../../components/layout/ScreenLinks';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useAction } from '../../../hooks/useAction';
import { useEndSession, useIsSaveRetryable, useRecording } from '../../../hooks/useRecording';
import { useServices } from '../../../hooks/useServices';
import { CARD_RADIUS } from '../../../theme/metrics';
import { DARK_PALETTE } from '../../../theme/palette';
import { createThemedStyles } from '../../../theme/paletteContext';

const CONFIRMATION_DURATION_MS = 2000;
const MARK_TEXT_PROPS = { variant: 'display', tone: 'onFill', maxFontSizeMultiplier: 1.2 } as const;

function MarkButton() {
  const styles = useStyles();
  const { alerts, clock, recorder } = useServices();
  const isRecording = useRecording(({ status }) => status === 'recording');
  /** Each further mark restarts the confirmation. */
  const [recentMarkCount, setRecentMarkCount] = useState(0);
  const addMarker = useAction(async () => {
    await recorder.addMarker();
    alerts.sound('mark');
    AccessibilityInfo.announceForAccessibility('Marked');
    setRecentMarkCount((count) => count + 1);
  });
  useEffect(() => {
    if (recentMarkCount === 0) return;
    return clock.startTimer(CONFIRMATION_DURATION_MS, () => setRecentMarkCount(0));
  }, [clock, recentMarkCount]);

  return (
    <View style={styles.markSlot}>
      <Touchable
        aria-label="Mark"
        disabled={!isRecording}
        style={[styles.button, styles.mark]}
        onPress={addMarker.run}
      >
        <AppText {...MARK_TEXT_PROPS}>Mark</AppText>
      </Touchable>
      {recentMarkCount > 0 && (
        <View style={[styles.button, styles.confirmation]}>
          <Icon name="check" tone="onFill" size={20} />
          <AppText {...MARK_TEXT_PROPS}>Marked</AppText>
        </View>
      )}
    </View>
  );
}

/** The menu separates the other two, so that a glove that misses Mark does not end the ride. */
export function RidingActions() {
  const styles = useStyles();
  const endSession = useEndSession();
  const stopLabel = useIsSaveRetryable() ? 'Try again' : 'Stop';
  return (
    <>
      <MarkButton />
      <Touchable aria-label="Menu" style={[styles.button, styles.menu]} onPress={useScreenMenu()}>
        <Icon name="bars" size={18} />
      </Touchable>
      <Touchable
        aria-label={stopLabel}
        style={[styles.button, styles.stop]}
        onPress={endSession.run}
      >
        <Icon name="stop" tone="danger" size={14} />
        <AppText
          maxFontSizeMultiplier={1.2}
          variant="button"
          tone="danger"
          style={styles.stopLabel}
        >
          {stopLabel}
        </AppText>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: CARD_RADIUS },
  markSlot: { flex: 7 },
  mark: { flex: 1, backgroundColor: palette.accentFill },
  confirmation: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: DARK_PALETTE.success,
  },
  menu: { flex: 2, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.raised },
  stop: { flex: 3, borderWidth: 1, borderColor: palette.danger, backgroundColor: palette.card },
  stopLabel: { textAlign: 'center' },
}));
