import type { EngineState } from '../../domain/ecu/telemetry';
import { useEngineState } from '../../hooks/useTelemetry';
import { StatusPill, type StatusPillProps } from '../text/StatusPill';

const ENGINE_PILLS: Record<EngineState, StatusPillProps> = {
  stopped: { label: 'Engine off', tone: 'success' },
  running: { label: 'Engine on', tone: 'warning' },
  checking: { label: 'Checking', tone: 'secondary' },
  unknown: { label: 'No data', tone: 'secondary' },
};

export function EngineBadge() {
  return <StatusPill {...ENGINE_PILLS[useEngineState()]} />;
}
