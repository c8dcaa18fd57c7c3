import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { ME_KEY, useMe } from './useMe';
import { useNightOnDevice } from './useStatus';
import { fetchCounts, fetchFeedPage, fetchPingedYou } from '@/src/api/tonight';
import { placesOf, rereadPages } from '@/src/utils/feedPages';

/** Everything that shows who is out lies under this key. */
export const OUT_KEY = ['out'];
export const FEED_KEY = [...OUT_KEY, 'feed'];
export const COUNTS_KEY = [...OUT_KEY, 'counts'];
export const PINGED_YOU_KEY = [...OUT_KEY, 'pinged-you'];

const meta = { persist: true };
const NOBODY = [];
const TOP = { from: 0, to: 0 };
// Pages that a fling passes through aren't worth reading.
const SETTLE_MS = 200;
const OUT_OF_DATE = 400;
const NOT_ON = 409;

/** Changes whenever the member's own choices make it another feed, which starts from the top. */
function useOutlook() {
  const { profile, trip, tier } = useMe();
  const [{ anchor }] = useNightOnDevice();
  const { intents, gender, seeGenders, seeAges } = profile;
  return JSON.stringify([intents, gender, seeGenders, seeAges, tier, trip?.cityId, anchor]);
}

function useGridPages({ enabled, radiusKm, outlook }) {
  const cache = useQueryClient();
  const inSight = useRef(TOP);
  const settling = useRef(undefined);
  useEffect(() => () => clearTimeout(settling.current), [enabled]);
  const scope = `${radiusKm} ${outlook}`;

  async function queryFn({ signal }) {
    const known = cache.getQueryData(FEED_KEY);
    const readPage = (cursor) => fetchFeedPage({ radiusKm, cursor }, signal);
    async function read({ pages, startedAt }) {
      const fresh = await rereadPages(pages, () => inSight.current, readPage);
      return { ...fresh, scope, startedAt, readAt: Date.now() };
    }
    const fromTheTop = () => read({ pages: [], startedAt: Date.now() });
    if (known?.scope !== scope) return fromTheTop();
    return read(known).catch((error) => {
      if (error.status !== OUT_OF_DATE) throw error;
      return fromTheTop();
    });
  }
  const query = useQuery({ queryKey: FEED_KEY, queryFn, enabled, meta });
  const { data, refetch, isError } = query;

  const outdated = data !== undefined && data.scope !== scope;
  useEffect(() => {
    if (enabled && outdated) refetch();
  }, [enabled, outdated, scope, data?.scope, refetch]);

  const more = useMutation({
    mutationFn: ({ cursor }) => fetchFeedPage({ radiusKm, cursor }),
    // If the pages were read again meanwhile, this one may be older than they are, or no longer follow them.
    onSuccess: (page, { cursor, readAt }) =>
      cache.setQueryData(FEED_KEY, (feed) =>
        feed?.readAt === readAt && feed.pages.at(-1).nextCursor === cursor
          ? { ...feed, pages: [...feed.pages, { ...page, cursor }] }
          : undefined,
      ),
    onError: (error) => error.refused && refetch(),
  });

  const cursor = data?.pages.at(-1).nextCursor;
  return {
    query,
    outdated,
    more,
    complete: data !== undefined && !cursor,
    loadMore: () => cursor && !outdated && !more.isPending && more.mutate({ cursor, readAt: data.readAt }),
    lookAt(pages) {
      inSight.current = pages;
      clearTimeout(settling.current);
      if (pages.from < data?.freshFrom && !isError) settling.current = setTimeout(() => refetch(), SETTLE_MS);
    },
  };
}

/** The grid's pages, the counts per kilometre and "Pinged you". It holds nobody unless `enabled`. */
export function useFeed({ enabled, radiusKm }) {
  const cache = useQueryClient();
  const outlook = useOutlook();
  const { query, ...grid } = useGridPages({ enabled, radiusKm, outlook });
  const counts = useQuery({ queryKey: COUNTS_KEY, queryFn: fetchCounts, enabled, meta });
  const pingedYou = useQuery({ queryKey: PINGED_YOU_KEY, queryFn: fetchPingedYou, enabled, meta });
  const data = enabled ? query.data : undefined;

  useEffect(() => {
    for (const queryKey of [COUNTS_KEY, PINGED_YOU_KEY]) cache.invalidateQueries({ queryKey });
  }, [cache, outlook]);

  useEffect(() => {
    if (query.error?.status === NOT_ON) cache.invalidateQueries({ queryKey: ME_KEY, exact: true });
  }, [cache, query.error]);

  // While a narrower radius loads, the cards past it go at once.
  const places = useMemo(
    () => (data ? placesOf(data.pages).filter(({ person }) => person.distanceKm <= radiusKm) : NOBODY),
    [data, radiusKm],
  );

  return {
    ...grid,
    data,
    places,
    error: query.error,
    fetching: query.isFetching,
    perKm: (enabled && counts.data?.perKm) || undefined,
    pingedYou: (enabled && pingedYou.data?.people) || NOBODY,
    refreshCounts: () => counts.isStale && counts.refetch({ cancelRefetch: false }),
    refresh: () => cache.invalidateQueries({ queryKey: OUT_KEY }),
  };
}
