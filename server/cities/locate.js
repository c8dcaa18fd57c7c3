import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { distanceKm } from './distance.js';
import { zonesAt } from './zones.js';

export function createLocator({ places, areas, zoneCountries, spatial }) {
  const index = KDBush.from(new Uint8Array(spatial).buffer);
  return function townsAt(point) {
    const countries = zonesAt(point).flatMap((zone) => zoneCountries[zone] ?? []);
    const inCountry = (place) => !countries.length || countries.includes(areas[places.area[place]].country);
    const cost = (place) =>
      (distanceKm(point.lat, point.lon, places.lat[place], places.lon[place]) + 0.5) /
      Math.max(places.population[place], places.population[places.town[place]] / 10, 500) ** 0.33;
    const ranked = around(index, point.lon, point.lat, 40, 100, inCountry).sort((a, b) => cost(a) - cost(b));
    return [...new Set(ranked.map((place) => places.town[place]))].slice(0, 3);
  };
}
