import { useState } from 'react';

import { CityField } from '../city/CityField';
import { PlaceMap } from '../maps/PlaceMap';

/** `value` is the pin. Picking a town or district puts it at that centre; it never starts at the member's position. */
export function PlaceField({ value, onChange, error }) {
  const [area, setArea] = useState(null);
  const [centre, setCentre] = useState(value);

  function search(place) {
    setArea(place);
    if (!place.id) return;
    const point = { lat: place.lat, lon: place.lon };
    setCentre(point);
    onChange(point);
  }

  return (
    <>
      <CityField
        knownOnly
        districts
        label="Town or district"
        placeholder={value ? 'Search to move the pin' : 'Search for a place'}
        value={area}
        near={centre ?? undefined}
        error={error}
        onChange={search}
      />
      {value && <PlaceMap name="the meeting place" centre={centre} pin={value} onPin={onChange} />}
    </>
  );
}
