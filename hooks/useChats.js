import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchHistory, fetchInbox, fetchThread } from '@/src/api/chat';
import { chatsIn } from '@/src/utils/chatPages';

export const CHAT_KEYS = {
  all: ['chat'],
  inbox: ['chat', 'inbox'],
  thread: (id) => ['chat', 'thread', id],
  histories: ['chat', 'history'],
  history: (id) => ['chat', 'history', id],
};

const PAGED = { initialPageParam: null, getNextPageParam: (page) => page.nextCursor, meta: { persist: true } };

/** Changes the cached replies under a key. A read that is on its way may predate the change, so it gets it too. */
export function amend(cache, queryKey, change) {
  for (const query of cache.getQueryCache().findAll({ queryKey })) {
    const apply = () => {
      const before = cache.getQueryData(query.queryKey);
      const after = before && change(before);
      if (after !== before) cache.setQueryData(query.queryKey, after);
    };
    apply();
    if (query.state.fetchStatus === 'fetching') query.promise.then(apply, apply);
  }
}

export function useInbox() {
  return useInfiniteQuery({ ...PAGED, queryKey: CHAT_KEYS.inbox, queryFn: ({ pageParam }) => fetchInbox(pageParam) });
}

/** The chat's title and person; null once it is closed to this member. The list's copy lets it open at once. */
export function useThread(id) {
  const cache = useQueryClient();
  return useQuery({
    queryKey: CHAT_KEYS.thread(id),
    queryFn: () => fetchThread(id),
    initialData: () => chatsIn(cache.getQueryData(CHAT_KEYS.inbox)).find((chat) => chat.id === id),
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useThreadHistory(id) {
  const cache = useQueryClient();
  // Only the newest page is kept, so that the next opening is as quick however far back this one went.
  useEffect(() => {
    const newestPage = ({ pages, pageParams }) => ({ pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) });
    return () => amend(cache, CHAT_KEYS.history(id), newestPage);
  }, [cache, id]);
  return useInfiniteQuery({
    ...PAGED,
    queryKey: CHAT_KEYS.history(id),
    queryFn: ({ pageParam }) => fetchHistory(id, pageParam),
    staleTime: 0,
  });
}
