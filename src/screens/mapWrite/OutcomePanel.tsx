import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { useGoBack } from '../../hooks/useGoBack';
import { useControllerMapRecord } from '../../hooks/useMapLibrary';
import type { RouteProps } from '../../navigation/routes';
import type { WriteOutcome, WriteProgress } from '../../services/fuelMap/write/mapWriteStore';
import { CARD_GAP } from '../../theme/metrics';
import { describeOutcome } from './writeMessages';

function RecoveryButtons({ isUnchanged, onRetry }: { isUnchanged: boolean; onRetry: () => void }) {
  const navigation = useNavigation<RouteProps<'MapWrite'>['navigation']>();
  const canRestore = Boolean(useControllerMapRecord()?.previousTable) && !isUnchanged;
  return (
    <View style={styles.actions}>
      {canRestore && (
        <Button
          label="Restore previous map"
          onPress={() => navigation.replace('MapWrite', { source: 'previous' })}
          style={styles.action}
        />
      )}
      <Button label="Retry" variant="primary" onPress={onRetry} style={styles.action} />
    </View>
  );
}

/** A write that began at a ride is followed by the next ride, which starts on the Dashboard. */
function useCloseScreen() {
  const navigation = useNavigation<RouteProps<'MapWrite'>['navigation']>();
  const goBack = useGoBack();
  return () => {
    const isFromSession = navigation.getState().routes.some(({ name }) => name === 'SessionDetail');
    if (isFromSession) navigation.popToTop();
    else goBack();
  };
}

interface OutcomePanelProps {
  outcome: WriteOutcome;
  progress: WriteProgress;
  onRetry: () => void;
}

export function OutcomePanel({ outcome, progress, onRetry }: OutcomePanelProps) {
  const closeScreen = useCloseScreen();
  const isUnchanged = outcome.readBack === 'previous';
  const failureTone = isUnchanged ? 'warning' : 'danger';
  const tone = outcome.isVerified ? 'success' : failureTone;
  return (
    <SplitLayout leading={<Notice tone={tone} {...describeOutcome(outcome, progress)} />}>
      {outcome.isVerified ? (
        <Button label="Done" variant="primary" onPress={closeScreen} style={styles.action} />
      ) : (
        <RecoveryButtons isUnchanged={isUnchanged} onRetry={onRetry} />
      )}
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexGrow: 1,
    alignContent: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});
