import compact from 'lodash/compact';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import type { SessionEvent } from '../../../domain/recording/sessionEvent';
import type { SessionReport } from '../../../domain/report/sessionReport';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { buildLimitRows, buildProblemRows } from './areaRows';
import { buildEpisodeRow, buildMarkerRows, buildPullRow } from './eventRows';
import { ReportRow } from './ReportRow';

interface EventsCardProps {
  report: SessionReport;
  onOpenEvent: (event: SessionEvent) => void;
}

export function EventsCard({ report, onOpenEvent }: EventsCardProps) {
  const { episodeGroups, events, tune } = report;
  const units = { mixture: useChannelUnit('afr'), temperature: useChannelUnit('coolantC') };
  const rows = compact([
    ...episodeGroups.map((group) => buildEpisodeRow(group, units)),
    ...(tune ? buildProblemRows(report, tune) : []),
    ...buildMarkerRows(events),
    buildPullRow(events, units),
    ...(tune ? buildLimitRows(report, tune) : []),
  ]);

  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <ReportRow key={index} {...row} onOpenEvent={onOpenEvent} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 6 } });
