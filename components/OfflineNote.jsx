import { Text } from './Text';
import { useOffline } from '@/hooks/useOffline';

/** Says why the buttons beside it are off. `action` completes "You can …". */
export function OfflineNote({ action, ...text }) {
  if (!useOffline()) return null;
  return <Text variant="small" centred {...text}>{`You can ${action} once you're back online.`}</Text>;
}
