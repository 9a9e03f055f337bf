import { AppText } from '../../components/text/AppText';
import { NumberField } from '../../components/controls/NumberField';
import { SectionCard } from '../../components/layout/SectionCard';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { SPOOF_RULES } from '../../domain/tps/spoofDraft';
import type { SpoofForm } from './useSpoofForm';
import { CHECK_PILLS } from './checkPills';
import { CorrectionTable } from './CorrectionTable';

export function SpoofCard({ form }: { form: SpoofForm }) {
  const { draft, parsedDraft, hasChanges, check, writeState, editDraft } = form;
  if (!draft || !parsedDraft) return null;
  const editedPill = hasChanges ? ({ label: 'Edited', tone: 'warning' } as const) : undefined;
  return (
    <SectionCard title="Spoof" status={check ? CHECK_PILLS[check.kind] : editedPill}>
      {check && !writeState.failure && <AppText variant="caption">{check.detail}</AppText>}
      <SwitchRow
        label="Spoofing enabled"
        isOn={draft.enabled}
        onChange={(enabled) => editDraft(() => ({ enabled }))}
      />
      <NumberField
        testID="throttle-cap-input"
        label="Throttle cap"
        rule={SPOOF_RULES.throttleCap}
        unitSymbol="%"
        value={draft.throttleCapText}
        errorMessage={parsedDraft.throttleCap.message}
        isFirstError={!parsedDraft.throttleCap.isValid}
        onChangeText={(throttleCapText) => editDraft(() => ({ throttleCapText }))}
      />
      <AppText variant="caption" tone="secondary">
        The highest value of the spoofed signal. The real throttle still opens all the way.
      </AppText>
      <CorrectionTable
        rows={draft.rows}
        parsedDraft={parsedDraft}
        shouldFlagEmptyFields={form.wasSubmitRejected}
        editDraft={editDraft}
      />
    </SectionCard>
  );
}
