import type { Sample, Session } from '../../domain/recording/session';
import { formatCsvRows, SESSION_CSV_HEADER } from '../../domain/recording/sessionCsv';
import { createMslFormatter } from '../../domain/recording/sessionMsl';
import { createTargetLookup } from '../../domain/recording/targetLookup';
import { createSafeFileName } from '../../utils/fileName';
import type { ServiceContext } from '../serviceContext';
import { getSession } from './getSession';

/** Writes a file page by page and opens the share sheet. */
type ExportSession = (
  sessionId: string,
  onProgress: (progressPct: number) => void,
) => Promise<void>;

export interface SessionExports {
  exportCsv: ExportSession;
  exportMsl: ExportSession;
}

interface Formatter {
  header: string;
  formatRows: (samples: Sample[]) => string;
  formatFooter?: () => string;
}

export function createSessionExports(
  { files, repositories }: ServiceContext,
  assertEnded: (sessionId: string) => void,
): SessionExports {
  const { rowTargets, samples, sessionMarkers } = repositories;

  function createExport(
    extension: string,
    mimeType: string,
    createFormatter: (session: Session) => Formatter | Promise<Formatter>,
  ): ExportSession {
    return async (sessionId, onProgress) => {
      assertEnded(sessionId);
      const session = await getSession(repositories, sessionId);
      const { header, formatRows, formatFooter } = await createFormatter(session);
      const fileName = createSafeFileName(session.name, extension);
      await files.shareTextFile(fileName, mimeType, async (appendText) => {
        let rowCount = 0;
        appendText(header);
        await samples.readPages(sessionId, (page) => {
          appendText(formatRows(page));
          rowCount += page.length;
          onProgress(Math.floor((rowCount / session.sampleCount) * 100));
        });
        if (formatFooter) appendText(formatFooter());
        // A deletion between two pages would otherwise share a truncated file.
        await getSession(repositories, sessionId);
      });
    };
  }

  return {
    exportCsv: createExport('csv', 'text/csv', () => ({
      header: SESSION_CSV_HEADER,
      formatRows: formatCsvRows,
    })),
    // With `text/plain`, a receiving app on Android may append `.txt` to the name.
    exportMsl: createExport('msl', 'application/octet-stream', async (session) =>
      createMslFormatter(
        session,
        await sessionMarkers.listTimesMs(session.id),
        createTargetLookup(await rowTargets.list(session.serial)),
      ),
    ),
  };
}
