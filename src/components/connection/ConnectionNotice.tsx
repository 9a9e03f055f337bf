import { useConnection } from '../../hooks/useConnection';
import { useIsLinked } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { describeConnectionProblem } from './connectionProblem';
import { TransportProblemNotice } from './TransportProblemNotice';

/** The disconnected state of every screen that needs the controller. Empty while data arrives. */
export function ConnectionNotice() {
  const { connection } = useServices();
  const state = useConnection((connectionState) => connectionState);
  const isLinked = useIsLinked();
  const { status, failureCode } = state;
  const problem = describeConnectionProblem(state);
  if (!problem) return null;

  const isDisconnected = status === 'disconnected';
  const reconnectButton = isDisconnected && isLinked && (
    <Button isCompact variant="primary" label="Reconnect" onPress={connection.reconnect} />
  );
  return isDisconnected && failureCode ? (
    <TransportProblemNotice code={failureCode}>{reconnectButton}</TransportProblemNotice>
  ) : (
    <Notice tone={status === 'connecting' ? 'secondary' : 'warning'} {...problem}>
      {reconnectButton}
    </Notice>
  );
}
