// A landmark is a point that pulls the ground around it towards a town: the town's own centre, a district's or a
// postal area's. The weights were fitted together with the fall-off in locate.js; docs/cities.md has the method.
import { kmBetween } from '@tonight/rules/grid';

import { isSection } from './districts.js';
import { groupBy, indexOfPoints } from './helpers.js';
import { municipalityOf } from './metros.js';

const LARGE_TOWN = 20_000;
const FARTHEST_SEAT_KM = 15;

const weightOfSize = ({ population }) => (population + 500) ** 1.5;
// Grows slowly with the town, so that a great city's outskirts don't drown the town next door.
const weightOfPartOf = ({ population }) => 5000 * Math.sqrt(population + 100);
const weightOfDistrict = (district) => weightOfSize(district) + weightOfPartOf(district.parent);

function weightOfTown(town, withPostOffice) {
  if (isSection(town)) return weightOfSize(town) / 15;
  // Americans seldom say that they are in a small place that no address names.
  const unaddressed = town.country === 'US' && !withPostOffice.has(town);
  return weightOfSize(town) / (!unaddressed ? 1 : town.population > 25_000 ? 30 : 1000);
}

/** The seat of each village's municipality, whose name its addresses often bear. */
function seatsOfVillages(towns) {
  const seats = new Map();
  for (const members of groupBy(towns.filter(municipalityOf), municipalityOf).values()) {
    const seat = members.find(({ feature }) => /^PPL[AC]/.test(feature)) ?? members[0];
    for (const village of members) if (kmBetween(village, seat) < FARTHEST_SEAT_KM) seats.set(village, seat);
  }
  return seats;
}

/** Two layers, so that a city's centre is still heard where hundreds of small places are nearer. */
export function buildLandmarks(places, postalAreas, { countyOf, positionOf }) {
  const towns = places.filter(({ parent, postalOnly }) => !parent && !postalOnly);
  const districts = places.filter(({ parent }) => parent);
  const withPostOffice = new Set(postalAreas.map(({ place }) => place));
  const seats = seatsOfVillages(towns);

  const ofTown = (town) => ({ at: town, town, seat: seats.get(town), weight: weightOfTown(town, withPostOffice) });
  const ofDistrict = (district) => ({ at: district, town: district.parent, weight: weightOfDistrict(district) });
  const ofPostalArea = (at) => ({ at, town: at.place.parent ?? at.place, weight: weightOfPartOf(at.place) });
  const layer = (landmarks) => ({
    index: indexOfPoints(landmarks.map(({ at }) => at)).data,
    lat: new Float32Array(landmarks.map(({ at }) => at.lat)),
    lon: new Float32Array(landmarks.map(({ at }) => at.lon)),
    county: new Uint16Array(landmarks.map(({ at }) => countyOf(at))),
    weight: new Float32Array(landmarks.map(({ weight }) => weight)),
    town: new Uint32Array(landmarks.map(({ town }) => positionOf(town))),
    seat: new Uint32Array(landmarks.map(({ town, seat = town }) => positionOf(seat))),
  });

  return {
    large: layer(towns.filter(({ population }) => population >= LARGE_TOWN).map(ofTown)),
    small: layer([
      ...towns.filter(({ population }) => population < LARGE_TOWN).map(ofTown),
      ...districts.map(ofDistrict),
      ...postalAreas.map(ofPostalArea),
    ]),
  };
}
