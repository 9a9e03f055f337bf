import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export type SessionExport = ReturnType<typeof useSessionExport>;

/** Runs one export of a session's samples at a time. */
export function useSessionExport(sessionId: string) {
  const { exportCsv, exportMsl } = useServices().sessionLibrary;
  const [progressPct, setProgressPct] = useState(0);
  const action = useAction((format: 'csv' | 'msl') => {
    const exportSession = format === 'csv' ? exportCsv : exportMsl;
    return exportSession(sessionId, setProgressPct).finally(() => setProgressPct(0));
  });
  return { ...action, progressPct };
}
