import { Notice } from '../../components/Notice';
import type { ParsedSpoofDraft } from '../../domain/spoofDraft';
import type { SpoofSettings } from '../../domain/spoofSettings';
import { useController } from '../../hooks/useConnection';
import type { SpoofForm } from '../../hooks/useSpoofForm';
import { formatSigned } from '../../utils/format';

function describeSettings({ enabled, throttleCap, rpmCorrection }: SpoofSettings) {
  const rows = rpmCorrection.map(({ rpm, offsetPct }) => `${formatSigned(offsetPct)} at ${rpm}`);
  const correction = rows.length === 0 ? 'no offsets' : `offsets ${rows.join(', ')} rpm`;
  return `spoofing ${enabled ? 'on' : 'off'}, cap ${throttleCap} %, ${correction}`;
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
    const heldText = heldSettings ? ` On the controller: ${describeSettings(heldSettings)}.` : '';
    return <Notice tone="danger" title={title} detail={detail + heldText} />;
  }
  if (writeState.status === 'verified' && !hasChanges) {
    return (
      <Notice tone="success" title="Spoof settings written" detail="Read back and verified." />
    );
  }
  return null;
}
