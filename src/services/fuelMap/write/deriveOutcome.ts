import type { WriteLogEntry } from '../../../domain/writeLog/writeLogEntry';
import type { WriteLog } from '../../writeLog/writeLog';
import type { WriteOutcome } from './mapWriteStore';

async function classifyReadBack(writeLog: WriteLog, entry: WriteLogEntry) {
  if (entry.outcome === 'pending') return 'unavailable';
  if (entry.outcome === 'unchanged') {
    const status = await writeLog.getStatus(entry).catch(() => null);
    if (status?.isUnverified === false) return 'previous';
  }
  return entry.valueReadBack === entry.valueAfter ? 'written' : 'other';
}

export async function deriveOutcome(
  writeLog: WriteLog,
  entry: WriteLogEntry,
): Promise<WriteOutcome> {
  const readBack = await classifyReadBack(writeLog, entry);
  return { entry, isVerified: entry.outcome === 'verified', readBack };
}
