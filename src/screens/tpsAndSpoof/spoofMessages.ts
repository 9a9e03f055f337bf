import isEqual from 'lodash/isEqual';
import zip from 'lodash/zip';
import type { NoticeProps } from '../../components/Notice';
import type { ParsedSpoofDraft } from '../../domain/spoofDraft';
import type { SpoofSettings } from '../../domain/spoofSettings';
import type { SpoofForm } from '../../hooks/useSpoofForm';
import { formatSigned } from '../../utils/format';

/** Names the first held value that differs, since a whole table would fill the screen. */
function describeHeldValue(held: SpoofSettings, typed: SpoofSettings) {
  if (held.enabled !== typed.enabled) return `spoofing ${held.enabled ? 'on' : 'off'}`;
  if (held.throttleCap !== typed.throttleCap) return `a cap of ${held.throttleCap} %`;
  const rowIndex = zip(held.rpmCorrection, typed.rpmCorrection).findIndex(
    ([heldRow, typedRow]) => !isEqual(heldRow, typedRow),
  );
  if (rowIndex < 0) return 'the values in the form';
  const row = held.rpmCorrection[rowIndex];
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
  heldSettings: SpoofSettings | null,
): NoticeProps | null {
  const { parsedDraft, wasSubmitRejected, writeState, hasChanges } = form;

  if (wasSubmitRejected && parsedDraft?.settings === null) {
    const detail = `Correct ${findFirstInvalidField(parsedDraft)} first.`;
    return { tone: 'danger', title: 'Nothing was sent', detail };
  }
  if (writeState.failure) {
    const { title, detail } = writeState.failure;
    const typedSettings = parsedDraft?.settings;
    const heldText =
      heldSettings && typedSettings
        ? ` The read-back shows ${describeHeldValue(heldSettings, typedSettings)}.`
        : '';
    return { tone: 'danger', title, detail: detail + heldText };
  }
  if (writeState.status === 'verified' && !hasChanges) {
    return { tone: 'success', title: 'Spoof settings written', detail: 'Read back and verified.' };
  }
  return null;
}
