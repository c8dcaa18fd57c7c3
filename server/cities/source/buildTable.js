import { readAreas } from './areas.js';
import { attachDistricts } from './districts.js';
import { readPlaces } from './geonames.js';
import { indexOfPoints } from './helpers.js';
import { buildSearchKeys } from './searchKeys.js';
import { countriesByZone } from './zoneCountries.js';
import { packTexts } from '../packedTexts.js';

/** All that look-up and search need, as columns: a place is its position in them. */
export function buildTable() {
  const places = readPlaces();
  attachDistricts(places);
  const { areas, areaOf } = readAreas(places);
  const zones = [...new Set(places.map(({ zone }) => zone))];
  const positions = new Map(places.map((place, position) => [place, position]));
  const column = (Type, valueOf) => new Type(places.map(valueOf));

  return {
    areas,
    zones,
    zoneCountries: countriesByZone(places),
    places: {
      id: column(Uint32Array, ({ id }) => id),
      name: packTexts(places.map(({ name }) => name)),
      lat: column(Float32Array, ({ lat }) => lat),
      lon: column(Float32Array, ({ lon }) => lon),
      population: column(Uint32Array, ({ population }) => population),
      area: column(Uint16Array, areaOf),
      zone: column(Uint16Array, ({ zone }) => zones.indexOf(zone)),
      town: column(Uint32Array, (place) => positions.get(place.parent ?? place)),
    },
    spatial: new Uint8Array(indexOfPoints(places).data),
    keys: buildSearchKeys(places),
  };
}
