import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import type { SessionHeader } from '../../domain/recording/session';
import { useSessionList } from '../../hooks/useSessions';
import { CARD_GAP } from '../../theme/metrics';
import { SessionRow } from './SessionRow';

const renderRow: ListRenderItem<SessionHeader> = ({ item }) => <SessionRow session={item} />;

export function SessionsScreen() {
  const query = useSessionList();

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Screen
      title="Sessions"
      subtitle={query.data?.length ? 'Swipe a ride left to remove it' : undefined}
      isScrollable={false}
    >
      <QueryContent query={query}>
        {(sessions) => (
          <FlatList
            data={sessions}
            renderItem={renderRow}
            windowSize={5}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="chart-line"
                title="No rides recorded yet."
                detail="Connect to your controller and tap Record on the Dashboard before you set off."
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
