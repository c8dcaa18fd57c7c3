import { Region } from './region.js';

const WIDEST_METRES = 2 ** 18;
export const MOST_IN_A_REGION = 160;

const cubeId = (i, j, k) => ((i & 255) << 16) | ((j & 255) << 8) | (k & 255);
const step = (km, sideMetres) => Math.floor((km * 1000) / sideMetres);
const cubeOf = ({ x, y, z }, side) => cubeId(step(x, side), step(y, side), step(z, side));
const cellsDiffer = ({ people }) => people[0].spot.cell !== people.at(-1).spot.cell;

function partFor(region, spot) {
  const sideMetres = region.sideMetres / 2;
  const cube = cubeOf(spot, sideMetres);
  if (!region.parts.some((part) => part.cube === cube)) region.parts.push(new Region(cube, sideMetres, region));
  return region.parts.find((part) => part.cube === cube);
}

function settle(person, region) {
  region.include(person);
  if (region.parts) return settle(person, partFor(region, person.spot));
  region.insert(person);
  if (region.people.length <= MOST_IN_A_REGION || !cellsDiffer(region)) return;

  const { people } = region;
  Object.assign(region, { parts: [], people: [], records: [] });
  for (const each of people) settle(each, region);
}

/**
 * Where everyone is: an octree whose crowded cubes split in eight, so that a search can walk outward and pass over
 * a whole region that is too far or holds nobody suitable.
 */
export class Atlas {
  #widest = new Map();

  /** The widest regions that may hold anyone within `km` of a point. */
  regionsAround({ x, y, z }, km) {
    const regions = [];
    for (let i = step(x - km, WIDEST_METRES); i <= step(x + km, WIDEST_METRES); i++) {
      for (let j = step(y - km, WIDEST_METRES); j <= step(y + km, WIDEST_METRES); j++) {
        for (let k = step(z - km, WIDEST_METRES); k <= step(z + km, WIDEST_METRES); k++) {
          const region = this.#widest.get(cubeId(i, j, k));
          if (region) regions.push(region);
        }
      }
    }
    return regions;
  }

  add(person) {
    const cube = cubeOf(person.spot, WIDEST_METRES);
    if (!this.#widest.has(cube)) this.#widest.set(cube, new Region(cube, WIDEST_METRES, null));
    settle(person, this.#widest.get(cube));
  }

  remove(person) {
    let region = this.#widest.get(cubeOf(person.spot, WIDEST_METRES));
    while (region.parts) region = partFor(region, person.spot);
    region.remove(person);

    // Everyone offers something, so a region that offers nothing is empty.
    for (; region.parent; region = region.parent) {
      const { parts } = region.parent;
      if (region.offers === 0) parts.splice(parts.indexOf(region), 1);
      region.parent.offers = parts.reduce((all, part) => all | part.offers, 0);
    }
    if (region.offers === 0) this.#widest.delete(region.cube);
  }
}
