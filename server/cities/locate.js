import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import { zonesAt } from './zones.js';

const TOWNS_NAMED = 3;
const FARTHEST_KM = 100;
const LANDMARKS_HEARD = { small: 12, large: 5 };
const ACROSS_COUNTY_LINE = 0.1;

// Steep, so that the landmarks next door decide. The half kilometre keeps one from winning just by being underfoot.
function fallOff(km) {
  const squared = (km + 0.5) * (km + 0.5);
  return 1 / (squared * squared * squared);
}

/** By the even-odd rule, over rings of longitudes and latitudes in turn. */
function encloses(rings, { lat, lon }) {
  let inside = false;
  for (const ring of rings) {
    for (let at = 2; at < ring.length; at += 2) {
      if (ring[at + 1] > lat === ring[at - 1] > lat) continue;
      const along = (lat - ring[at + 1]) / (ring[at - 1] - ring[at + 1]);
      if (lon < ring[at] + along * (ring[at - 2] - ring[at])) inside = !inside;
    }
  }
  return inside;
}

/** Gives a function from a point to the places that a local would most likely name there, best first. */
export function createLocator({ places, areas, zoneCountries, counties, landmarks }) {
  const layers = Object.entries(landmarks).map(([size, layer]) => ({
    ...layer,
    index: KDBush.from(new Uint8Array(layer.index).buffer),
    heard: LANDMARKS_HEARD[size],
  }));

  function landmarksAround(point) {
    // The open sea is in no country, and any shore will do.
    const countries = zonesAt(point).flatMap((zone) => zoneCountries[zone] ?? []);
    const isAtHome = (town) => !countries.length || countries.includes(areas[places.area[town]].country);
    const found = [];
    for (const { index, heard, lat, lon, town, seat, county, weight } of layers) {
      for (const at of around(index, point.lon, point.lat, heard, FARTHEST_KM, (near) => isAtHome(town[near]))) {
        const pull = weight[at] * fallOff(distance(point.lon, point.lat, lon[at], lat[at]));
        found.push({ town: town[at], seat: seat[at], county: county[at], pull });
      }
    }
    return found;
  }

  return function townsAt(point) {
    const nearby = landmarksAround(point);
    const ownCounty = [...new Set(nearby.map(({ county }) => county))].find((county) =>
      encloses(counties.get(county) ?? [], point),
    );

    const pulls = new Map();
    for (const { town, seat, county, pull } of nearby) {
      const half = (pull / 2) * (ownCounty && county && county !== ownCounty ? ACROSS_COUNTY_LINE : 1);
      pulls.set(town, (pulls.get(town) ?? 0) + half);
      pulls.set(seat, (pulls.get(seat) ?? 0) + half);
    }
    return [...pulls.keys()].sort((a, b) => pulls.get(b) - pulls.get(a)).slice(0, TOWNS_NAMED);
  };
}
