import { useInfiniteQuery } from '@tanstack/react-query';

/** For a list that is scrolled to its end. After a failure, only the member asks again. */
export const askNextPage = (list) => list.hasNextPage && !list.isFetching && !list.isError && list.fetchNextPage();

/** A list that the server pages by cursor. `data` is every loaded item of each reply's `field`. */
export function usePagedList({ fetchPage, field, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // An item can move to a later page between two reads.
    select: ({ pages }) => [...new Map(pages.flatMap((page) => page[field].map((item) => [item.id, item]))).values()],
    staleTime: 0,
    ...options,
  });
}
