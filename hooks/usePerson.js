import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@tonight/rules/durations';
import * as Haptics from 'expo-haptics';

import { FEED_KEY, PINGED_YOU_KEY } from './useFeed';
import { ME_KEY, useSetMe } from './useMe';
import { fetchPerson, postPing } from '@/src/api/tonight';
import { createStore } from '@/src/utils/store';

export const PERSON_KEY = ['person'];

/** The last match heard of, from a ping's reply or the socket, as `{ id, chatId, person }`. */
export const latestMatch = createStore(null);

/** Puts a ping mark on someone wherever they are cached. */
export function markPing(cache, id, ping) {
  const mark = (person) => (person?.id === id ? { ...person, ping } : person);
  const markAll = (list) => ({ ...list, people: list.people.map(mark) });
  cache.setQueryData([...PERSON_KEY, id], mark);
  cache.setQueryData(FEED_KEY, (feed) => feed && { ...feed, pages: feed.pages.map(markAll) });
  cache.setQueryData(
    PINGED_YOU_KEY,
    (row) => row && { people: row.people.filter((person) => person.id !== id || ping === 'received') },
  );
}

/** Someone's profile. `card` is what the feed holds of them, if anything, and shows while the rest loads. */
export function usePerson(id) {
  const cache = useQueryClient();
  const query = useQuery({
    queryKey: [...PERSON_KEY, id],
    queryFn: ({ signal }) => fetchPerson(id, signal),
    staleTime: 0,
    gcTime: MINUTE_MS,
  });
  const lists = [cache.getQueryData(PINGED_YOU_KEY), ...(cache.getQueryData(FEED_KEY)?.pages ?? [])];
  const card = lists.flatMap((list) => list?.people ?? []).find((person) => person.id === id);
  return { query, card };
}

export function usePing(person) {
  const cache = useQueryClient();
  const setMe = useSetMe();
  return useMutation({
    mutationFn: () => postPing(person.id),
    onMutate: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    onSuccess({ pingsLeft, match }) {
      setMe((me) => ({ ...me, pingsLeft }));
      // An answer on the socket can overtake this reply.
      if (match) latestMatch.set({ ...match, person });
      else if (latestMatch.get()?.person.id !== person.id) markPing(cache, person.id, 'sent');
      cache.invalidateQueries({ queryKey: [...PERSON_KEY, person.id] });
    },
    onError(error) {
      // A refusal means that the pings ran out, or that one of the two is no longer on.
      if (error.refused)
        for (const queryKey of [ME_KEY, [...PERSON_KEY, person.id]]) cache.invalidateQueries({ queryKey });
    },
  });
}
