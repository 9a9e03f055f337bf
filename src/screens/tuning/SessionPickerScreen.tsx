import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useSessionSelection } from './useSessionSelection';
import { useServices } from '../../hooks/useServices';
import { useTuning } from '../../hooks/useTuning';
import { sleep } from '../../platform/clock';
import { CARD_GAP } from '../../theme/metrics';
import { formatCount } from '../../utils/format';
import { AnalysisProgress } from './AnalysisProgress';
import { SessionOption } from './SessionOption';

export function SessionPickerScreen() {
  const { clock, sessionTuner } = useServices();
  const goBack = useGoBack();
  const { query, selectedIds, findConflict, toggleSession } = useSessionSelection();
  const isAnalyzing = useTuning(({ progressPct }) => progressPct !== null);
  const hasSessions = Boolean(query.data?.length);
  const hasSelection = selectedIds.length > 0;

  const analyzeSessions = useAction(async () => {
    if (!(await sessionTuner.analyzeSessions(selectedIds))) return;
    // The editor renders the result in one task, and the transition starts in the next.
    await sleep(clock, 0);
    goBack();
  });

  useFocusEffect(useCallback(() => sessionTuner.cancelAnalysis, [sessionTuner]));

  const footer = isAnalyzing ? (
    <AnalysisProgress />
  ) : (
    <Button
      testID="confirm-button"
      variant="primary"
      label={hasSelection ? `Analyse ${formatCount(selectedIds.length, 'ride')}` : 'Analyse'}
      isDisabled={!hasSelection}
      onPress={analyzeSessions.run}
    />
  );
  return (
    <Screen
      title="Tune from rides"
      subtitle={hasSessions ? 'Choose one or more' : undefined}
      isScrollable={false}
      footer={hasSessions && footer}
    >
      <QueryContent query={query}>
        {(sessions) => (
          <FlatList
            data={sessions}
            renderItem={({ item: session }) => (
              <SessionOption
                session={session}
                isSelected={selectedIds.includes(session.id)}
                isDisabled={isAnalyzing}
                conflict={findConflict(session)}
                onPress={() => toggleSession(session)}
              />
            )}
            windowSize={5}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="motorcycle"
                title="Record a ride first"
                detail="Warm the engine, tap Record on the Dashboard and ride for ten minutes or more. Mainjet then works out which cells need more or less fuel."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: CARD_GAP, paddingBottom: CARD_GAP },
});
