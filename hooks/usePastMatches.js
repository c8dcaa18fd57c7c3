import { usePagedList } from './usePagedList';
import { fetchPastMatches } from '@/src/api/safety';

export const usePastMatches = () =>
  usePagedList({ queryKey: ['pastMatches'], fetchPage: fetchPastMatches, field: 'people' });
