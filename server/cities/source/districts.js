import { around } from 'geokdbush';

import { indexOfPoints } from './helpers.js';
import { distanceKm } from '../distance.js';

export function attachDistricts(places) {
  const cities = places.filter((place) => place.population >= 20000 && place.feature !== 'PPLX');
  const index = indexOfPoints(cities);
  for (const place of places.filter(({ feature }) => feature === 'PPLX')) {
    const cost = (city) =>
      distanceKm(place.lat, place.lon, city.lat, city.lon) / (0.25 * Math.sqrt(city.population / 1000));
    place.parent =
      around(index, place.lon, place.lat, 40, 40)
        .map((at) => cities[at])
        .filter((city) => city.country === place.country && city.population > 2 * place.population && cost(city) < 2)
        .sort((a, b) => cost(a) - cost(b))[0] ?? null;
  }
}
