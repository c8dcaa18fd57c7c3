import { useQueryClient } from '@tanstack/react-query';

import { usePagedList } from './usePagedList';
import { fetchBlocks, removeBlock } from '@/src/api/safety';

const BLOCKS_KEY = ['blocks'];

export function useBlockedList() {
  const cache = useQueryClient();
  const list = usePagedList({
    queryKey: BLOCKS_KEY,
    fetchPage: fetchBlocks,
    field: 'people',
    meta: { showsHidden: true },
  });

  async function unblock(id) {
    await removeBlock(id);
    // They may be back on any screen, but only this list is worth waiting for.
    cache.invalidateQueries();
    await list.refetch({ cancelRefetch: false });
  }
  return { list, unblock };
}
