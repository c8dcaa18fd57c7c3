import { TIERS } from '@tonight/rules/tiers';
import { router } from 'expo-router';
import { useState } from 'react';

import { TripForm } from './TripForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { useEndTrip } from '@/hooks/useTrip';
import { datesText } from '@/src/utils/time';

function CurrentTrip({ trip, on }) {
  const offline = useOffline();
  const end = useEndTrip();
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <ListRow icon="airplane" title={`Visiting ${trip.name}`} subtitle={datesText(trip)} />
      <Button small label={`See who's out in ${trip.name}`} onPress={() => router.dismissTo('/')} />
      <Button small variant="danger" label="End Travel Mode" disabled={offline} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title="End Travel Mode?"
        message={`Your feed and plans return to where you are.${on ? " You're on, so people near you will see you." : ''}`}
        confirmLabel="Yes, end it"
        onConfirm={() => end.mutateAsync()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

export function TravelScreen() {
  const { tier, trip, status } = useMe();
  return (
    <Screen title="Travel Mode" back="/you">
      {TIERS[tier].travel ? (
        <>
          {trip ? (
            <CurrentTrip trip={trip} on={status.active} />
          ) : (
            <Text>{"Set a city before you arrive, and see who's out and what's planned there."}</Text>
          )}
          {trip && <SectionLabel label="Change your trip" />}
          <TripForm trip={trip} />
        </>
      ) : (
        <EmptyState
          icon="airplane-outline"
          title="See a city before you arrive"
          message="Travel Mode comes with Gold and Platinum Black."
        >
          <Button label="Compare tiers" onPress={() => router.push('/subscription')} />
        </EmptyState>
      )}
    </Screen>
  );
}
