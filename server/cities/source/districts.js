import { kmBetween } from '@tonight/rules/grid';
import { around } from 'geokdbush';

import { groupBy, indexOfPoints } from './helpers.js';
import { METROS, municipalityOf } from './metros.js';

const SMALLEST_PARENT = 20_000;
const LARGEST_DISTRICT = 1_000_000;
const FARTHEST_PARENT_KM = 40;
const SEATS = new Set(['PPLC', 'PPLA']);
// Here a town beside a great city is a municipality of its own, and its people say so.
const TOWNS_STAND_ALONE = new Set(['US', 'CA', 'BR']);

export const isSection = ({ feature }) => feature === 'PPLX';

/** About how far a town of this size stretches from its centre. */
const reachKm = ({ population }) => 0.25 * Math.sqrt(population / 1000);

const codesAgree = (a, b) => a.admin.every((code, level) => !code || !b.admin[level] || code === b.admin[level]);
const sameRegion = (a, b) => !a.admin[0] || !b.admin[0] || a.admin[0] === b.admin[0];

function isPartOf(place, city, reaches) {
  if (city.country !== place.country || city.population < 2 * place.population || !sameRegion(place, city))
    return false;
  const [own, cities] = [municipalityOf(place), municipalityOf(city)];
  if (own && own === cities) return reaches < (isSection(place) ? 4 : 2);
  // In Australia a city is many municipalities.
  if (own && cities && place.country !== 'AU') return isSection(place) && reaches < 1;
  if (isSection(place)) return reaches < 2;
  return (
    reaches < 1 &&
    city.population >= 1_000_000 &&
    place.population < 100_000 &&
    !TOWNS_STAND_ALONE.has(place.country) &&
    (place.country === 'AU' || codesAgree(place, city))
  );
}

function attachToMetros(places) {
  const byCountry = groupBy(places, ({ country }) => country);
  return Object.entries(METROS).map(([label, [codes, withinKm = Infinity]]) => {
    const inCountry = byCountry.get(label.slice(0, 2));
    const metro = inCountry.find(({ name }) => name === label.slice(3));
    if (!metro) throw new Error(`GeoNames has no ${label}`);
    for (const place of inCountry) {
      const inside = codes.some((code) => !code || `${place.admin.join('.')}.`.startsWith(`${code}.`));
      if (inside && place !== metro && kmBetween(place, metro) <= withinKm) place.parent = metro;
    }
    return metro;
  });
}

/** Sets `parent` on each place that locals count as part of a city. `places` come largest first. */
export function attachDistricts(places) {
  const metros = new Set(attachToMetros(places));
  const cities = places.filter((place) => place.population >= SMALLEST_PARENT && !isSection(place));
  const index = indexOfPoints(cities);
  for (const place of places) {
    if (place.parent || metros.has(place) || SEATS.has(place.feature) || place.population > LARGEST_DISTRICT) continue;
    const [closest] = around(index, place.lon, place.lat, Infinity, FARTHEST_PARENT_KM)
      .map((at) => ({ city: cities[at], reaches: kmBetween(place, cities[at]) / reachKm(cities[at]) }))
      .filter(({ city, reaches }) => reaches < 4 && isPartOf(place, city, reaches))
      .sort((a, b) => a.reaches - b.reaches);
    if (closest) place.parent = closest.city.parent ?? closest.city;
  }
}
