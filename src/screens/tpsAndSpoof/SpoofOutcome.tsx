import isEqual from 'lodash/isEqual';
import zip from 'lodash/zip';
import { Notice } from '../../components/Notice';
import type { ParsedSpoofDraft } from '../../domain/spoofDraft';
import type { SpoofSettings } from '../../domain/spoofSettings';
import { useController } from '../../hooks/useConnection';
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
export function SpoofOutcome({ form }: { form: SpoofForm }) {
  const { parsedDraft, wasSubmitRejected, writeState, hasChanges } = form;
  const heldSettings = useController()?.spoofSettings;

  if (wasSubmitRejected && parsedDraft?.settings === null) {
    const detail = `Correct ${findFirstInvalidField(parsedDraft)} first.`;
    return <Notice tone="danger" title="Nothing was sent" detail={detail} />;
  }
  if (writeState.failure) {
    const { title, detail } = writeState.failure;
    const typedSettings = parsedDraft?.settings;
    const heldText =
      heldSettings && typedSettings
        ? ` The read-back shows ${describeHeldValue(heldSettings, typedSettings)}.`
        : '';
    return <Notice tone="danger" title={title} detail={detail + heldText} />;
  }
  if (writeState.status === 'verified' && !hasChanges) {
    return (
      <Notice tone="success" title="Spoof settings written" detail="Read back and verified." />
    );
  }
  return null;
}
