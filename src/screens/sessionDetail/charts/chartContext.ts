import { createContext, use } from 'react';
import type { Session } from '../../../domain/recording/session';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import type { SessionSummary } from '../../../domain/recording/sessionSummary';
import type { TargetLookup } from '../../../domain/recording/targetLookup';
import type { Viewport } from './viewport';

/** What the parts of the charts share. None of it changes with the window or the cursor. */
export interface ChartModel {
  session: Session;
  summary: SessionSummary;
  events: SessionEvent[];
  getTargetAfr: TargetLookup;
  viewport: Viewport;
}

export const ChartContext = createContext<ChartModel | null>(null);

export function useChartModel(): ChartModel {
  const model = use(ChartContext);
  if (!model) throw new Error('useChartModel was called outside ChartContext');
  return model;
}
