import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { computeMixtureZones, type MixtureZones } from '../../../domain/display/mixtureZones';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import type { TelemetryState } from '../../../services/ecu/liveData';

export type ZonesSelector = (state: TelemetryState) => MixtureZones | null;

/** Returns a selector of the zones at the live throttle. They are null while that is unknown. */
export function useZonesSelector(): ZonesSelector {
  const { store } = useServices().warningSettings;
  const storedTargets = useStore(store, (settings) => settings.storedTargets);
  return useMemo(() => {
    const getZones = memoize((tpsPct: number) => computeMixtureZones(storedTargets, tpsPct));
    return ({ telemetry, isStale }) => {
      const tpsPct = telemetry?.tpsPct ?? null;
      return isStale || tpsPct === null ? null : getZones(Math.round(tpsPct));
    };
  }, [storedTargets]);
}
