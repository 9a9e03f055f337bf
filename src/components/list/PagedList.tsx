import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { CARD_GAP } from '../../theme/metrics';
import { QueryContent } from '../feedback/QueryContent';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Loads the next page of `query` as the rider nears the end. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>) {
  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryContent query={query}>
      {(items) => (
        <FlatList
          data={items}
          windowSize={5}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.list}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: CARD_GAP, paddingBottom: CARD_GAP },
});
