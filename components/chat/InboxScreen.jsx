import { FlashList } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InboxRow } from './InboxRow';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { GRADIENTS } from '@/constants/colors';
import { CENTRED, GUTTER } from '@/constants/layout';
import { useInbox } from '@/hooks/useChats';
import { useOffline } from '@/hooks/useOffline';
import { useTheme } from '@/hooks/useTheme';
import { chatsIn } from '@/src/utils/chatPages';

// A chat that moves to the top must come into view.
const FREE_SCROLL = { disabled: true };

function NoMatches() {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No matches yet"
      message="When you and someone else ping each other, your chat opens here."
    >
      <Button label="See who's out" variant="outlined" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function InboxScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inbox = useInbox();
  const stale = useOffline() && inbox.data;

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      <LinearGradient
        colors={GRADIENTS.matchesHeader}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.band, { paddingTop: insets.top + 16 }]}
      >
        <View style={styles.column}>
          <Text heading variant="poster" color="white">
            Matches
          </Text>
          {stale && (
            <Text variant="label" color="white">
              Saved on this device. It may be out of date.
            </Text>
          )}
        </View>
      </LinearGradient>
      <View style={[styles.fill, styles.column]}>
        <Loaded query={inbox} skeleton={<Skeleton count={4} style={styles.list} />}>
          {(data) => (
            <FlashList
              data={chatsIn(data)}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <InboxRow chat={item} />}
              ListEmptyComponent={NoMatches}
              onEndReached={() => inbox.hasNextPage && !inbox.isFetching && !inbox.isError && inbox.fetchNextPage()}
              maintainVisibleContentPosition={FREE_SCROLL}
              contentContainerStyle={styles.list}
            />
          )}
        </Loaded>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: { paddingBottom: 22, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  column: { ...CENTRED, paddingHorizontal: GUTTER },
  list: { paddingVertical: 12 },
});
