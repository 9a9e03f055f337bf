import { StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { Notice } from '../../components/Notice';
import { StepList } from '../../components/StepList';
import { useConnection } from '../../hooks/useConnection';
import { useJobStatus } from '../../hooks/useFirmware';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CARD_GAP } from '../../theme/metrics';
import { getJobMessage } from './jobMessage';
import { getJobSteps } from './jobSteps';
import { TransferCard } from './TransferCard';

export function JobProgress() {
  const job = useJobStatus();
  const isLandscape = useIsLandscape();
  // The reboot and Retry reconnect by themselves, so only a cause that the rider must fix is shown.
  const isConnectionBlocked = useConnection(
    ({ failureCode }) => failureCode !== null && failureCode !== 'connectionFailed',
  );
  if (!job) return null;

  const sectionStyle = [styles.stack, isLandscape && styles.column];
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={sectionStyle}>
        <Notice {...getJobMessage(job)} />
        {isConnectionBlocked && <ConnectionNotice />}
        <TransferCard />
      </View>
      <View style={sectionStyle}>
        <StepList steps={getJobSteps(job)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
