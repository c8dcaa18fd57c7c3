import { destination } from '@tonight/rules/grid';

export const LISBON = { lat: 38.7139, lon: -9.1394 };

export const kmNorthOf = (point, km) => destination(point, km, 0);

let used = 0;
/** A point hundreds of kilometres from any given before, so that tests sharing a server don't see each other. */
export function freshPlace() {
  used += 1;
  return { lat: -50 + 5 * Math.floor(used / 60), lon: -175 + 5.5 * (used % 60) };
}
