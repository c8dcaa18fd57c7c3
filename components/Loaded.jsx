import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/**
 * Calls `children(data)` once a query has data. Cached data outlasts a lost connection, but not a refusal.
 * `gone` is shown for something that doesn't exist, where trying again wouldn't help.
 */
export function Loaded({ query, skeleton = <Skeleton count={3} />, gone, children }) {
  if (query.data !== undefined && !query.error?.refused) return children(query.data);
  if (gone && query.error?.status === 404) return gone;
  if (query.error) return <ErrorState error={query.error} busy={query.isFetching} onRetry={query.refetch} />;
  return skeleton;
}
