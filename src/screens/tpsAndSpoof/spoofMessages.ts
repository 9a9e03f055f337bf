import isEqual from 'lodash/isEqual';
import zip from 'lodash/zip';
import type { NoticeProps } from '../../components/feedback/Notice';
import type { ParsedSpoofDraft } from '../../domain/tps/spoofDraft';
import type { SpoofSettings } from '../../domain/tps/spoofSettings';
import type { SpoofForm } from './useSpoofForm';
import { formatSigned } from '../../utils/format';

/** Names the first stored value that differs, since a whole table would fill the screen. */
function describeStoredValue(stored: SpoofSettings, typed: SpoofSettings) {
  if (stored.enabled !== typed.enabled) return `spoofing ${stored.enabled ? 'on' : 'off'}`;
  if (stored.throttleCap !== typed.throttleCap) return `a cap of ${stored.throttleCap} %`;
  const rowIndex = zip(stored.rpmCorrection, typed.rpmCorrection).findIndex(
    ([storedRow, typedRow]) => !isEqual(storedRow, typedRow),
  );
  if (rowIndex < 0) return 'the values in the form';
  const row = stored.rpmCorrection[rowIndex];
  return row
    ? `${formatSigned(row.offsetPct)} % at ${row.rpm} rpm in row ${rowIndex + 1}`
    : `no row ${rowIndex + 1}`;
}

function findFirstInvalidField({ throttleCap, rows }: ParsedSpoofDraft) {
  if (!throttleCap.isValid) return 'the throttle cap';
  return `row ${rows.findIndex(({ rpm, offsetPct }) => !rpm.isValid || !offsetPct.isValid) + 1}`;
}

/** The result of the latest tap on Write. */
export function describeSpoofOutcome(
  form: SpoofForm,
  controllerSettings: SpoofSettings | null,
): NoticeProps | null {
  const { parsedDraft, wasSubmitRejected, writeState, hasChanges } = form;

  if (wasSubmitRejected && parsedDraft?.settings === null) {
    const detail = `Correct ${findFirstInvalidField(parsedDraft)} first.`;
    return { tone: 'danger', title: 'Nothing was sent', detail };
  }
  if (writeState.failure) {
    const { title, detail } = writeState.failure;
    const typedSettings = parsedDraft?.settings;
    const readBackText =
      controllerSettings && typedSettings
        ? ` The read-back shows ${describeStoredValue(controllerSettings, typedSettings)}.`
        : '';
    return { tone: 'danger', title, detail: detail + readBackText };
  }
  if (writeState.status === 'verified' && !hasChanges) {
    return { tone: 'success', title: 'Spoof settings written', detail: 'Read back and verified.' };
  }
  return null;
}
