import type { ListRenderItem } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/list/PagedList';
import type { SessionHeader } from '../../domain/recording/session';
import { useSessionList } from '../../hooks/useSessions';
import { SessionRow } from './SessionRow';

const renderRow: ListRenderItem<SessionHeader> = ({ item }) => <SessionRow session={item} />;

export function SessionsScreen() {
  const query = useSessionList();
  return (
    <Screen
      title="Sessions"
      subtitle={query.data?.length ? 'Swipe a ride left to remove it' : undefined}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={renderRow}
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
