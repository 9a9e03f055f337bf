import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { WarningKind } from '../../domain/warnings/warningEpisode';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useEngineWarnings } from '../../hooks/useTelemetry';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { DARK_PALETTE } from '../../theme/palette';
import type { UserMessage } from '../../utils/appError';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

const WARNING_MESSAGES: Record<WarningKind, UserMessage & { shortTitle: string }> = {
  lean: { title: 'Lean under load', shortTitle: 'Lean', detail: 'Ease off the throttle' },
  hot: { title: 'Coolant too hot', shortTitle: 'Hot', detail: 'Stop and let it cool' },
};

/** A header with several buttons leaves less than this. */
const MIN_FULL_TEXT_WIDTH = 190;
const TEXT_PROPS = { tone: 'onFill', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

function WarningContent({ warnings }: { warnings: WarningKind[] }) {
  const { size, handleLayout } = useLayoutSize();
  const isNarrow = size !== null && size.width < MIN_FULL_TEXT_WIDTH;
  const messages = warnings.map((warning) => WARNING_MESSAGES[warning]);
  const isSingle = messages.length === 1;
  const label = messages.map(({ title, detail }) => `${title}. ${detail}.`).join(' ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      accessible
      role="alert"
      aria-label={label}
      testID="engine-warning"
      style={styles.banner}
      onLayout={handleLayout}
    >
      {!isNarrow && <Icon name="exclamation-triangle" tone="onFill" size={18} />}
      <View style={styles.text}>
        {messages.map(({ title, shortTitle }) => (
          <AppText
            key={title}
            {...TEXT_PROPS}
            variant="title"
            numberOfLines={isNarrow && isSingle ? 2 : 1}
            style={[styles.title, isNarrow && styles.narrowTitle]}
          >
            {isNarrow && !isSingle ? shortTitle : title}
          </AppText>
        ))}
        {isSingle && !isNarrow && (
          <AppText variant="tag" {...TEXT_PROPS}>
            {messages[0]?.detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Covers its parent, the title of a screen, so that no control or readout moves or is hidden. */
export function WarningBanner() {
  const warnings = useEngineWarnings();
  return useIsFocused() && warnings.length > 0 ? <WarningContent warnings={warnings} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -1,
    right: -1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: CONTROL_RADIUS,
    // Bright amber in both palettes: in red it would merge with the recording banner above it.
    backgroundColor: DARK_PALETTE.warning,
  },
  text: { flex: 1 },
  title: { lineHeight: 22 },
  narrowTitle: { fontSize: 16, textAlign: 'center' },
});
