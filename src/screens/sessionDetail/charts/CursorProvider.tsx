import { createContext, use, type ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import type { Sample } from '../../../domain/recording/session';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { useChartModel } from './chartContext';
import { useLatestQuery } from './useLatestQuery';

interface Cursor {
  /** The `t` of `sample`, if there is one. */
  timeMs: number;
  /** Null inside a gap. */
  sample: Sample | null;
}

const CursorContext = createContext<Cursor | undefined>(undefined);

/** Undefined until the first sample has loaded. */
export const useCursor = () => use(CursorContext);

/** The cursor's line and its values come from one lookup, so they cannot disagree. */
export function CursorProvider({ children }: { children: ReactNode }) {
  const { sessionCharts } = useServices();
  const { session, viewport } = useChartModel();
  const cursorMs = useStore(viewport.store, (state) => state.cursorMs);
  const query = useLatestQuery('cursor', cursorMs, async (timeMs): Promise<Cursor> => {
    const sample = await sessionCharts.findSampleAt(session.id, timeMs);
    return { timeMs: sample?.t ?? timeMs, sample };
  });

  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <CursorContext value={query.data}>{children}</CursorContext>;
}
