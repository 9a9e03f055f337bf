import upperFirst from 'lodash/upperFirst';
import type { WriteLogEntry } from '../../domain/writeLog/writeLogEntry';
import type { Tone } from '../../theme/palette';
import { formatRecentDate } from '../../utils/format';

interface EntrySummary {
  label: string;
  icon: string;
  tone: Tone;
}

const FAILURE_REASONS = {
  pending: 'not read back',
  corrupted: 'stored with errors',
  unconfirmed: 'not confirmed by the controller',
};

function summarizeOutcome({ origin, outcome }: WriteLogEntry): EntrySummary {
  if (origin === 'backup') return { label: 'Backup', icon: 'archive', tone: 'secondary' };
  if (origin === 'read') {
    const tone = outcome === 'verified' ? 'live' : 'warning';
    return { label: 'Found on the controller', icon: 'download', tone };
  }
  if (outcome === 'verified') {
    const label = origin === 'restore' ? 'Restored and verified' : 'Written and verified';
    return { label, icon: 'check', tone: 'success' };
  }
  if (outcome === 'unchanged')
    return { label: 'Sent, but nothing changed', icon: 'minus', tone: 'secondary' };
  return { label: `Not verified: ${FAILURE_REASONS[outcome]}`, icon: 'times', tone: 'danger' };
}

/** What happened, and when. */
export function summarizeEntry(entry: WriteLogEntry, nowMs: number) {
  return { ...summarizeOutcome(entry), date: upperFirst(formatRecentDate(entry.createdAt, nowMs)) };
}
