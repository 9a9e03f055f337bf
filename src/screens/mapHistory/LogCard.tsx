import upperFirst from 'lodash/upperFirst';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { HistoryRow } from '../../components/fuelMap/HistoryRow';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { IconChip } from '../../components/text/IconChip';
import { describeSetting, describeSettingChange } from '../../domain/tps/settingValues';
import { useServices } from '../../hooks/useServices';
import type { LogRecord } from '../../services/fuelMap/mapHistory';
import { summarizeEntry } from './logMessages';

const SUBJECT_TITLES = { map: 'Map', calibration: 'Throttle calibration', spoof: 'Spoof settings' };

function listValueTexts({ subject, outcome, valueBefore, valueAfter, valueReadBack }: LogRecord) {
  if (subject === 'map') return [];
  const change =
    valueBefore === null
      ? describeSetting(subject, valueAfter)
      : describeSettingChange(subject, valueBefore, valueAfter);
  const readBack = `Read back: ${describeSetting(subject, valueReadBack)}`;
  return outcome === 'corrupted' ? [change, readBack] : [change];
}

/** One entry of the write log, with the table that it left behind if it was corrupted. */
export const LogCard = memo(function LogCard({ record }: { record: LogRecord }) {
  const { label, date, ...chipProps } = summarizeEntry(record, useServices().clock.getWallMs());
  const { subject, mapName, reference, corruptedReference } = record;
  return (
    <Card style={styles.card}>
      <HistoryRow
        testID="log-row"
        reference={reference ?? corruptedReference}
        title={reference?.name ?? mapName ?? SUBJECT_TITLES[subject]}
        subtitle={`${date} · ${label}`}
        leading={<IconChip {...chipProps} />}
      >
        {listValueTexts(record).map((text) => (
          <AppText key={text} variant="caption">
            {upperFirst(text)}
          </AppText>
        ))}
      </HistoryRow>
      {reference && corruptedReference && (
        <HistoryRow
          testID="read-back-row"
          reference={corruptedReference}
          title="The map that was read back"
          leading={<IconChip icon="download" tone="danger" />}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});
