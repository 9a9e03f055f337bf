import type { Sample } from '../recording/session';
import type { TrimTable } from '../fuelMap/trimTable';
import { resampleTrimTable } from '../fuelMap/interpolation';
import { forEachInBatches } from './batching';
import { createObservationCollector, type Observation } from './observations';
import { createRejectionCounts, type RejectionCounts } from './rejectionReasons';
import { createSampleFilter } from './sampleFilter';

/** Passes each page of samples to `onPage`, and awaits it before reading the next. */
type PageReader = (onPage: (page: readonly Sample[]) => Promise<void>) => Promise<void>;

export interface RecordedSession {
  /** The controller's table during the ride. */
  trimTable: TrimTable;
  /** In time order: all at once, or in pages so that a long ride is never in memory. */
  samples: readonly Sample[] | PageReader;
}

/** Rides condensed onto one grid. A change of targets needs only this, not the samples. */
export interface ObservationSet {
  /** The latest ride's table, interpolated at the grid's breakpoints. */
  appliedTable: TrimTable;
  observations: Observation[];
  rejectionCounts: RejectionCounts;
}

/** `rides` are oldest first. `reportProgress` is awaited after each batch of samples. */
export async function collectObservations(
  editedTable: TrimTable,
  sessions: readonly RecordedSession[],
  reportProgress: (readSampleCount: number) => Promise<void>,
): Promise<ObservationSet> {
  const observations: Observation[] = [];
  const rejectionCounts = createRejectionCounts();
  let readSampleCount = 0;
  const yieldControl = () => reportProgress(readSampleCount);

  for (const { trimTable, samples } of sessions) {
    const collectSample = createObservationCollector(observations, editedTable, trimTable);
    const filter = createSampleFilter(collectSample, rejectionCounts);
    const addPage = (page: readonly Sample[]) =>
      forEachInBatches(page, yieldControl, (sample) => {
        filter.add(sample);
        readSampleCount++;
      });
    await (typeof samples === 'function' ? samples(addPage) : addPage(samples));
    filter.flush();
  }

  const appliedTable = resampleTrimTable(sessions.at(-1)?.trimTable ?? editedTable, editedTable);
  return { appliedTable, observations, rejectionCounts };
}
