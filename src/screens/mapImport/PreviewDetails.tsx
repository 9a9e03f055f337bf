import { memo } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { HeatChart } from '../../components/fuelMap/HeatChart';
import { ReadOnlyGrid } from '../../components/fuelMap/ReadOnlyGrid';
import { Card } from '../../components/layout/Card';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { AppText } from '../../components/text/AppText';
import type { ImportPreview } from '../../services/fuelMap/mapImporter';
import { getFullScaleTrim } from '../../theme/heat';
import { describeResult, listNotices } from './previewMessages';
import { SourceCard } from './SourceCard';

export const PreviewDetails = memo(function PreviewDetails(preview: ImportPreview) {
  const { reading, table, violation } = preview;
  const picture = (
    <Card>
      <HeatChart
        table={table}
        fullScaleTrim={getFullScaleTrim(table.cells)}
        gap={violation ? 0 : 2}
      />
      {!violation && <AppText variant="caption">{describeResult(preview)}</AppText>}
    </Card>
  );
  return (
    <>
      {listNotices(preview).map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <SplitLayout leading={picture}>
        <SourceCard {...reading} />
      </SplitLayout>
      {!violation && <ReadOnlyGrid table={table} />}
    </>
  );
});
