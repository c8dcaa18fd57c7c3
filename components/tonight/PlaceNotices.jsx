import { router } from 'expo-router';

import { Offer } from './Offer';
import { LocationPrompt } from '../location/LocationPrompt';
import { useMe, useProfileChange } from '@/hooks/useMe';
import { useStatus } from '@/hooks/useStatus';
import { toastError } from '@/src/services/toasts';
import { datesText } from '@/src/utils/time';

const STILL_THERE = "You stay visible in the area you last shared until you go off, and it can't follow you.";

function NewCity({ city, decline }) {
  const { profile } = useMe();
  const { mutate, isPending } = useProfileChange();
  const accept = () => mutate({ city: city.name, cityId: city.id }, { onError: toastError });
  return (
    <Offer
      icon="business-outline"
      title={`In ${city.name} now?`}
      message={`Your profile says ${profile.city}.`}
      yes={{ label: `Use ${city.name}`, busy: isPending, onPress: accept }}
      no={{ label: `Keep ${profile.city}`, onPress: decline }}
    />
  );
}

/** Everything that Tonight has to say about where the member is. */
export function PlaceNotices({ whereabouts, onGoOn }) {
  const { location, place, move, newCity, approximate, lookAgain } = whereabouts;
  const { trip, profile } = useMe();
  const { on, visible, endedBecause } = useStatus();
  const updateArea = () => place.mutate({}, { onError: toastError });
  const barred = location.problem && location.problem !== 'timedOut';
  // Mending the permission never goes on by itself. Only a try that timed out is taken up again.
  const retry = barred ? () => location.locate().then(lookAgain) : on ? updateArea : onGoOn;

  return (
    <>
      {trip && (
        <Offer
          icon="airplane-outline"
          title={`Travel Mode: ${trip.name}`}
          message={`Your feed is centred there, and you show as visiting ${datesText(trip)}.`}
        />
      )}
      {!visible && endedBecause === 'trip' && (
        <Offer
          icon="airplane-outline"
          color="warning"
          title="Travel Mode ended, so you went off"
          message="Nobody appears where they didn't choose to. Go on to be seen where you are."
        />
      )}
      <LocationPrompt location={location} onRetry={retry} reason={visible ? STILL_THERE : undefined} />
      {barred && !visible && (
        <Offer
          icon="calendar-outline"
          title={`You can still see plans in ${profile.city}`}
          yes={{ label: 'See plans', onPress: () => router.navigate('/plans') }}
          no={{ label: 'Change city', onPress: () => router.push('/edit-profile') }}
        />
      )}
      {move && (
        <Offer
          icon="navigate-outline"
          title={`You've moved about ${move.km} km`}
          message="You still show in the area where you went on."
          yes={{ label: 'Update my area', busy: place.isPending, onPress: updateArea }}
          no={{ label: 'Not now', onPress: move.decline }}
        />
      )}
      {newCity && !move && <NewCity {...newCity} />}
      {on && approximate && !trip && (
        <Offer
          icon="locate-outline"
          title="Your location is approximate"
          message="Distances may be out by a few kilometres. Allow precise location to sharpen them."
        />
      )}
    </>
  );
}
