import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, title = "That didn't load", onRetry, busy, style }) {
  const icon = error?.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState icon={icon} title={title} message={error?.message} style={style}>
      {onRetry && <Button label="Try again" variant="outlined" busy={busy} onPress={() => onRetry()} />}
    </EmptyState>
  );
}
