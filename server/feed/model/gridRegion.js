import { DOUBLE } from './records.js';
import { Region } from './region.js';

export const MOST_IN_A_GRID_REGION = 160;
export const GRID_INTS = DOUBLE.firstFree * 2;
export const SPOT = { point: 0, x: 0, y: 1, offers: 3, tieBreak: 4, start: 5, end: 6, size: 7 };

/** A region as the grid reads it: people by spot, with their cards' text beside them. */
export class GridRegion extends Region {
  cards = [];
  cardsHour = 0;
  #spots = null;

  constructor(place) {
    super(DOUBLE.firstFree, place);
  }

  get most() {
    return MOST_IN_A_GRID_REGION;
  }

  // Spots whose ids share these 32 bits are half the world apart.
  groupOf({ spot }) {
    return spot.id | 0;
  }

  isVisitor(index) {
    return (this.groupAt(index) & 1) === 1;
  }

  insert(person, index) {
    // Neighbours share one spot object.
    for (const neighbour of [this.people[index - 1], this.people[index]]) {
      if (neighbour?.spot.id === person.spot.id) person.spot = neighbour.spot;
    }
    super.insert(person, index);
    this.cards = this.cards.toSpliced(index, 0, '');
    this.#spots = null;
  }

  remove(index) {
    super.remove(index);
    this.cards.splice(index, 1);
    this.#spots = null;
  }

  takeAll() {
    this.cards = [];
    this.#spots = null;
    return super.takeAll();
  }

  /** A run of numbers for each spot, laid out as `SPOT` says. */
  get spots() {
    if (this.#spots) return this.#spots;
    const { people } = this;
    const spots = [];
    for (let start = 0, end = 0; start < people.length; start = end) {
      const { x, y, z, tieBreak } = people[start].spot;
      while (end < people.length && this.groupAt(end) === this.groupAt(start)) end++;
      spots.push(x, y, z, this.offersOf(start, end), tieBreak, start, end);
    }
    return (this.#spots = spots.slice());
  }
}
