import upperFirst from 'lodash/upperFirst';
import { useServices } from '../../hooks/useServices';
import type { VersionRecord } from '../../services/fuelMap/mapHistory';
import { formatCount, formatRecentDate, formatRecentDay } from '../../utils/format';
import { Icon } from '../text/Icon';
import { HistoryRow, type HistoryRowProps } from './HistoryRow';

interface VersionRowProps extends Pick<HistoryRowProps, 'onSelect'> {
  version: VersionRecord;
  isInstalled?: boolean;
  /** Which of its dates the row shows. */
  dateKind: 'saved' | 'written';
}

export function VersionRow({ version, isInstalled, dateKind, onSelect }: VersionRowProps) {
  const nowMs = useServices().clock.getWallMs();
  const { versionNumber, note, createdAt, sessionCount, writes } = version;
  const lastWrite = writes.find(({ outcome }) => outcome === 'verified');
  const facts = [
    dateKind === 'saved'
      ? `saved ${formatRecentDate(createdAt, nowMs)}`
      : lastWrite && `written ${formatRecentDay(lastWrite.createdAt, nowMs)}`,
    sessionCount > 0 && formatCount(sessionCount, 'ride'),
  ];
  const summary = upperFirst(facts.filter(Boolean).join(' · '));
  return (
    <HistoryRow
      testID="version-row"
      reference={version.reference}
      onSelect={onSelect}
      title={`Version ${versionNumber}${isInstalled ? ' · on the bike' : ''}`}
      subtitle={[note, summary].filter(Boolean).join('\n')}
      leading={<Icon name="circle" size={10} tone={isInstalled ? 'success' : 'secondary'} />}
    />
  );
}
