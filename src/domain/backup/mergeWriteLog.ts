import cloneDeep from 'lodash/cloneDeep';
import groupBy from 'lodash/groupBy';
import { determineOutcome, type WriteLogEntry } from '../writeLog/writeLogEntry';

const affectsStatus = ({ origin }: WriteLogEntry) => origin !== 'backup';

/** Keeps the order within each log, since wall time can jump. Time only decides between the two. */
function interleaveEntries(storedEntries: WriteLogEntry[], backupEntries: WriteLogEntry[]) {
  const storedIndexById = new Map(storedEntries.map(({ id }, index) => [id, index]));
  const entries: WriteLogEntry[] = [];
  let nextIndex = 0;

  function takeStoredWhile(shouldTake: (entry: WriteLogEntry) => boolean) {
    let entry = storedEntries[nextIndex];
    for (; entry && shouldTake(entry); entry = storedEntries[++nextIndex]) entries.push(entry);
  }

  for (const entry of backupEntries) {
    const storedIndex = storedIndexById.get(entry.id);
    if (storedIndex === undefined) {
      takeStoredWhile(({ createdAt }) => createdAt < entry.createdAt);
      entries.push(entry);
    } else takeStoredWhile(() => nextIndex <= storedIndex);
  }
  return [...entries, ...storedEntries.slice(nextIndex)];
}

/** Gives a phone's first read the effect that it would have had after the restore. */
function reapplyFirstRead(firstRead: WriteLogEntry, earlierEntries: WriteLogEntry[]) {
  const { valueReadBack } = firstRead;
  const latestChange = earlierEntries.filter(({ outcome }) => outcome !== 'unchanged').at(-1);
  if (!latestChange) return;
  if (latestChange.outcome === 'pending') {
    latestChange.outcome = determineOutcome(latestChange, valueReadBack);
    latestChange.valueReadBack = valueReadBack;
  }
  // Reading again what a failed write has left verifies nothing.
  if (latestChange.outcome !== 'verified' && latestChange.valueReadBack === valueReadBack) {
    firstRead.origin = 'backup';
  }
}

/** Changes the `entries` of one subject in place, so that no restored one supersedes a stored one. */
function preserveStoredStatus(entries: WriteLogEntry[], storedIds: Set<string>) {
  const firstIndex = entries.findIndex((entry) => storedIds.has(entry.id) && affectsStatus(entry));
  const firstStored = entries[firstIndex];
  if (!firstStored) return;
  for (const [index, entry] of entries.entries()) {
    if (storedIds.has(entry.id)) continue;
    entry.isUnseen = false;
    if (index > firstIndex) entry.origin = 'backup';
  }
  if (firstStored.origin === 'read' && firstStored.valueBefore === null) {
    reapplyFirstRead(firstStored, entries.slice(0, firstIndex).filter(affectsStatus));
  }
}

/**
 * Merges two logs of one controller; all three are oldest first. If this phone `hasConnected` to it,
 * the backup supplies only the history before this phone's log, and its later entries are just listed.
 */
export function mergeWriteLog(
  storedEntries: WriteLogEntry[],
  backupEntries: WriteLogEntry[],
  hasConnected: boolean,
): WriteLogEntry[] {
  const entries = cloneDeep(interleaveEntries(storedEntries, backupEntries));
  if (!hasConnected) return entries;
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  for (const subjectEntries of Object.values(groupBy(entries, 'subject'))) {
    preserveStoredStatus(subjectEntries, storedIds);
  }
  return entries;
}
