import { Records } from './records.js';

const MARGIN_METRES = 2;

// From a value to the nearest and the farthest part of a range. Written without branches, which would be mispredicted.
const gap = (value, min, max) => (Math.abs(value - min) + Math.abs(value - max) - (max - min)) * 0.5;
const span = (value, min, max) => Math.abs(value - (min + max) * 0.5) + (max - min) * 0.5;

/**
 * A cube of space, which holds either smaller `parts` or people. A kind of region says how many it holds (`most`),
 * and how it files them (`groupOf`, `insert`).
 */
export class Region extends Records {
  offers = 0;
  // A box around everyone who has been here, in whole metres, which an object holds without boxing.
  minX = 1e9;
  minY = 1e9;
  minZ = 1e9;
  maxX = -1e9;
  maxY = -1e9;
  maxZ = -1e9;
  parts = null;

  constructor(width, { cube, sideMetres, parent }) {
    super(width);
    this.cube = cube;
    this.sideMetres = sideMetres;
    this.parent = parent;
  }

  include({ offers, spot: { x, y, z } }) {
    this.offers |= offers;
    this.minX = Math.min(this.minX, (x * 1000 - MARGIN_METRES) | 0) | 0;
    this.minY = Math.min(this.minY, (y * 1000 - MARGIN_METRES) | 0) | 0;
    this.minZ = Math.min(this.minZ, (z * 1000 - MARGIN_METRES) | 0) | 0;
    this.maxX = Math.max(this.maxX, (x * 1000 + MARGIN_METRES) | 0) | 0;
    this.maxY = Math.max(this.maxY, (y * 1000 + MARGIN_METRES) | 0) | 0;
    this.maxZ = Math.max(this.maxZ, (z * 1000 + MARGIN_METRES) | 0) | 0;
  }

  /** However many share one cell, no split would part them. */
  get isCrowded() {
    const longestSide = Math.max(this.maxX - this.minX, this.maxY - this.minY, this.maxZ - this.minZ);
    return this.people.length > this.most && longestSide > 2 * MARGIN_METRES;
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

  indexOf(person) {
    return this.indexIn(this.groupOf(person), person);
  }

  insert(person, index) {
    this.insertAt(index, this.groupOf(person), person);
  }

  remove(index) {
    this.removeAt(index);
    this.offers = this.offersOf(0, this.people.length);
  }
}

/** The squared chord from `origin` to the point whose x, y and z start at offset `at`. */
export function squaredKmTo(origin, numbers, at) {
  const dx = origin.x - numbers[at];
  const dy = origin.y - numbers[at + 1];
  const dz = origin.z - numbers[at + 2];
  return dx * dx + dy * dy + dz * dz;
}
