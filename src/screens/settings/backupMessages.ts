import compact from 'lodash/compact';
import type { BackupSummary, ItemCounts, RestoreResult } from '../../domain/backup/backupSummary';
import type { ConfirmOptions } from '../../store/dialogStore';
import type { UserMessage } from '../../utils/appError';
import { formatList, formatCount, formatDateTime } from '../../utils/format';

/** "3 rides and 2 maps", or "3 rides, 2 maps and 5 map versions". */
function formatItemCounts({ sessionCount, mapCount, versionCount }: ItemCounts) {
  const parts = compact([
    sessionCount > 0 && formatCount(sessionCount, 'ride'),
    mapCount > 0 && formatCount(mapCount, 'map'),
    versionCount > mapCount && formatCount(versionCount, 'map version'),
  ]);
  if (parts.length === 0) return 'settings and history, but no rides or maps';
  return formatList(parts);
}

export function describeBackup(summary: BackupSummary): ConfirmOptions {
  const { createdAt, deviceNames } = summary;
  const dateText = createdAt === null ? '' : `Made on ${formatDateTime(createdAt)}.\n`;
  const devicesText = deviceNames.length === 0 ? '' : `, from ${deviceNames.join(', ')}`;
  return {
    title: 'Restore this backup?',
    detail: `${dateText}It holds ${formatItemCounts(summary)}${devicesText}.\n\nWhatever this phone lacks is added. Nothing is overwritten or deleted.`,
    confirmLabel: 'Restore',
  };
}

export function describeRestore(result: RestoreResult): UserMessage {
  if (!result.hasChanges) {
    return { title: 'Nothing to add', detail: 'This phone already has all of this backup.' };
  }
  const originalTexts = result.formerOriginalNames.map(
    (name) =>
      `The backup had the bike’s true original map. The map that this phone read first is kept as “${name}”.`,
  );
  return {
    title: 'Backup restored',
    detail: [`Added ${formatItemCounts(result)}.`, ...originalTexts].join('\n\n'),
  };
}
