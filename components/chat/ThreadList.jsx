import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageMenu } from './MessageMenu';
import { StoredBubble } from './StoredBubble';
import { UnsentBubble } from './UnsentBubble';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { Skeleton } from '../Skeleton';
import { StaleNote } from '../StaleNote';
import { askNextPage } from '@/hooks/usePagedList';
import { useTheme } from '@/hooks/useTheme';

const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function Earlier({ history: { hasNextPage, fetchNextPage, isFetching, error, data, refetch } }) {
  if (!data && error) return <Button label="Load earlier messages" variant="plain" onPress={() => refetch()} />;
  if (!hasNextPage) return null;
  return <Button label="Load earlier messages" variant="plain" busy={isFetching} onPress={() => fetchNextPage()} />;
}

export function ThreadList({ chat, rows, history }) {
  const { colors } = useTheme();
  const list = useRef(null);
  const [chosen, setChosen] = useState(null);
  const [translations, setTranslations] = useState({});
  const translate = ({ id }) => setTranslations({ ...translations, [id]: (translations[id] ?? 0) + 1 });

  const newestUnsent = rows.at(-1)?.unsent?.clientId;
  useEffect(() => {
    if (newestUnsent) list.current?.scrollToEnd({ animated: false });
  }, [newestUnsent]);

  // The list reuses its rows; the keys keep one message's player or translation off another.
  const draw = ({ item: { key, unsent, ...row } }) =>
    unsent ? (
      <UnsentBubble key={key} item={unsent} />
    ) : (
      <StoredBubble
        key={key}
        {...row}
        named={chat.kind !== 'match'}
        requested={translations[row.message.id]}
        onMenu={setChosen}
      />
    );

  return (
    <View style={styles.fill}>
      <StaleNote query={history} style={[styles.padded, { backgroundColor: colors.card }]} />
      {rows.length ? (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={({ key }) => key}
          renderItem={draw}
          maintainVisibleContentPosition={FROM_THE_END}
          onStartReached={() => askNextPage(history)}
          ListHeaderComponent={<Earlier history={history} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.padded}
          tabIndex={0}
        />
      ) : (
        <View style={styles.padded}>
          <Loaded query={history} skeleton={<Skeleton count={3} height={48} />}>
            {() => (
              <EmptyState icon="sparkles-outline" title="Say hello" message="No messages yet. Write the first one." />
            )}
          </Loaded>
        </View>
      )}
      {chosen && <MessageMenu message={chosen} onTranslate={translate} onClose={() => setChosen(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  padded: { paddingHorizontal: 16, paddingVertical: 8 },
});
