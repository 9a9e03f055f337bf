import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import { useConnection } from '../../hooks/useConnection';
import { useIsLinked } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { MAX_ATTEMPT_COUNT } from '../../services/ecu/attemptPlans';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { TransportProblemNotice } from './TransportProblemNotice';

/** The disconnected state of every screen that needs the controller. Empty while data arrives. */
export function ConnectionNotice() {
  const { connection } = useServices();
  const { status, attemptNumber, failureCode, telemetryStatus } = useConnection((state) => state);
  const isLinked = useIsLinked();
  const noDataTitle = telemetryStatus === 'missing' ? BLOCK_MESSAGES.noData.title : null;

  if (status === 'connected') {
    return (
      noDataTitle && <Notice tone="warning" title={noDataTitle} detail="Is the ignition on?" />
    );
  }
  if (status === 'connecting') {
    return (
      <Notice tone="secondary" title="Looking for your controller" detail="Turn the ignition on." />
    );
  }
  if (status === 'reconnecting') {
    const hint = noDataTitle ? `${noDataTitle}.` : 'Is the ignition on?';
    const detail = `Attempt ${attemptNumber} of ${MAX_ATTEMPT_COUNT}. ${hint}`;
    return <Notice tone="warning" title="Disconnected — reconnecting" detail={detail} />;
  }

  const reconnectButton = isLinked && (
    <Button isCompact variant="primary" label="Reconnect" onPress={connection.reconnect} />
  );
  return failureCode ? (
    <TransportProblemNotice code={failureCode}>{reconnectButton}</TransportProblemNotice>
  ) : (
    <Notice tone="warning" {...BLOCK_MESSAGES.notConnected}>
      {reconnectButton}
    </Notice>
  );
}
