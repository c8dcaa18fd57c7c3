import FlatQueue from 'flatqueue';

import { Atlas } from './atlas.js';
import { personOfRow } from './person.js';

/** The read model: everyone who is on. A change replaces a person, so the old one still shows how things were. */
export class People {
  atlas = new Atlas();
  #byId = new Map();
  #byKey = new Map();
  #byToken = new Map();
  #keysByEnd = new FlatQueue();

  get size() {
    return this.#byId.size;
  }

  withId(id) {
    return this.#byId.get(id);
  }

  withKey(key) {
    return this.#byKey.get(key);
  }

  /** Nothing unless the token is still good and its member is still on. */
  withToken(tokenHash, now) {
    const person = this.#byToken.get(tokenHash);
    if (!person || now >= person.visibleUntil) return undefined;
    return now < person.sessions[person.sessions.indexOf(tokenHash) + 1] ? person : undefined;
  }

  #remove(person) {
    this.atlas.remove(person);
    this.#byId.delete(person.id);
    this.#byKey.delete(person.key);
    for (let i = 0; i < person.sessions.length; i += 2) this.#byToken.delete(person.sessions[i]);
  }

  /** Takes a member's current row, or null when they are off. Gives the person before and after; either may be missing. */
  apply(id, row, now) {
    const before = this.#byId.get(id);
    if (before) this.#remove(before);
    if (!row || now >= row.visibleUntil) return { before, after: undefined };

    const after = personOfRow(row, now);
    this.atlas.add(after);
    this.#byId.set(after.id, after);
    this.#byKey.set(after.key, after);
    for (let i = 0; i < after.sessions.length; i += 2) this.#byToken.set(after.sessions[i], after);
    if (after.visibleUntil !== before?.visibleUntil) this.#keysByEnd.push(after.key, after.visibleUntil);
    return { before, after };
  }

  /** Removes up to `most` people whose time is up, and gives those changes. */
  expire(now, most) {
    const changes = [];
    while (changes.length < most && this.#keysByEnd.peekValue() <= now) {
      const person = this.#byKey.get(this.#keysByEnd.pop());
      if (person?.visibleUntil <= now) changes.push(this.apply(person.id, null, now));
    }
    return changes;
  }
}
