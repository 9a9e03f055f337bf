import { TransportError } from '../../platform/transportError';
import type { ConnectedController } from '../ecu/connectionStore';

/** A check or a confirmation holds only for the connection that it was made on. */
export function assertSameConnection(
  current: ConnectedController | null,
  expected: ConnectedController,
): void {
  if (current?.connectionNumber !== expected.connectionNumber) {
    throw new TransportError('disconnected');
  }
}
