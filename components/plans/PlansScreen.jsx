import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { isOver } from '@tonight/rules/plans';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlanCard } from './PlanCard';
import { PlansArea } from './PlansArea';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Skeleton } from '../Skeleton';
import { StaleNote } from '../StaleNote';
import { CATEGORY_LABELS } from '@/constants/labels';
import { GUTTER } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { askNextPage } from '@/hooks/usePagedList';
import { PLANS_KEY, useNearbyPlans, useOwnPlans } from '@/hooks/usePlans';

const FILTERS = [[undefined, 'All'], ...Object.entries(CATEGORY_LABELS)];
const postPlan = () => router.push('/plans/new');
const section = (label, plans) => (plans.length ? [{ id: label, label }, ...plans] : []);

function CategoryFilter({ value, onChange }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <View role="radiogroup" aria-label="Category" style={styles.filters}>
        {FILTERS.map(([category, label]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={value === category}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function ListEnd({ query, empty, filtered }) {
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  if (hasNextPage) {
    return (
      <Button small variant="outlined" label="More plans" busy={isFetchingNextPage} onPress={() => fetchNextPage()} />
    );
  }
  if (!query.data.pages[0].centre) {
    return (
      <EmptyState icon="map-outline" title="Where should we look?" message="Choose a city above to see its plans." />
    );
  }
  if (!empty) return null;
  return (
    <EmptyState
      icon="calendar-outline"
      title={filtered ? 'Nothing of that kind nearby' : 'Nobody else has a plan nearby yet'}
      message="Post one, or widen your radius on the Tonight tab."
    >
      <Button label="Post a plan" onPress={postPlan} />
    </EmptyState>
  );
}

export function PlansScreen() {
  const cache = useQueryClient();
  const now = useNow();
  const [category, setCategory] = useState();
  const [city, setCity] = useState(null);
  const [refreshing, setRefreshing] = useState(false);
  const nearby = useNearbyPlans({ category, city });
  const own = useOwnPlans();

  const refresh = useCallback(
    () => cache.invalidateQueries({ queryKey: PLANS_KEY }, { cancelRefetch: false }),
    [cache],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  function pull() {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  }

  const wanted = (plan) => !isOver(plan, now) && (!category || plan.category === category);
  const listed = nearby.data?.pages.flatMap(({ plans }) => plans).filter(wanted) ?? [];
  const yours = own.data?.plans.filter(wanted) ?? listed.filter(({ role }) => role);
  const others = listed.filter(({ id, role }) => !role && !yours.some((plan) => plan.id === id));

  return (
    <Screen
      title="Plans"
      scroll={false}
      action={<IconButton label="New plan" icon="add" variant="primary" onPress={postPlan} />}
    >
      <FlashList
        data={[...section('Your plans', yours), ...section('Nearby', others)]}
        extraData={now}
        keyExtractor={({ id }) => id}
        getItemType={({ label }) => (label ? 'label' : 'plan')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.label ? <SectionLabel label={item.label} /> : <PlanCard plan={item} now={now} />}
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.item}>
            <PlansArea page={nearby.data?.pages[0]} onCity={setCity} />
            <CategoryFilter value={category} onChange={setCategory} />
            <StaleNote query={nearby} />
          </View>
        }
        ListFooterComponent={
          <Loaded query={nearby} skeleton={<Skeleton count={3} height={160} />}>
            {() => <ListEnd query={nearby} empty={others.length === 0} filtered={Boolean(category)} />}
          </Loaded>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        refreshing={refreshing}
        onRefresh={pull}
        onEndReached={() => askNextPage(nearby)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  item: { gap: 12, paddingBottom: 14 },
  bleed: { marginHorizontal: -GUTTER },
  filters: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
});
