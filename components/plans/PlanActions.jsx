import { joinObstacle } from '@tonight/rules/plans';
import { router } from 'expo-router';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorText } from '../ErrorText';
import { OfflineNote } from '../OfflineNote';
import { Text } from '../Text';
import { CancelPlanButton } from './CancelPlanButton';
import { useOffline } from '@/hooks/useOffline';
import { usePlanAction } from '@/hooks/usePlans';
import { OBSTACLE_LABELS } from '@/src/utils/plans';

function HostActions({ plan, act, offline }) {
  return (
    <>
      <OfflineNote action="change this plan" />
      <ButtonRow>
        <CancelPlanButton act={act} />
        <Button label="Edit plan" disabled={offline} onPress={() => router.push(`/plans/${plan.id}/edit`)} />
      </ButtonRow>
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
      {(canLeave || !obstacle) && <OfflineNote action={canLeave ? 'leave' : 'join'} />}
      {!canLeave && !obstacle && !offline && (
        <Text variant="small" centred>
          Anyone who can see this plan will see that you’re going.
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
