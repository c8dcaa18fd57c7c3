import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocation } from './useLocation';
import { useMe } from './useMe';
import { useOnChange } from './useOnChange';
import { actOnPlan, fetchOwnPlans, fetchPlan, fetchPlans, savePlan } from '@/src/api/plans';

export const PLANS_KEY = ['plans'];
const NEARBY_KEY = [...PLANS_KEY, 'nearby'];
const OWN_KEY = [...PLANS_KEY, 'own'];
const planKey = (id) => [...PLANS_KEY, 'one', id];

/**
 * The plans around the trip, else `city`, else the device, else the profile's city. Neither the position nor the
 * radius is in the key, so that the saved list is found again offline, and no position is saved with it.
 */
export function useNearbyPlans({ category, city }) {
  const { trip, status, profile } = useMe();
  const { access, locateQuietly } = useLocation();
  const query = useInfiniteQuery({
    queryKey: [...NEARBY_KEY, { category, cityId: trip?.cityId ?? city?.id }],
    async queryFn({ pageParam: cursor, signal }) {
      const near = trip || city ? undefined : ((await locateQuietly()) ?? undefined);
      return fetchPlans({ category, cursor, near, cityId: city?.id }, signal);
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { persist: true },
  });

  useOnChange(access === 'checking' ? null : `${access} ${status.radiusKm} ${profile.cityId}`, query.refetch);
  return query;
}

export function useOwnPlans() {
  return useQuery({ queryKey: OWN_KEY, queryFn: fetchOwnPlans, meta: { persist: true } });
}

function listedPlan(cache, id) {
  const lists = [OWN_KEY, NEARBY_KEY].flatMap((queryKey) => cache.getQueriesData({ queryKey }));
  const pages = lists.flatMap(([, data]) => data?.pages ?? data ?? []);
  return pages.flatMap(({ plans }) => plans).find((plan) => plan.id === id);
}

/** Opens at once, and offline, from whichever list holds the plan. */
export function usePlan(id) {
  const cache = useQueryClient();
  return useQuery({
    queryKey: planKey(id),
    queryFn: () => fetchPlan(id),
    initialData: () => listedPlan(cache, id),
    staleTime: 0,
  });
}

/** Takes a plan off every list without waiting for the server. */
export function useForgetPlan() {
  const cache = useQueryClient();
  return (id) => {
    const without = (page) => ({ ...page, plans: page.plans.filter((plan) => plan.id !== id) });
    cache.setQueryData(OWN_KEY, (page) => page && without(page));
    cache.setQueriesData({ queryKey: NEARBY_KEY }, (list) => list && { ...list, pages: list.pages.map(without) });
    cache.invalidateQueries({ queryKey: PLANS_KEY });
  };
}

function usePlanWrite(mutationFn) {
  const cache = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (plan) => cache.setQueryData(planKey(plan.id), plan),
    // A refusal, such as "Full", also means that what is on screen is out of date.
    onSettled: () => void cache.invalidateQueries({ queryKey: PLANS_KEY }),
  });
}

/** Without an id it posts a new plan. */
export const useSavePlan = (id) => usePlanWrite((plan) => savePlan(id, plan));
export const usePlanAction = (id) => usePlanWrite((action) => actOnPlan(id, action));
