import ceil from 'lodash/ceil';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { LabeledValue } from '../../components/readout/LabeledValue';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import {
  estimateRemainingMs,
  getSentPct,
  type FirmwareJob,
} from '../../domain/firmware/firmwareJob';
import { useFirmware } from './useFirmware';
import type { ColorName } from '../../theme/palette';
import { formatDuration } from '../../utils/format';

const STATE_STYLES: Record<FirmwareJob['state'], { label: string; tone?: ColorName }> = {
  idle: { label: 'Preparing' },
  transferring: { label: 'Starting' },
  verifying: { label: 'Verifying' },
  rebooting: { label: 'Rebooting' },
  done: { label: 'Installed', tone: 'success' },
  failed: { label: 'Stopped', tone: 'danger' },
};

export function TransferCard() {
  const job = useFirmware((state) => state.job);
  if (!job) return null;

  const { label, tone } = STATE_STYLES[job.state];
  const sentPct = getSentPct(job);
  const remainingMs = job.state === 'transferring' ? estimateRemainingMs(job) : null;
  return (
    <Card>
      <View style={styles.row}>
        <LabeledValue label={`From ${job.fromVersion} to ${job.toVersion}`} unitSymbol="%">
          <AppText variant="readout" style={styles.percent}>
            {sentPct}
          </AppText>
        </LabeledValue>
        <AppText variant="strong" tone="secondary" style={styles.status}>
          {remainingMs === null ? label : `${formatDuration(ceil(remainingMs, -3))} left`}
        </AppText>
      </View>
      <ProgressBar label="Firmware sent" valuePct={sentPct} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  percent: { fontSize: 36 },
  status: { marginBottom: 6, fontVariant: ['tabular-nums'] },
});
