import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

const INPUT_ENTITIES = [
  'rowTargets',
  'devices',
  'sessions',
  'fuelMaps',
  'writeLog',
  'preferences',
  'tpsCalibrations',
  'spoofSettings',
] as const;

/** Loading a report also renews its stored verdict. Nothing loads without `sessionId`. */
export function useSessionReport(sessionId: string | undefined) {
  const { sessionReports } = useServices();
  return useQuery({
    queryKey: [...INPUT_ENTITIES, 'report', sessionId],
    queryFn: sessionId === undefined ? skipToken : () => sessionReports.load(sessionId),
    // Under a covered screen, each step of a write would start an analysis.
    subscribed: useIsFocused(),
  });
}
