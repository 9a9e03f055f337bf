import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useNextStep } from './useNextStep';
import { useServices } from '../../../hooks/useServices';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { getTintStyle } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { IconChip } from '../../../components/text/IconChip';
import { describeNextStep } from './nextStepMessages';

/** The next step of tuning. A tap on it does the step. */
export function NextStepCard() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { nextSteps, recorder } = useServices();
  const step = useNextStep();
  const dismissStep = useAction(nextSteps.dismiss);
  const performStep = useAction(async (serial: string) => {
    // The displayed step lags by one query after a ride or a write.
    const nextStep = await nextSteps.find(serial);
    if (!nextStep) return;
    if (nextStep.kind === 'calibrate') navigation.navigate('TpsCalibration');
    else if (nextStep.kind !== 'seeReport') await recorder.start();
    else navigation.navigate('SessionDetail', { sessionId: nextStep.sessionId });
  });

  if (!step) return null;
  const { title, detail, icon, tone = 'accent' } = describeNextStep(step);
  const { borderColor } = getTintStyle(palette, tone);
  return (
    <Card style={[styles.card, { borderColor }]}>
      <Touchable
        testID="next-step"
        style={styles.step}
        onPress={() => performStep.run(step.serial)}
      >
        <IconChip icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="strong" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label="Dismiss next step"
        style={styles.dismiss}
        onPress={() => dismissStep.run(step.serial, step.id)}
      >
        <Icon name="times" tone="secondary" size={14} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  step: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingLeft: 12,
    paddingVertical: 2,
  },
  text: { flex: 1 },
  dismiss: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
