import type { WarningKind } from '../domain/warnings/warningEpisode';
import { getGaugePositionPct, type GaugeRange } from '../domain/display/gaugeScales';
import type { ChannelKey, EngineState } from '../domain/ecu/telemetry';
import { formatInUnit, type DisplayUnit } from '../domain/display/units';
import type { TelemetryState } from '../services/ecu/liveData';
import { limitToFrameRate, limitToSlowRate } from '../store/rateLimits';
import { useFocusedStore } from './useFocusedStore';
import { useServices } from './useServices';

const SLOW_CHANNEL_KEYS: ChannelKey[] = ['coolantC', 'intakeC'];

export function useTelemetry<Selection>(
  select: (state: TelemetryState) => Selection,
  limitRate = limitToFrameRate,
): Selection {
  return useFocusedStore(limitRate(useServices().liveData.store), select);
}

export function useIsTelemetryStale(): boolean {
  return useTelemetry((state) => state.isStale);
}

export function useEngineState(): EngineState {
  return useTelemetry((state) => state.engineState);
}

/** The live value of a channel in `unit`. Re-renders only when the text changes. */
export function useChannelText(channelKey: ChannelKey, unit: DisplayUnit): string {
  const limitRate = SLOW_CHANNEL_KEYS.includes(channelKey) ? limitToSlowRate : limitToFrameRate;
  return useTelemetry(({ telemetry }) => formatInUnit(telemetry?.[channelKey], unit), limitRate);
}

/** The position of a channel on a gauge, from 0 to 100, or null if it has no value. */
export function useGaugePositionPct(channelKey: ChannelKey, range: GaugeRange): number | null {
  return useTelemetry(({ telemetry }) => {
    const value = telemetry?.[channelKey] ?? null;
    return value === null ? null : getGaugePositionPct(value, range);
  });
}

export function useEngineWarnings(): WarningKind[] {
  return useFocusedStore(useServices().warningMonitor.store, (state) => state.warnings);
}
