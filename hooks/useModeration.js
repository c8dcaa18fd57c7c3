import { useQueryClient } from '@tanstack/react-query';

import { usePagedList } from './usePagedList';
import { decideReport, endSuspension, fetchQueue, fetchSuspensions } from '@/src/api/moderation';

const KEY = 'moderation';
// A moderator's own blocks hide no report, and evidence isn't kept once the screen is closed.
const SHARED = { meta: { showsHidden: true }, gcTime: 0 };

export const useReportQueue = () =>
  usePagedList({ queryKey: [KEY, 'reports'], fetchPage: fetchQueue, field: 'reports', ...SHARED });

export const useSuspensions = () =>
  usePagedList({ queryKey: [KEY, 'suspensions'], fetchPage: fetchSuspensions, field: 'people', ...SHARED });

/** Each rereads the lists even after a refusal, which usually means that another moderator was first. */
export function useVerdicts() {
  const cache = useQueryClient();
  const refresh = () => cache.invalidateQueries({ queryKey: [KEY] });
  return {
    refresh,
    decide: (id, action) => decideReport(id, action).finally(refresh),
    reinstate: (id) => endSuspension(id).finally(refresh),
  };
}
