import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useStore } from './useStore';
import { LocalAI } from '@/src/services/localAI';
import { activeDownloads } from '@/src/services/localAI/downloads';

const STORED_KEY = ['language', 'stored'];

/** How many `bytes` of models the device holds, measured again as downloads start and end. */
export function useStoredModels() {
  const cache = useQueryClient();
  const underWay = Object.keys(useStore(activeDownloads));
  const { data: bytes = 0 } = useQuery({
    queryKey: [...STORED_KEY, underWay],
    queryFn: LocalAI.storedBytes,
    staleTime: 0,
  });
  async function removeAll() {
    await LocalAI.removeDownloads();
    await cache.invalidateQueries({ queryKey: STORED_KEY });
  }
  return { bytes, removeAll };
}
