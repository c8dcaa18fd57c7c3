const WIDEST_METRES = 2 ** 18;

const cubeId = (i, j, k) => ((i & 255) << 16) | ((j & 255) << 8) | (k & 255);
const step = (km, sideMetres) => Math.floor((km * 1000) / sideMetres);
const cubeOf = ({ x, y, z }, side) => cubeId(step(x, side), step(y, side), step(z, side));

function partFor(parent, spot) {
  const sideMetres = parent.sideMetres / 2;
  const cube = cubeOf(spot, sideMetres);
  for (const part of parent.parts) if (part.cube === cube) return part;
  parent.parts.push(new parent.constructor({ cube, sideMetres, parent }));
  return parent.parts.at(-1);
}

function settle(person, region) {
  region.include(person);
  if (region.parts) return settle(person, partFor(region, person.spot));
  region.insert(person, region.indexOf(person));
  if (!region.isCrowded) return;

  region.parts = [];
  for (const each of region.takeAll()) settle(each, region);
}

/**
 * Where everyone is: an octree whose crowded cubes split in eight, so that a search can walk outward and pass over
 * a whole region that is too far or holds nobody suitable.
 */
export class Atlas {
  #widest = new Map();
  #Region;

  constructor(Region) {
    this.#Region = Region;
  }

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
    if (!this.#widest.has(cube)) {
      this.#widest.set(cube, new this.#Region({ cube, sideMetres: WIDEST_METRES, parent: null }));
    }
    settle(person, this.#widest.get(cube));
  }

  regionOf({ spot }) {
    let region = this.#widest.get(cubeOf(spot, WIDEST_METRES));
    while (region.parts) region = partFor(region, spot);
    return region;
  }

  remove(person) {
    let region = this.regionOf(person);
    region.remove(region.indexOf(person));

    // Everyone offers something, so a region that offers nothing is empty.
    for (; region.parent; region = region.parent) {
      const { parts } = region.parent;
      if (region.offers === 0) parts.splice(parts.indexOf(region), 1);
      region.parent.offers = parts.reduce((all, part) => all | part.offers, 0);
    }
    if (region.offers === 0) this.#widest.delete(region.cube);
  }
}
