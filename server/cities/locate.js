import { EARTH_RADIUS_KM } from '@tonight/rules/grid';
import KDBush from 'kdbush';

import { encloses, tileOf } from './outlines.js';
import { zonesAt } from './zones.js';

const TOWNS_NAMED = 3;
const FARTHEST_KM = 100;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
// Each layer is searched ever wider, until it has given enough landmarks.
const SEARCHES = {
  small: { enough: 8, withinKm: [6, 12, 25, 50, FARTHEST_KM] },
  large: { enough: 3, withinKm: [25, 50, FARTHEST_KM] },
};
const ACROSS_COUNTY_LINE = 0.1;

// Steep, so that the landmarks next door decide. The half kilometre keeps one from winning just by being underfoot.
function fallOff(km) {
  const squared = (km + 0.5) * (km + 0.5);
  return 1 / (squared * squared * squared);
}

/**
 * A layer's nearby landmarks that are `wanted`, with their distances, taking the ground as flat. Not geokdbush's
 * `around`, which reads the whole world when its filter passes too few, as on a small island.
 */
function nearestIn({ index, lat, lon, enough, withinKm }, point, wanted) {
  const squeeze = Math.cos((point.lat * Math.PI) / 180);
  let found;
  for (const limitKm of withinKm) {
    const tall = limitKm / KM_PER_DEGREE;
    const wide = Math.min(180, tall / squeeze);
    const overDateLine = Math.abs(point.lon) + wide > 180;
    found = [];
    for (const centre of overDateLine ? [point.lon, point.lon - Math.sign(point.lon) * 360] : [point.lon]) {
      for (const at of index.range(centre - wide, point.lat - tall, centre + wide, point.lat + tall)) {
        const km = KM_PER_DEGREE * Math.sqrt(((lon[at] - centre) * squeeze) ** 2 + (lat[at] - point.lat) ** 2);
        if (km <= limitKm && wanted(at)) found.push({ at, km });
      }
    }
    if (found.length >= enough) break;
  }
  return found;
}

function countriesAt(point, { tiles, depth, zoneCountries }) {
  const parts = tiles.get(tileOf(point, depth));
  if (!parts) return zonesAt(point).flatMap((zone) => zoneCountries[zone] ?? []);
  return parts.filter(({ outline }) => !outline || encloses(outline, point)).flatMap(({ countries }) => countries);
}

/** Gives a function from a point to the places that a local would most likely name there, best first. */
export function createLocator({ places, areas, borders, counties, landmarks }) {
  const layers = Object.entries(landmarks).map(([size, layer]) => ({
    ...layer,
    index: KDBush.from(layer.index),
    ...SEARCHES[size],
  }));

  function landmarksAround(point) {
    // The open sea is in no country, and any shore will do.
    const countries = countriesAt(point, borders);
    const isAtHome = (town) => !countries.length || countries.includes(areas[places.area[town]].country);
    const found = [];
    for (const layer of layers) {
      const { town, seat, county, weight } = layer;
      for (const { at, km } of nearestIn(layer, point, (near) => isAtHome(town[near]))) {
        found.push({ town: town[at], seat: seat[at], county: county[at], pull: weight[at] * fallOff(km) });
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
