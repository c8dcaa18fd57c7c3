import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArrivalsPill } from './ArrivalsPill';
import { BlankCard, PersonCard } from './PersonCard';
import { GUTTER } from '@/constants/layout';
import { useSteadyGrid } from '@/hooks/useSteadyGrid';
import { useTheme } from '@/hooks/useTheme';

const GAP = 10;
const WIDEST = 1100;
const CARD_WIDTH = 200;
const LARGE_TEXT = 1.5;
const DRAWN_AHEAD = 250;
const SCROLLED_FROM = 24;
// Cards this near the screen count as in sight, so that they are fresh by the time they show.
const NEARLY_IN_SIGHT = 8;
// Cards hold still by their order, which a list that shifts its own offset would undo.
const NO_ANCHORING = { disabled: true };
const AT_ONCE = { minimumViewTime: 0 };

const keyOf = ({ id }) => id;
const renderPlace = ({ item: { person } }) => (
  <View style={styles.cell}>{person ? <PersonCard person={person} /> : <BlankCard gone />}</View>
);

/** The page itself. `header(held)` is drawn above the cards, and `empty(columns)` in place of them. */
export function FeedGrid({ feed, header, empty, footer, onRefresh }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const list = useRef(null);
  const [scrolled, setScrolled] = useState(false);
  const [touched, setTouched] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const held = scrolled || touched;
  const { shown, waiting } = useSteadyGrid(feed, held);
  useScrollToTop(list);

  const fitting = Math.max(2, Math.floor(Math.min(width, WIDEST) / CARD_WIDTH));
  const columns = fontScale >= LARGE_TEXT ? Math.floor(fitting / 2) : fitting;
  const sides = Math.max(0, width - WIDEST) / 2 + GUTTER - GAP / 2;

  function noteInSight({ viewableItems }) {
    if (shown.length === 0) return;
    const pageAt = (index) => shown[Math.max(0, Math.min(shown.length - 1, index))].page;
    const [first, last] = [viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0];
    feed.lookAt({ from: pageAt(first - NEARLY_IN_SIGHT), to: pageAt(last + NEARLY_IN_SIGHT) });
  }

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  const lift = () => setTouched(false);
  return (
    <View style={styles.fill} onTouchStart={() => setTouched(true)} onTouchEnd={lift} onTouchCancel={lift}>
      <FlashList
        ref={list}
        testID="feed"
        data={shown}
        numColumns={columns}
        drawDistance={DRAWN_AHEAD}
        keyExtractor={keyOf}
        renderItem={renderPlace}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: sides }}
        ListHeaderComponent={header(held)}
        ListEmptyComponent={empty(columns)}
        ListFooterComponent={shown.length > 0 ? footer : null}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
          />
        }
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > SCROLLED_FROM)}
        viewabilityConfig={AT_ONCE}
        onViewableItemsChanged={noteInSight}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={2}
      />
      {scrolled && waiting > 0 && (
        <ArrivalsPill count={waiting} onPress={() => list.current.scrollToTop({ animated: false })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, cell: { padding: GAP / 2 } });
