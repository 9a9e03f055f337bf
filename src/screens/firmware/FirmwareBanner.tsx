import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import {
  getSentPct,
  isJobActive,
  isJobCancellable,
  type JobStatus,
} from '../../domain/firmware/firmwareJob';
import { useControllerChecks } from '../../hooks/useControllerChecks';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/metrics';
import { getTintStyle } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { getJobMessage } from './jobMessage';
import { useFirmware, useJobStatus } from './useFirmware';

function useBannerMessage(job: JobStatus) {
  const checks = useControllerChecks() ?? [];
  const sentPct = useFirmware((state) => (state.job ? getSentPct(state.job) : 0));
  const { tone, title } = getJobMessage(job, checks);
  if (isJobActive(job)) {
    return {
      tone: 'accent',
      title: `Updating firmware, ${sentPct}\u00A0%`,
      detail: title,
    } as const;
  }
  const needsCheck = job.state === 'done' && checks.length > 0;
  return { tone, title, detail: needsCheck ? 'Check its settings' : `Firmware ${job.toVersion}` };
}

function JobBanner({ job }: { job: JobStatus }) {
  const { cancelUpdate, clearSelection } = useServices().firmwareUpdater;
  const navigation = useNavigation();
  const { tone, title, detail } = useBannerMessage(job);
  return (
    <View testID="firmware-banner" style={[styles.banner, getTintStyle(usePalette(), tone)]}>
      <Touchable style={styles.message} onPress={() => navigation.navigate('Firmware')}>
        <Icon name="microchip" tone={tone} size={18} />
        <View style={styles.text}>
          <AppText variant="strong" tone={tone} maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      {isJobCancellable(job) && (
        <Touchable style={styles.action} onPress={cancelUpdate}>
          <AppText variant="strong">Cancel</AppText>
        </Touchable>
      )}
      {!isJobActive(job) && (
        <Touchable aria-label="Dismiss" style={styles.action} onPress={clearSelection}>
          <Icon name="times" />
        </Touchable>
      )}
    </View>
  );
}

/** Shows a running update, and then its result, above every screen but Firmware. */
export function FirmwareBanner() {
  const job = useJobStatus();
  return job && <JobBanner job={job} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_PADDING,
    paddingVertical: 4,
  },
  text: { flex: 1 },
  title: { fontVariant: ['tabular-nums'] },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
});
