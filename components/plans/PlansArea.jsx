import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { CityField } from '../city/CityField';
import { LocationPrompt } from '../location/LocationPrompt';
import { useLocation } from '@/hooks/useLocation';

function CityChoice({ onCity }) {
  const location = useLocation();
  const [typed, setTyped] = useState(null);
  const findMe = async () => (await location.locate()) && onCity(null);
  return (
    <>
      <CityField knownOnly label="City" value={typed} onChange={(city) => (city.id ? onCity(city) : setTyped(city))} />
      {!location.problem && (
        <Button
          small
          variant="outlined"
          icon="navigate-outline"
          label="Use my location"
          busy={location.locating}
          onPress={findMe}
        />
      )}
      <LocationPrompt
        location={location}
        onRetry={findMe}
        offerStandIn={false}
        reason="You can still browse by city."
      />
    </>
  );
}

function areaText({ centre, radiusKm }) {
  if (!centre) return { title: 'Choose a city', subtitle: 'Or use your location' };
  const subtitle = { trip: 'Travel Mode', city: 'From the city centre', position: 'From your rough position' };
  return { title: `Within ${radiusKm} km of ${centre.name ?? 'you'}`, subtitle: subtitle[centre.kind] };
}

/** Says where the list is centred, and changes that. `onCity(null)` goes back to the device's position. */
export function PlansArea({ page, onCity }) {
  const [choosing, setChoosing] = useState(false);
  const travelling = page?.centre?.kind === 'trip';

  function choose(city) {
    setChoosing(false);
    onCity(city);
  }

  return (
    <>
      <ListRow
        icon={travelling ? 'airplane-outline' : 'location-outline'}
        {...(page ? areaText(page) : { title: 'Plans nearby', subtitle: 'Choose where' })}
        onPress={() => (travelling ? router.push('/travel') : setChoosing(true))}
      />
      <Sheet visible={choosing} title="Where to look" onClose={() => setChoosing(false)}>
        <CityChoice onCity={choose} />
      </Sheet>
    </>
  );
}
