import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Calls `children(data)` once a query has data. Cached data outlasts a lost connection, but not a refusal. */
export function Loaded({ query, skeleton = <Skeleton count={3} />, children }) {
  if (query.data !== undefined && !query.error?.refused) return children(query.data);
  if (query.error) return <ErrorState error={query.error} busy={query.isFetching} onRetry={query.refetch} />;
  return skeleton;
}
