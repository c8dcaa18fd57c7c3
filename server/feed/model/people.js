import { chordSquared } from '@tonight/rules/grid';
import FlatQueue from 'flatqueue';

import { Atlas } from './atlas.js';
import { Census } from './census.js';
import { GridRegion } from './gridRegion.js';
import { personOfRow } from './person.js';

const tokenHashesOf = ({ tokenHashes }) => tokenHashes?.split(' ') ?? [];

/** The read model: everyone who is on. A change replaces a person, so the old one still shows how things were. */
export class People {
  atlas = new Atlas(GridRegion);
  census = new Census();
  #byId = new Map();
  #byKey = [];
  #byToken = new Map();
  #keysByEnd = new FlatQueue();

  get size() {
    return this.#byId.size;
  }

  withId(id) {
    return this.#byId.get(id);
  }

  withKey(key) {
    return this.#byKey[key];
  }

  withToken(tokenHash) {
    return this.#byToken.get(tokenHash);
  }

  /** Someone as a search by this viewer would give them. */
  asFound(person, viewer) {
    const region = this.atlas.regionOf(person);
    return { region, index: region.indexOf(person), squaredKm: chordSquared(viewer.spot, person.spot) };
  }

  #remove(person) {
    this.atlas.remove(person);
    this.census.remove(person);
    this.#byId.delete(person.id);
    delete this.#byKey[person.key];
    for (const hash of tokenHashesOf(person)) this.#byToken.delete(hash);
  }

  /** Takes a member's current row, or null when they are off. Gives the person before and after; either may be missing. */
  apply(id, row, now) {
    const before = this.#byId.get(id);
    if (before) this.#remove(before);
    if (!row || now >= row.visibleUntil) return { before, after: undefined };

    const after = personOfRow(row, now);
    this.atlas.add(after);
    this.census.add(after);
    this.#byId.set(after.id, after);
    this.#byKey[after.key] = after;
    for (const hash of tokenHashesOf(after)) this.#byToken.set(hash, after);
    if (after.visibleUntil !== before?.visibleUntil) this.#keysByEnd.push(after.key, after.visibleUntil);
    return { before, after };
  }

  /** Removes up to `most` people whose time is up, and gives those changes. */
  expire(now, most) {
    const changes = [];
    while (changes.length < most && this.#keysByEnd.peekValue() <= now) {
      const person = this.#byKey[this.#keysByEnd.pop()];
      if (person?.visibleUntil <= now) changes.push(this.apply(person.id, null, now));
    }
    return changes;
  }
}
