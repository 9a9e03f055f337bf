import { useNavigationState, useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/metrics';
import { WarningBanner } from '../feedback/WarningBanner';
import { AppText } from '../text/AppText';
import { IconButton } from '../controls/IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Round buttons or a status pill. */
  headerRight?: ReactNode;
}

const BackButton = memo(function BackButton() {
  const goBack = useGoBack();
  const routeKey = useRoute().key;
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === routeKey);
  return !isFirstScreen && <IconButton icon="arrow-left" label="Back" onPress={goBack} />;
});

export function ScreenHeader({ title, subtitle, headerRight }: ScreenHeaderProps) {
  // Height is scarce in landscape.
  const maxLineCount = useIsLandscape() ? 1 : 2;
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={maxLineCount}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        )}
        <WarningBanner />
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
