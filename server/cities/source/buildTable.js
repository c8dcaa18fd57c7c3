import { readAreas } from './areas.js';
import { readBorders } from './borders.js';
import { readCounties } from './counties.js';
import { attachDistricts } from './districts.js';
import { readPlaces } from './geonames.js';
import { buildLandmarks } from './landmarks.js';
import { readPostalAreas } from './postalTowns.js';
import { buildSearchKeys } from './searchKeys.js';
import { packTexts } from '../packedTexts.js';

/** All that look-up and search need, as columns: a place is its position in them. */
export function buildTable() {
  const known = readPlaces();
  const { postalAreas, postalTowns } = readPostalAreas(known);
  const places = [...known, ...postalTowns];
  const { outlines, countyOf } = readCounties();
  attachDistricts(places);
  const { areas, areaOf } = readAreas(places);
  const zones = [...new Set(places.map(({ zone }) => zone))];
  const positions = new Map(places.map((place, position) => [place, position]));
  const column = (Type, valueOf) => new Type(places.map(valueOf));

  return {
    areas,
    zones,
    borders: readBorders(known),
    places: {
      id: column(Uint32Array, ({ id }) => id),
      name: packTexts(places.map(({ name }) => name)),
      lat: column(Float32Array, ({ lat }) => lat),
      lon: column(Float32Array, ({ lon }) => lon),
      area: column(Uint16Array, areaOf),
      zone: column(Uint16Array, ({ zone }) => zones.indexOf(zone)),
      town: column(Uint32Array, (place) => positions.get(place.parent ?? place)),
    },
    counties: outlines,
    landmarks: buildLandmarks(places, postalAreas, { countyOf, positionOf: (place) => positions.get(place) }),
    keys: buildSearchKeys(places),
  };
}
