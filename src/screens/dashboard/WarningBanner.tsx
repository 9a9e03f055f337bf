import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import type { EngineWarning } from '../../domain/warnings/engineWarnings';
import { CARD_GAP, CONTROL_RADIUS, SCREEN_PADDING } from '../../theme/metrics';
import { DARK_PALETTE } from '../../theme/palette';
import type { UserMessage } from '../../utils/appError';

const WARNING_MESSAGES: Record<EngineWarning, UserMessage> = {
  leanUnderLoad: { title: 'Lean under load', detail: 'Ease off the throttle' },
  coolantHot: { title: 'Coolant too hot', detail: 'Stop and let it cool' },
};

const TEXT_PROPS = { tone: 'onFill', maxFontSizeMultiplier: 1.2 } as const;

function WarningText({ warning, hasDetail }: { warning: EngineWarning; hasDetail: boolean }) {
  const { title, detail } = WARNING_MESSAGES[warning];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [title, detail]);
  return (
    <View>
      <AppText role="heading" variant="title" {...TEXT_PROPS}>
        {title}
      </AppText>
      {hasDetail && (
        <AppText variant="tag" {...TEXT_PROPS}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** As high as a screen header: one warning with its advice, or both titles. */
export function WarningBanner({ warnings }: { warnings: EngineWarning[] }) {
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="exclamation-triangle" tone="onFill" size={20} />
      <View style={styles.text}>
        {warnings.map((warning) => (
          <WarningText key={warning} warning={warning} hasDetail={warnings.length === 1} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginLeft: SCREEN_PADDING,
    marginRight: CARD_GAP,
    marginVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
    // Bright amber in both palettes: in red it would merge with the recording banner above it.
    backgroundColor: DARK_PALETTE.warning,
  },
  text: { flex: 1 },
});
