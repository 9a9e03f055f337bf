import { useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/list/PagedList';
import { useRecording } from '../../hooks/useRecording';
import { useSessionReport } from '../../hooks/useSessionReport';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import { useServices } from '../../hooks/useServices';

export function SessionsScreen() {
  const query = usePagedQuery(
    ['sessions', 'sessionVerdicts', 'fuelMaps', 'rowTargets', 'list'],
    useServices().sessionReports.list,
  );
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isIdle = useRecording(({ status }) => status === 'idle');
  // Each renewed verdict refetches the list, which then selects the next outdated one.
  useSessionReport(query.data?.find(({ isVerdictOutdated }) => isIdle && isVerdictOutdated)?.id);

  return (
    <Screen
      title="Sessions"
      subtitle={query.data?.length ? 'Swipe a ride left to remove it' : undefined}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={({ item, index }) => (
          <>
            <DayHeading
              startedAt={item.startedAt}
              precedingStartedAt={query.data?.[index - 1]?.startedAt}
            />
            <SessionRow session={item} isSwiped={item.id === swipedId} setSwipedId={setSwipedId} />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="chart-line"
            title="No rides recorded yet."
            detail="Connect to your controller and tap Record on the Dashboard before you set off."
          />
        }
      />
    </Screen>
  );
}
