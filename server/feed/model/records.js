// Reading one object per person would make a search wait on memory, so a region keeps what the visibility rule
// needs of each person as a run of bytes: a record. It is read as 32-bit integers or as doubles.
import { scatter } from './person.js';

export const INT = { offers: 0, key: 1, ages: 2, group: 3 };
export const DOUBLE = { visibleUntil: 2, firstFree: 3 };

const BIRTHDAY_DUE = 1 << 24;
const NO_INTS = new Int32Array(0);
const NO_DOUBLES = new Float64Array(0);

/** A fixed, scattered order for the people of a group. */
export const rankOf = (key) => scatter(key);
export const LOWEST_RANK = -(2 ** 31);

const glimpse = { offers: 0, key: 0, age: 0, minAge: 0, maxAge: 0, visibleUntil: Infinity, olderAt: null };

/** People and their records, in order of group and then rank. `width` is a record's size in doubles. */
export class Records {
  ints = NO_INTS;
  doubles = NO_DOUBLES;
  people = [];

  constructor(width) {
    this.width = width;
  }

  /** The person at `index`, as the visibility rule reads them. It lasts until the next call. */
  glimpse(index) {
    const { ints, width } = this;
    const at = index * width * 2;
    const ages = ints[at + INT.ages];
    glimpse.offers = ints[at + INT.offers];
    glimpse.key = ints[at + INT.key];
    glimpse.age = ages & 255;
    glimpse.minAge = (ages >> 8) & 255;
    glimpse.maxAge = (ages >> 16) & 255;
    glimpse.visibleUntil = this.doubles[index * width + DOUBLE.visibleUntil];
    glimpse.olderAt = ages & BIRTHDAY_DUE ? this.people[index].olderAt : null;
    return glimpse;
  }

  groupAt(index) {
    return this.ints[index * this.width * 2 + INT.group];
  }

  /** The index of the first person from `start` to `end` who is at or past this group and rank. */
  firstFrom(start, end, group, rank) {
    const { ints, width } = this;
    while (start < end) {
      const middle = (start + end) >>> 1;
      const at = middle * width * 2;
      const other = ints[at + INT.group];
      if (other < group || (other === group && rankOf(ints[at + INT.key]) < rank)) start = middle + 1;
      else end = middle;
    }
    return start;
  }

  indexIn(group, { key }) {
    return this.firstFrom(0, this.people.length, group, rankOf(key));
  }

  insertAt(index, group, person) {
    const { people, width } = this;
    const used = people.length * width;
    if (used === this.doubles.length) {
      // A little at a time, since spare room counts against every member.
      const doubles = new Float64Array(used + ((people.length >> 3) + 2) * width);
      doubles.set(this.doubles);
      this.doubles = doubles;
      this.ints = new Int32Array(doubles.buffer);
    }
    const { offers, key, age, minAge, maxAge, olderAt, visibleUntil } = person;
    const ages = age | (minAge << 8) | (maxAge << 16) | (olderAt === null ? 0 : BIRTHDAY_DUE);
    this.doubles.copyWithin((index + 1) * width, index * width, used);
    this.ints.set([offers, key, ages, group], index * width * 2);
    this.doubles[index * width + DOUBLE.visibleUntil] = visibleUntil;
    this.people = people.toSpliced(index, 0, person);
  }

  removeAt(index) {
    const { people, width } = this;
    this.doubles.copyWithin(index * width, (index + 1) * width, people.length * width);
    people.splice(index, 1);
  }

  /** The OR of what those from `start` to `end` offer. */
  offersOf(start, end) {
    let offers = 0;
    for (let index = start; index < end; index++) offers |= this.ints[index * this.width * 2 + INT.offers];
    return offers;
  }

  /** Gives up everyone. */
  takeAll() {
    const { people } = this;
    Object.assign(this, { ints: NO_INTS, doubles: NO_DOUBLES, people: [] });
    return people;
  }
}
