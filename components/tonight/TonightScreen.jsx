import { useState } from 'react';

import { LiveFeed } from './LiveFeed';
import { PlaceNotices } from './PlaceNotices';
import { StatusHero } from './StatusHero';
import { TopBar } from './TopBar';
import { Screen } from '../Screen';
import { useInFront } from '@/hooks/useInFront';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { serverNow } from '@/src/api/clock';

const NO_PLAN = { endsAt: null, note: '' };

export function TonightScreen() {
  const inFront = useInFront();
  const whereabouts = useWhereabouts(inFront);
  const [plan, setPlan] = useState(NO_PLAN);
  const { place } = whereabouts;

  function goOn() {
    const endsAt = plan.endsAt > serverNow() ? new Date(plan.endsAt) : undefined;
    place.mutate({ active: true, endsAt, note: plan.note }, { onSuccess: (status) => status && setPlan(NO_PLAN) });
  }

  return (
    <Screen scroll={false} wide>
      <LiveFeed
        inFront={inFront}
        onRefresh={whereabouts.lookAgain}
        bar={<TopBar plannedNote={plan.note} />}
        hero={<StatusHero plan={plan} onPlan={setPlan} onGoOn={goOn} place={place} />}
        notices={<PlaceNotices whereabouts={whereabouts} onGoOn={goOn} />}
      />
    </Screen>
  );
}
