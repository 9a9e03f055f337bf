import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { EngineWarning } from '../../domain/engineWarnings';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/paletteContext';
import type { UserMessage } from '../../utils/appError';

const WARNING_MESSAGES: Record<EngineWarning, UserMessage> = {
  leanUnderLoad: { title: 'Lean under load', detail: 'Ease off the throttle' },
  coolantHot: { title: 'Coolant too hot', detail: 'Stop and let it cool' },
};

const TEXT_PROPS = { tone: 'background', maxFontSizeMultiplier: 1.2 } as const;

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

/** Two lines high: one warning with its advice, or both titles. */
export function WarningBanner({ warnings }: { warnings: EngineWarning[] }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="exclamation-triangle" tone="background" size={20} />
      <View style={styles.text}>
        {warnings.map((warning) => (
          <WarningText key={warning} warning={warning} hasDetail={warnings.length === 1} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.danger,
  },
  text: { flex: 1 },
}));
