import isEqual from 'lodash/isEqual';
import { formatList, formatCount } from '../../utils/format';
import {
  formatGridSize,
  haveSameGridSize,
  listTrimChanges,
  type TrimTable,
} from '../fuelMap/trimTable';
import { describeSettingChange } from '../tps/settingValues';
import type { WriteLogEntry, WriteTarget } from './writeLogEntry';

/** A reason to doubt that a controller holds what the rider chose. Values are the write log's. */
export interface ControllerCheck extends WriteTarget {
  /** `changed` means that the controller reports a value that this app did not write. */
  kind: 'unverified' | 'changed';
  /** What happened, in the rider's words. */
  detail: string;
  /** The value from before. Null if there is none that can be written. */
  restoreValue: string | null;
  /** The value of the unverified write, unless it is `restoreValue` or cannot be written. */
  retryValue: string | null;
}

export const SUBJECT_NOUNS: Record<WriteTarget['subject'], string> = {
  map: 'map',
  calibration: 'calibration',
  spoof: 'spoof settings',
};

/** Such as "map, calibration and spoof settings". */
export function formatSubjects(targets: WriteTarget[]): string {
  return formatList(targets.map(({ subject }) => SUBJECT_NOUNS[subject]));
}

/** For an entry that is pending, corrupted or unconfirmed. */
export function describeUnverifiedWrite(entry: WriteLogEntry): string {
  const { subject, origin, outcome, valueAfter, valueReadBack } = entry;
  if (subject === 'map' || origin === 'read') return 'The last write was not verified.';
  if (outcome === 'corrupted') {
    const change = describeSettingChange(subject, valueAfter, valueReadBack);
    return `Sent and stored values differ: ${change}.`;
  }
  return outcome === 'pending'
    ? 'The controller may hold the old or the new values. Mainjet checks when it next connects.'
    : 'The controller may not have saved the values. Turn the ignition off and on, then write again.';
}

/** `newTable` is null if it is invalid, and `oldTable` if its stored copy is damaged. */
export function describeMapChange(
  oldTable: TrimTable | null,
  newTable: TrimTable | null,
  oldName: string,
): string {
  if (!newTable) return `An invalid map has replaced ${oldName}.`;
  if (!oldTable) return `Another map has replaced ${oldName}.`;
  if (!haveSameGridSize(oldTable, newTable)) {
    return `A map on a new ${formatGridSize(newTable)} grid has replaced ${oldName}.`;
  }
  if (!isEqual({ ...oldTable, cells: null }, { ...newTable, cells: null })) {
    return `A map with other breakpoints has replaced ${oldName}.`;
  }
  const cellCount = listTrimChanges(oldTable.cells, newTable.cells).length;
  return `${formatCount(cellCount, 'cell')} ${cellCount === 1 ? 'differs' : 'differ'} from ${oldName}.`;
}
