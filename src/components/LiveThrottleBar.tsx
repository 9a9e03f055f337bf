import { useIsTelemetryStale, useTelemetry } from '../hooks/useTelemetry';
import { ProgressBar } from './ProgressBar';

/** The calibrated throttle position, from 0 to 100 %. */
export function LiveThrottleBar({ height }: { height?: number }) {
  const percent = useTelemetry(({ telemetry }) => Math.round(telemetry?.tpsPct ?? 0));
  const tone = useIsTelemetryStale() ? 'secondary' : 'live';
  return <ProgressBar label="Throttle position" percent={percent} tone={tone} height={height} />;
}
