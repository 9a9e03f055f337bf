import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import { useConnection } from '../../hooks/useConnection';
import { useIsLinked } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { MAX_ATTEMPT_COUNT } from '../../services/ecu/attemptPlans';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { TransportProblemNotice } from './TransportProblemNotice';

const RECONNECTING_TEXT = 'Disconnected — reconnecting';

/** The disconnected state of every screen that needs the controller. Empty while data arrives. */
export function ConnectionNotice() {
  const { connection } = useServices();
  const { status, attemptNumber, failureCode, telemetryStatus } = useConnection((state) => state);
  const isLinked = useIsLinked();

  if (telemetryStatus === 'missing') {
    const detail =
      status === 'connected'
        ? 'Is the ignition on?'
        : `${RECONNECTING_TEXT} (${attemptNumber}/${MAX_ATTEMPT_COUNT})`;
    return <Notice tone="warning" title={BLOCK_MESSAGES.noData.title} detail={detail} />;
  }
  if (status === 'connected') return null;
  if (status === 'connecting') {
    return (
      <Notice tone="secondary" title="Looking for your controller" detail="Turn the ignition on." />
    );
  }
  if (status === 'reconnecting') {
    const detail = `Attempt ${attemptNumber} of ${MAX_ATTEMPT_COUNT}. Is the ignition on?`;
    return <Notice tone="warning" title={RECONNECTING_TEXT} detail={detail} />;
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
