import { router } from 'expo-router';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function PlanGone() {
  return (
    <EmptyState icon="calendar-outline" title="This plan isn't available." message="It may have been taken down.">
      <Button label="See other plans" variant="outlined" onPress={() => router.dismissTo('/plans')} />
    </EmptyState>
  );
}
