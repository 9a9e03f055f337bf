import { View } from 'react-native';
import { Readout } from '../../components/readout/Readout';
import { StatusPill, type StatusPillProps } from '../../components/text/StatusPill';
import { COUNTS_SYMBOL, findTpsRaw } from '../../domain/tps/diagnostics';
import type { Steadiness } from '../../domain/tps/throttleCapture';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServices } from '../../hooks/useServices';
import { formatNumber } from '../../utils/format';
import { ReadoutCard } from './ReadoutCard';
import { SensorBar } from './SensorBar';

const LABEL = 'Sensor reading';

const STEADINESS_PILLS: Record<Steadiness['status'], StatusPillProps> = {
  steady: { label: 'Steady', tone: 'success' },
  moving: { label: 'Moving', tone: 'warning' },
  measuring: { label: 'Measuring', tone: 'secondary' },
  stale: { label: 'Stale data', tone: 'secondary' },
};

export function SensorCard({ closedRaw }: { closedRaw: number | null }) {
  const tpsRaw = useDiagnostics(({ readings }) => findTpsRaw(readings));
  const status = useFocusedStore(useServices().throttleSampler.store, (state) => state.status);
  const isStale = status === 'stale';
  return (
    <ReadoutCard
      label={LABEL}
      renderReadout={(style) => (
        <Readout
          testID="sensor-reading"
          label={LABEL}
          text={formatNumber(tpsRaw)}
          unitSymbol={COUNTS_SYMBOL}
          isStale={isStale}
          style={style}
        />
      )}
      status={
        <View testID="sensor-status" aria-live="polite">
          <StatusPill {...STEADINESS_PILLS[status]} />
        </View>
      }
    >
      <SensorBar tpsRaw={tpsRaw ?? closedRaw ?? 0} closedRaw={closedRaw} isStale={isStale} />
    </ReadoutCard>
  );
}
