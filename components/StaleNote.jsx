import { Text } from './Text';
import { useOffline } from '@/hooks/useOffline';

/** Marks what is on screen as old, while offline or after a refresh that failed. */
export function StaleNote({ query }) {
  const offline = useOffline();
  if (query.data === undefined || !(offline || query.isError)) return null;
  return (
    <Text role="status" variant="label" color="warning">
      This is a saved copy and may be out of date.
    </Text>
  );
}
