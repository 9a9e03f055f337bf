import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Screen } from '../../components/layout/Screen';
import { SplitLayout } from '../../components/layout/SplitLayout';
import type { RowTarget } from '../../domain/trimSuggestion/rowTargets';
import { useTargetForm } from './useTargetForm';
import { useTuning } from '../../hooks/useTuning';
import { TargetRow } from './TargetRow';

function TargetForm({ savedTargets }: { savedTargets: RowTarget[] }) {
  const { unit, drafts, editDraft, resetDrafts, saveTargets } = useTargetForm(savedTargets);
  return (
    <Screen
      title="Target mixture"
      subtitle="For every map of this bike"
      footer={
        <EqualColumns>
          <Button label="Reset" onPress={resetDrafts} />
          <Button
            label="Save"
            variant="primary"
            isBusy={saveTargets.isPending}
            onPress={saveTargets.run}
          />
        </EqualColumns>
      }
    >
      <SplitLayout
        leading={
          <AppText variant="caption" tone="secondary">
            Lower is richer. Switch a row off to leave it as it is.
          </AppText>
        }
      >
        <Card>
          {drafts.map((draft) => (
            <TargetRow
              key={draft.tpsPct}
              draft={draft}
              unit={unit}
              onChange={(changes) => editDraft(draft.tpsPct, changes)}
            />
          ))}
        </Card>
      </SplitLayout>
    </Screen>
  );
}

export function TargetsScreen() {
  const savedTargets = useTuning(({ tuning }) => tuning?.targets);
  return savedTargets ? <TargetForm savedTargets={savedTargets} /> : null;
}
