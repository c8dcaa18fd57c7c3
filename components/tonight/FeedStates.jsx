import { PHRASES } from '@tonight/rules/phrases';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BlankCard } from './PersonCard';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Text } from '../Text';
import { useTheme } from '@/hooks/useTheme';
import { headcountText, nearestWithPeople } from '@/src/utils/feedWords';

export function WhileOff() {
  return (
    <EmptyState
      icon="moon-outline"
      title={PHRASES.statusOff}
      message={`Only people who are also on can see you, from up to ${WIDEST_RADIUS_KM} km away, and only your rough area. It all switches off by 5 AM.`}
      style={styles.off}
    />
  );
}

/** What stands in for a grid with no cards. Only a read that worked may say that nobody is out. */
export function WithoutCards({ feed, radiusKm, columns, onWiden }) {
  if (feed.error)
    return <ErrorState error={feed.error} busy={feed.fetching} onRetry={feed.refresh} style={styles.empty} />;
  if (!feed.complete || feed.outdated) {
    return (
      <View accessible role="progressbar" aria-label="Finding who's out" style={styles.blanks}>
        {Array.from({ length: 2 * columns }, (_, index) => (
          <View
            key={index}
            style={[styles.blank, { width: `${100 / columns}%`, opacity: index < columns ? 0.8 : 0.4 }]}
          >
            <BlankCard />
          </View>
        ))}
      </View>
    );
  }
  const wider = nearestWithPeople(feed.perKm ?? [], radiusKm);
  return (
    <EmptyState icon="people-outline" title={PHRASES.emptyFeed} style={styles.empty}>
      {wider && (
        <Button
          label={`Widen to ${wider.radiusKm} km · ${headcountText(wider)}`}
          onPress={() => onWiden(wider.radiusKm)}
        />
      )}
      <Button label="Post a plan" variant={wider ? 'outlined' : 'primary'} onPress={() => router.push('/plans/new')} />
    </EmptyState>
  );
}

export function AfterCards({ feed, radiusKm }) {
  const { colors } = useTheme();
  if (feed.complete)
    return <Text variant="small" centred style={styles.after}>{`That's everyone within ${radiusKm} km.`}</Text>;
  if (feed.more.error)
    return <ErrorState title="The rest didn't load" error={feed.more.error} onRetry={feed.loadMore} />;
  return <ActivityIndicator aria-label="Loading more people" color={colors.accent} style={styles.after} />;
}

const styles = StyleSheet.create({
  off: { paddingTop: 48, paddingHorizontal: 24 },
  empty: { paddingHorizontal: 5 },
  blanks: { flexDirection: 'row', flexWrap: 'wrap' },
  blank: { padding: 5 },
  after: { paddingVertical: 20 },
});
