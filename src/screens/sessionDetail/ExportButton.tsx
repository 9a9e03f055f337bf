import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function ExportButton({ sessionId }: { sessionId: string }) {
  const { sessionLibrary } = useServices();
  const [progressPct, setProgressPct] = useState(0);
  const exportCsv = useAction(() =>
    sessionLibrary.exportCsv(sessionId, setProgressPct).finally(() => setProgressPct(0)),
  );

  return (
    <>
      {progressPct > 0 && progressPct < 100 && (
        <ProgressBar label="Writing the file" percent={progressPct} height={6} />
      )}
      <Button
        variant="primary"
        icon="share-square"
        label="Export"
        isBusy={exportCsv.isPending}
        onPress={exportCsv.run}
      />
    </>
  );
}
