import { useConnection } from '../../hooks/useConnection';
import type { ConnectionState } from '../../services/ecu/connectionStore';
import { StatusPill, type StatusPillProps } from '../text/StatusPill';

const STATUS_PILLS: Record<ConnectionState['status'], StatusPillProps> = {
  connected: { label: 'Connected', tone: 'success' },
  connecting: { label: 'Connecting', tone: 'warning' },
  reconnecting: { label: 'Searching', tone: 'warning' },
  disconnected: { label: 'Offline', tone: 'secondary' },
};

const NO_DATA_PILL: StatusPillProps = { label: 'No data', tone: 'warning' };

function selectPill({ status, telemetryStatus }: ConnectionState) {
  if (telemetryStatus === 'missing') return NO_DATA_PILL;
  const isFirstFramePending = status === 'connected' && telemetryStatus === 'pending';
  return STATUS_PILLS[isFirstFramePending ? 'connecting' : status];
}

export function ConnectionBadge() {
  return <StatusPill {...useConnection(selectPill)} />;
}
