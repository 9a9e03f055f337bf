import sum from 'lodash/sum';
import type { TableAxes } from '../fuelMap/trimTable';
import type { Pull } from '../recording/pulls';
import type { SessionHeader } from '../recording/session';
import type { SessionEvent } from '../recording/sessionEvent';
import type { Finding } from '../trimSuggestion/findings';
import {
  listRejections,
  type RejectionCounts,
  type RejectionReason,
} from '../trimSuggestion/rejectionReasons';
import type { StoredTarget } from '../trimSuggestion/rowTargets';
import type { SessionConflict } from '../trimSuggestion/sessionConflict';
import type { EpisodeGroup } from './episodeGroups';
import type { MapComparison } from './mixtureScore';
import type { ReportCell } from './reportCells';
import type { Judgement, StoredVerdict } from './verdict';

/** Engine braking alone excludes up to half of a normal ride. */
const MAX_NORMAL_REJECTED_FRACTION = 0.75;

/** From the latest compatible rides on the map before a ride's own. */
export interface PreviousMap {
  name: string;
  /** Null if too little riding covers the same cells. */
  comparison: MapComparison | null;
  pulls: Pull[];
}

/** The part of a report that needs the ride's map. */
export interface TuneReport {
  axes: TableAxes;
  cells: ReportCell[][];
  /** Those of the suggestion. */
  findings: Finding[];
  mainRejection: RejectionReason | null;
  hasCoolantSensor: boolean;
  previousMap: PreviousMap | null;
  /** False if the bike has another map than the one ridden. */
  isMapInstalled: boolean;
  /** The cells of the map on the bike that the suggestion changes. */
  changeCount: number;
  conflict: SessionConflict | null;
}

export interface VerdictInputs {
  session: Pick<SessionHeader, 'sampleCount' | 'isDamaged'>;
  /** Worst first. */
  episodeGroups: EpisodeGroup[];
  tune: TuneReport | null;
}

export interface SessionReport extends VerdictInputs, Judgement, StoredVerdict {
  /** In time order. */
  events: SessionEvent[];
  storedTargets: StoredTarget[];
}

/** The most frequent reason, if an unusual share of `sampleCount` was rejected. */
export function findMainRejection(counts: RejectionCounts, sampleCount: number) {
  const isUnusual = sum(Object.values(counts)) > MAX_NORMAL_REJECTED_FRACTION * sampleCount;
  return isUnusual ? (listRejections(counts)[0]?.reason ?? null) : null;
}
