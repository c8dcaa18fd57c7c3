import { scatter } from './person.js';

// Reading one object per person would make a search wait on memory, so a region keeps what the visibility rule
// needs of each person as a run of numbers: a record. `spots` does the same for each cell's people.
export const RECORD = { offers: 0, key: 1, ages: 2, visibleUntil: 3, olderAt: 4, spotId: 5, size: 6 };
export const SPOT = { x: 0, y: 1, z: 2, offers: 3, tieBreak: 4, start: 5, end: 6, size: 7 };

/** A fixed, scattered order for people who share a spot. */
export const rankOf = (key) => scatter(key);

function recordOf({ offers, key, age, minAge, maxAge, visibleUntil, olderAt, spot }) {
  return [offers, key, age | (minAge << 8) | (maxAge << 16), visibleUntil, olderAt ?? Infinity, spot.id];
}

const glimpse = { offers: 0, key: 0, age: 0, minAge: 0, maxAge: 0, visibleUntil: Infinity, olderAt: Infinity };

/** The record at offset `at`, as the visibility rule reads a person. It lasts until the next call. */
export function glimpseOf(records, at) {
  const ages = records[at + RECORD.ages] | 0;
  glimpse.offers = records[at + RECORD.offers] | 0;
  glimpse.key = records[at + RECORD.key] | 0;
  glimpse.age = ages & 255;
  glimpse.minAge = (ages >> 8) & 255;
  glimpse.maxAge = ages >> 16;
  glimpse.visibleUntil = records[at + RECORD.visibleUntil];
  glimpse.olderAt = records[at + RECORD.olderAt];
  return glimpse;
}

/** The index of the first person from `start` to `end` who is at or past this spot and rank. */
export function indexOfRank(records, start, end, spotId, rank) {
  while (start < end) {
    const middle = (start + end) >>> 1;
    const at = middle * RECORD.size;
    const spotGap = records[at + RECORD.spotId] - spotId;
    if (spotGap < 0 || (spotGap === 0 && rankOf(records[at + RECORD.key] | 0) < rank)) start = middle + 1;
    else end = middle;
  }
  return start;
}

// From a value to the nearest and the farthest part of a range. Written without branches, which would be mispredicted.
const gap = (value, min, max) => (Math.abs(value - min) + Math.abs(value - max) - (max - min)) * 0.5;
const span = (value, min, max) => Math.abs(value - (min + max) * 0.5) + (max - min) * 0.5;

/** A cube of space. It holds either smaller `parts` or `people`, in order of spot and then rank. */
export class Region {
  offers = 0;
  // A box around everyone who has been here, in whole metres, which an object holds without boxing.
  minX = 1e9;
  minY = 1e9;
  minZ = 1e9;
  maxX = -1e9;
  maxY = -1e9;
  maxZ = -1e9;
  parts = null;
  people = [];
  records = [];
  #spots = null;

  constructor(cube, sideMetres, parent) {
    this.cube = cube;
    this.sideMetres = sideMetres;
    this.parent = parent;
  }

  include({ offers, spot: { x, y, z } }) {
    this.offers |= offers;
    this.minX = Math.min(this.minX, (x * 1000 - 2) | 0) | 0;
    this.minY = Math.min(this.minY, (y * 1000 - 2) | 0) | 0;
    this.minZ = Math.min(this.minZ, (z * 1000 - 2) | 0) | 0;
    this.maxX = Math.max(this.maxX, (x * 1000 + 2) | 0) | 0;
    this.maxY = Math.max(this.maxY, (y * 1000 + 2) | 0) | 0;
    this.maxZ = Math.max(this.maxZ, (z * 1000 + 2) | 0) | 0;
  }

  /** In square kilometres, as `chordSquared` is. */
  nearestSquared({ x, y, z }) {
    const dx = gap(x * 1000, this.minX, this.maxX);
    const dy = gap(y * 1000, this.minY, this.maxY);
    const dz = gap(z * 1000, this.minZ, this.maxZ);
    return (dx * dx + dy * dy + dz * dz) * 1e-6;
  }

  farthestSquared({ x, y, z }) {
    const dx = span(x * 1000, this.minX, this.maxX);
    const dy = span(y * 1000, this.minY, this.maxY);
    const dz = span(z * 1000, this.minZ, this.maxZ);
    return (dx * dx + dy * dy + dz * dz) * 1e-6;
  }

  #indexOf({ spot, key }) {
    return indexOfRank(this.records, 0, this.people.length, spot.id, rankOf(key));
  }

  insert(person) {
    const index = this.#indexOf(person);
    // Neighbours share one spot object.
    for (const neighbour of [this.people[index - 1], this.people[index]]) {
      if (neighbour?.spot.id === person.spot.id) person.spot = neighbour.spot;
    }
    // Copies have no spare room.
    this.people = this.people.toSpliced(index, 0, person);
    this.records = this.records.toSpliced(index * RECORD.size, 0, ...recordOf(person));
    this.#spots = null;
  }

  remove(person) {
    const index = this.#indexOf(person);
    this.people.splice(index, 1);
    this.records.splice(index * RECORD.size, RECORD.size);
    this.#spots = null;
    let offers = 0;
    for (let at = RECORD.offers; at < this.records.length; at += RECORD.size) offers |= this.records[at];
    this.offers = offers;
  }

  get spots() {
    if (this.#spots) return this.#spots;
    const { people, records } = this;
    const spots = [];
    for (let start = 0, end = 0; start < people.length; start = end) {
      const { id, x, y, z, tieBreak } = people[start].spot;
      let offers = 0;
      for (; end < people.length && records[end * RECORD.size + RECORD.spotId] === id; end++) {
        offers |= records[end * RECORD.size + RECORD.offers];
      }
      spots.push(x, y, z, offers, tieBreak, start, end);
    }
    return (this.#spots = spots.slice());
  }
}

/** The squared chord from `origin` to the spot at offset `at`. */
export function squaredKmToSpot(origin, spots, at) {
  const dx = origin.x - spots[at + SPOT.x];
  const dy = origin.y - spots[at + SPOT.y];
  const dz = origin.z - spots[at + SPOT.z];
  return dx * dx + dy * dy + dz * dz;
}
