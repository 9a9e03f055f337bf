import { View, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useControllerMapRecord } from '../../hooks/useMapLibrary';
import type { WriteOutcome, WriteProgress } from '../../store/mapWriteStore';
import { CARD_GAP } from '../../theme/metrics';
import { LandscapeColumns } from './LandscapeColumns';
import { describeOutcome } from './writeMessages';

interface OutcomeFooterProps {
  outcome: WriteOutcome;
  progress: WriteProgress;
  onDone: () => void;
  onRetry: () => void;
  onRestore: () => void;
}

/** Pinned to the bottom, so that the outcome is in view at any scroll position. */
export function OutcomeFooter({
  outcome,
  progress,
  onDone,
  onRetry,
  onRestore,
}: OutcomeFooterProps) {
  const canRestore = Boolean(useControllerMapRecord()?.previousTable);
  return (
    <LandscapeColumns>
      <Notice
        tone={outcome.isVerified ? 'success' : 'danger'}
        {...describeOutcome(outcome, progress)}
      />
      {outcome.isVerified ? (
        <Button label="Done" variant="primary" onPress={onDone} />
      ) : (
        <View style={styles.actions}>
          {canRestore && (
            <Button label="Restore previous map" onPress={onRestore} style={styles.action} />
          )}
          <Button label="Retry" variant="primary" onPress={onRetry} style={styles.action} />
        </View>
      )}
    </LandscapeColumns>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  action: { flexGrow: 1, flexShrink: 1 },
});
