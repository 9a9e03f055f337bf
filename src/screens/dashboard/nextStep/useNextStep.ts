import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { NextStep } from '../../../domain/report/nextStep';
import { useControllerChecks } from '../../../hooks/useControllerChecks';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRecording } from '../../../hooks/useRecording';
import { useServices } from '../../../hooks/useServices';
import { useSessionReport } from '../../../hooks/useSessionReport';

const INPUT_ENTITIES = [
  'devices',
  'sessions',
  'sessionVerdicts',
  'rowTargets',
  'preferences',
  'writeLog',
  'tpsCalibrations',
  'spoofSettings',
] as const;

/** Null while it loads, during a recording, and while the controller needs a check. */
export function useNextStep(): (NextStep & { serial: string }) | null {
  const { nextSteps } = useServices();
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  const isIdle = useRecording(({ status }) => status === 'idle');
  const isFocused = useIsFocused();
  const checks = useControllerChecks(isFocused);
  const query = useQuery({
    queryKey: [...INPUT_ENTITIES, 'nextStep', serial],
    queryFn: () => (serial === null ? null : nextSteps.find(serial)),
    subscribed: isFocused && isIdle,
  });
  const step = query.isSuccess ? query.data : null;
  const isOutdated = isIdle && step?.kind === 'seeReport' && step.isVerdictOutdated;
  useSessionReport(isOutdated ? step.sessionId : undefined);

  if (!step || !serial || !isIdle || checks?.length !== 0) return null;
  // Directly after Stop, the cached verdict is that of the previous ride.
  const isSuperseded = query.isStale && !query.isFetchedAfterMount;
  return { ...step, ...(isSuperseded && { storedVerdict: null }), serial };
}
