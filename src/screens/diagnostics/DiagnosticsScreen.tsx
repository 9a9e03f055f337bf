import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { ConnectionBadge } from '../../components/connection/ConnectionBadge';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { COMMAND_TIMEOUT_MS } from '../../domain/protocol/commands';
import { useAction } from '../../hooks/useAction';
import { useBlockReason } from '../../hooks/useBlockReason';
import { useLinkedDevice } from '../../hooks/useConnection';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useDiagnostics, useDiagnosticsPolling } from '../../hooks/useDiagnostics';
import { useServices } from '../../hooks/useServices';
import { DiagnosticList } from './DiagnosticList';

const AUTO_REFRESH_INTERVAL_MS = 500;

export function DiagnosticsScreen() {
  const [isAutoRefreshOn, setIsAutoRefreshOn] = useState(true);
  useDiagnosticsPolling(isAutoRefreshOn ? AUTO_REFRESH_INTERVAL_MS : null);
  const refreshRows = useAction(useServices().diagnostics.refresh);
  const canRead = useBlockReason('read') === null;
  const isStale = useDiagnostics((state) => state.isStale);
  const isAwaitingReply = canRead && isAutoRefreshOn && isStale;
  const hasTimedOut = useDelayedFlag(isAwaitingReply, COMMAND_TIMEOUT_MS);

  const status = (
    <>
      <ConnectionNotice />
      <UnsupportedFirmwareNotice />
      {hasTimedOut && (
        <Notice
          tone="warning"
          title="No fresh readings"
          detail="The controller is not answering. Check that the ignition is on, and move closer."
        />
      )}
      <Card style={styles.switchCard}>
        <SwitchRow label="Auto-refresh" isOn={isAutoRefreshOn} onChange={setIsAutoRefreshOn} />
      </Card>
    </>
  );

  return (
    <Screen
      title="Diagnostics"
      subtitle={useLinkedDevice()?.name}
      headerRight={<ConnectionBadge />}
      footer={
        <Button
          label="Refresh"
          icon="sync-alt"
          variant="primary"
          isBusy={refreshRows.isPending}
          onPress={refreshRows.run}
        />
      }
    >
      <SplitLayout leading={status} isGrowing>
        <DiagnosticList isLoading={isAwaitingReply && !hasTimedOut} isStale={isStale} />
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: 4 },
});
