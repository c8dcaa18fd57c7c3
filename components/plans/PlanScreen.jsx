import { router, useLocalSearchParams } from 'expo-router';

import { PlanActions } from './PlanActions';
import { PlanFacts } from './PlanCard';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { goBack } from '../ScreenHeader';
import { SectionLabel } from '../SectionLabel';
import { StaleNote } from '../StaleNote';
import { PlanGone } from './PlanGone';
import { PlaceMap } from '../maps/PlaceMap';
import { SafetyActions } from '../safety/SafetyActions';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useForgetPlan, usePlan } from '@/hooks/usePlans';

function Attendees({ plan }) {
  const me = useMe();
  const sharesPlan = Boolean(plan.role) && ['open', 'full'].includes(plan.state);
  return (
    <Card>
      <SectionLabel label="Going" count={`${plan.capacity - plan.spotsLeft} of ${plan.capacity}`} />
      {plan.attendees.map(({ id, firstName, photoUrl }) => (
        <ListRow
          key={id}
          leading={<Avatar url={photoUrl} size={44} />}
          title={id === me.id ? 'You' : firstName}
          subtitle={id === plan.host.id && 'Host'}
          onPress={sharesPlan && id !== me.id ? () => router.push(`/people/${id}`) : undefined}
        />
      ))}
    </Card>
  );
}

export function PlanScreen() {
  const { id } = useLocalSearchParams();
  const query = usePlan(id);
  const now = useNow();
  const forgetPlan = useForgetPlan();

  function leaveScreen() {
    forgetPlan(id);
    goBack('/plans');
  }

  const footer = query.data && !query.error?.refused && <PlanActions plan={query.data} now={now} />;
  return (
    <Screen title="Plan" back="/plans" footer={footer}>
      <Loaded query={query} gone={<PlanGone />}>
        {(plan) => (
          <>
            <StaleNote query={query} />
            <PlanFacts large plan={plan} now={now} />
            <PlaceMap name={plan.placeName} pin={plan} />
            <Attendees plan={plan} />
            {plan.role !== 'host' && (
              <SafetyActions targetType="plan" targetId={plan.id} person={plan.host} onDone={leaveScreen} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
