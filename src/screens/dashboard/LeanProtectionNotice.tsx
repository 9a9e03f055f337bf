import { Notice } from '../../components/feedback/Notice';
import { isCalibrated } from '../../domain/tps/tpsCalibration';
import type { LeanInput } from '../../domain/warnings/missingInput';
import { useConnection } from '../../hooks/useConnection';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServices } from '../../hooks/useServices';

const REASONS: Record<LeanInput | 'calibration', string> = {
  calibration: 'The throttle needs calibrating.',
  tpsPct: 'There is no throttle reading.',
  afr: 'There is no air-fuel reading.',
  rpm: 'There is no engine speed reading.',
};

export function LeanProtectionNotice() {
  const { warningMonitor } = useServices();
  const missingInput = useFocusedStore(warningMonitor.store, (state) => state.missingInput);
  const hasCalibration = useConnection(({ controller }) =>
    isCalibrated(controller?.tpsCalibration ?? null),
  );
  if (missingInput === null) return null;
  const detail = REASONS[hasCalibration ? missingInput : 'calibration'];
  return <Notice tone="warning" title="Lean protection is off" detail={detail} />;
}
