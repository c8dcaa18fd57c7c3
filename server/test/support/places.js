import { EARTH_RADIUS_KM } from '@tonight/rules/grid';

export const LISBON = { lat: 38.7139, lon: -9.1394 };

export function kmNorthOf({ lat, lon }, km) {
  return { lat: lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI), lon };
}

let used = 0;
/** A point hundreds of kilometres from any given before, so that tests sharing a server don't see each other. */
export function freshPlace() {
  used += 1;
  return { lat: -50 + 5 * Math.floor(used / 60), lon: -175 + 5.5 * (used % 60) };
}
