import type { Condenser } from '../../domain/recording/condenser';
import { PULL_CONDENSER } from '../../domain/recording/pulls';
import { SUMMARY_CONDENSER } from '../../domain/recording/sessionSummary';
import { WARNING_CONDENSER } from '../../domain/warnings/warningDetector';
import { TUNING_CONDENSER } from '../../domain/trimSuggestion/condense/tuningCondenser';

/** The recorder feeds all of these, and one pass rebuilds those without a valid cache. */
export const CONDENSERS: Condenser<unknown>[] = [
  SUMMARY_CONDENSER,
  PULL_CONDENSER,
  WARNING_CONDENSER,
  TUNING_CONDENSER,
];
