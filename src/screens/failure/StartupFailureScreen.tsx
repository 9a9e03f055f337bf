import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConfirmButtons } from '../../components/dialog/ConfirmButtons';
import { DialogFrame } from '../../components/dialog/DialogFrame';
import { EqualColumns } from '../../components/layout/EqualColumns';
import type { AppRuntime } from '../../services/appRuntime';
import { FailureLayout } from './FailureLayout';
import { useRecoveryAction } from './useRecoveryAction';

const RESET_DIALOG = {
  title: 'Start afresh?',
  detail:
    'Mainjet opens with no rides or maps. The old file stays on this phone, and you can export it from Settings. The controller keeps its tune.',
  confirmLabel: 'Start afresh',
  isDestructive: true,
};

export function StartupFailureScreen({ error, runtime }: { error: unknown; runtime: AppRuntime }) {
  const { actionFailure, runAction } = useRecoveryAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function resetDatabase() {
    closeDialog();
    runAction(runtime.resetDatabase);
  }

  return (
    <>
      <View aria-hidden={isConfirming} style={styles.fill}>
        <FailureLayout
          error={error}
          actionFailure={actionFailure}
          onRetry={() => runAction(runtime.restart)}
        >
          <EqualColumns>
            <Button label="Export data file" onPress={() => runAction(runtime.exportDatabase)} />
            <Button label="Start afresh" variant="danger" onPress={() => setIsConfirming(true)} />
          </EqualColumns>
        </FailureLayout>
      </View>
      {isConfirming && (
        <DialogFrame {...RESET_DIALOG} onDismiss={closeDialog}>
          <ConfirmButtons options={RESET_DIALOG} onCancel={closeDialog} onConfirm={resetDatabase} />
        </DialogFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
