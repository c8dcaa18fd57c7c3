import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from './ErrorState';
import { Loaded } from './Loaded';
import { Skeleton } from './Skeleton';
import { StaleNote } from './StaleNote';
import { GUTTER } from '@/constants/layout';
import { askNextPage } from '@/hooks/usePagedList';

const Gap = () => <View style={styles.gap} />;

function ListEnd({ list }) {
  if (list.isFetchingNextPage) return <Skeleton style={styles.end} />;
  if (!list.isFetchNextPageError) return null;
  return <ErrorState title="The rest didn't load" error={list.error} onRetry={list.fetchNextPage} />;
}

/** Shows a `usePagedList` in a Screen with `scroll={false}`. `children` draws one item; `dense` leaves no gaps. */
export function PagedList({ list, items = list.data, empty, dense, children }) {
  const drawList = () => (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => children(item)}
      ItemSeparatorComponent={dense ? undefined : Gap}
      ListEmptyComponent={empty}
      ListFooterComponent={<ListEnd list={list} />}
      onEndReached={() => askNextPage(list)}
      keyboardShouldPersistTaps="handled"
      // Otherwise an item that arrives at the top is scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.items}
    />
  );
  return (
    <View style={styles.frame}>
      <StaleNote query={list} style={styles.stale} />
      <Loaded query={list}>{drawList}</Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: GUTTER, paddingTop: 8 },
  items: { paddingBottom: 28 },
  stale: { marginBottom: 8 },
  gap: { height: 12 },
  end: { marginTop: 12 },
});
