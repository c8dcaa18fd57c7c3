import { joinObstacle } from '@tonight/rules/plans';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { useOffline } from '@/hooks/useOffline';
import { usePlanAction } from '@/hooks/usePlans';
import { OBSTACLE_LABELS } from '@/src/utils/plans';

function HostActions({ plan, act, offline }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label="Edit plan" disabled={offline} onPress={() => router.push(`/plans/${plan.id}/edit`)} />
      <Button small variant="danger" label="Cancel plan" disabled={offline} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title="Cancel this plan?"
        message="Everyone who joined will see that it's cancelled. This can't be undone."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it"
        onConfirm={() => act.mutateAsync('cancel')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function PlanActions({ plan, now }) {
  const offline = useOffline();
  const act = usePlanAction(plan.id);
  const obstacle = joinObstacle(plan, now);
  const finished = obstacle === 'cancelled' || obstacle === 'past';
  if (plan.role === 'host' && !finished) return <HostActions plan={plan} act={act} offline={offline} />;

  const canLeave = plan.role === 'guest' && obstacle !== 'past';
  const problem = act.error?.code === 'plan_full' ? 'Someone just took the last spot.' : act.error?.message;
  return (
    <>
      <ErrorText>{problem}</ErrorText>
      {!canLeave && !obstacle && (
        <Text variant="small" centred>
          {offline
            ? "You can join once you're back online."
            : 'Anyone who can see this plan will see that you’re going.'}
        </Text>
      )}
      <Button
        label={canLeave ? 'Leave' : (OBSTACLE_LABELS[obstacle] ?? 'Join')}
        variant={canLeave ? 'outlined' : 'primary'}
        busy={act.isPending}
        disabled={offline || (!canLeave && Boolean(obstacle))}
        onPress={() => act.mutate(canLeave ? 'leave' : 'join')}
      />
    </>
  );
}
