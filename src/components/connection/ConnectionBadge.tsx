import { useConnection } from '../../hooks/useConnection';
import type { ConnectionState } from '../../services/ecu/connectionStore';
import { StatusPill, type StatusPillProps } from '../text/StatusPill';

const STATUS_PILLS: Record<ConnectionState['status'], StatusPillProps> = {
  connected: { label: 'Connected', tone: 'success' },
  connecting: { label: 'Connecting', tone: 'warning' },
  reconnecting: { label: 'Searching', tone: 'warning' },
  disconnected: { label: 'Offline', tone: 'secondary' },
};

export function ConnectionBadge() {
  return <StatusPill {...STATUS_PILLS[useConnection((state) => state.status)]} />;
}
