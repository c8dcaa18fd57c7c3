// Where everyone is: people sit in spots, and spots in nested cubes of space, so that a search can walk outward
// and pass over a whole cube that is too far or holds nobody suitable.
import { centreOf, rowOf, spacePoint } from '@tonight/rules/grid';

import { scatter } from './person.js';

const CUBE_SIDES_KM = [256, 64, 16, 4];

/** A fixed, scattered order for people who share a spot. */
export const rankOf = (person) => scatter(person.key);

/** The locals of one grid cell, or its visitors, in rank order. */
class Spot {
  offers = 0;
  // `masks` and `ranks` repeat what `people` hold, so that scanning a spot needn't touch each person.
  masks = [];
  people = [];
  ranks = [];

  constructor(cell, visitors) {
    const { x, y, z } = spacePoint(centreOf(cell));
    this.x = x;
    this.y = y;
    this.z = z;
    this.row = rowOf(cell);
    this.visitors = visitors;
    this.cell = cell;
    this.parent = null;
  }

  /** The index of the first person whose rank is `rank` or more. */
  indexOfRank(rank) {
    let low = 0;
    let high = this.ranks.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ranks[middle] < rank) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** A box drawn tightly around the spots that have been in one cube. */
class Block {
  offers = 0;
  children = [];

  constructor(cube, parent, holdsSpots, { x, y, z }) {
    this.holdsSpots = holdsSpots;
    this.minX = this.maxX = x;
    this.minY = this.maxY = y;
    this.minZ = this.maxZ = z;
    this.cube = cube;
    this.parent = parent;
  }

  growTo({ x, y, z }) {
    this.minX = Math.min(this.minX, x);
    this.maxX = Math.max(this.maxX, x);
    this.minY = Math.min(this.minY, y);
    this.maxY = Math.max(this.maxY, y);
    this.minZ = Math.min(this.minZ, z);
    this.maxZ = Math.max(this.maxZ, z);
  }

  nearestSquared({ x, y, z }) {
    const dx = x < this.minX ? this.minX - x : x > this.maxX ? x - this.maxX : 0;
    const dy = y < this.minY ? this.minY - y : y > this.maxY ? y - this.maxY : 0;
    const dz = z < this.minZ ? this.minZ - z : z > this.maxZ ? z - this.maxZ : 0;
    return dx * dx + dy * dy + dz * dz;
  }

  farthestSquared({ x, y, z }) {
    const dx = x - this.minX > this.maxX - x ? x - this.minX : this.maxX - x;
    const dy = y - this.minY > this.maxY - y ? y - this.minY : this.maxY - y;
    const dz = z - this.minZ > this.maxZ - z ? z - this.minZ : this.maxZ - z;
    return dx * dx + dy * dy + dz * dz;
  }
}

const cubeId = (x, y, z) => (x << 16) | (y << 8) | z;

export class Atlas {
  #widest = new Map();

  /** The widest blocks that may hold anyone within `km` of `point`. */
  blocksAround({ x, y, z }, km) {
    const blocks = [];
    const side = CUBE_SIDES_KM[0];
    for (let i = Math.floor((x - km) / side); i * side <= x + km; i++) {
      for (let j = Math.floor((y - km) / side); j * side <= y + km; j++) {
        for (let k = Math.floor((z - km) / side); k * side <= z + km; k++) {
          const block = this.#widest.get(cubeId(i & 255, j & 255, k & 255));
          if (block) blocks.push(block);
        }
      }
    }
    return blocks;
  }

  #spotFor(cell, visitors) {
    const fresh = new Spot(cell, visitors);
    let block = null;
    for (const side of CUBE_SIDES_KM) {
      const cube = cubeId(...[fresh.x, fresh.y, fresh.z].map((km) => Math.floor(km / side) & 255));
      let inner = block ? block.children.find((child) => child.cube === cube) : this.#widest.get(cube);
      if (!inner) {
        inner = new Block(cube, block, side === CUBE_SIDES_KM.at(-1), fresh);
        if (block) block.children.push(inner);
        else this.#widest.set(cube, inner);
      }
      inner.growTo(fresh);
      block = inner;
    }
    const known = block.children.find((spot) => spot.cell === cell && spot.visitors === visitors);
    if (known) return known;
    fresh.parent = block;
    block.children.push(fresh);
    return fresh;
  }

  add(person, cell) {
    const spot = this.#spotFor(cell, person.visiting !== null);
    const index = spot.indexOfRank(rankOf(person));
    // Copies have no spare room, which matters when most spots hold one or two people.
    spot.people = spot.people.toSpliced(index, 0, person);
    spot.ranks = spot.ranks.toSpliced(index, 0, rankOf(person));
    spot.masks = spot.masks.toSpliced(index, 0, person.offers);
    person.spot = spot;
    for (let node = spot; node; node = node.parent) node.offers |= person.offers;
  }

  remove(person) {
    const { spot } = person;
    const index = spot.indexOfRank(rankOf(person));
    for (const list of [spot.people, spot.ranks, spot.masks]) list.splice(index, 1);
    spot.offers = spot.masks.reduce((all, offers) => all | offers, 0);

    // Everyone offers something, so a node that offers nothing is empty.
    let node = spot;
    for (; node.parent; node = node.parent) {
      const { children } = node.parent;
      if (node.offers === 0) children.splice(children.indexOf(node), 1);
      node.parent.offers = children.reduce((all, child) => all | child.offers, 0);
    }
    if (node.offers === 0) this.#widest.delete(node.cube);
  }
}
