import { setTimeout as pause, setImmediate as nextTurn } from 'node:timers/promises';

import { People } from './model/people.js';
import { Refusal } from '../platform/refusal.js';

const LOAD_BATCH = 1000;
const WAIT_FOR_RELOAD_MS = 3000;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const CATCH_UP = { name: 'feed catch-up', text: 'select feed_catch_up($1, $2)', rowMode: 'array' };

/** Keeps `people` level with the database's change log. */
export class Follower {
  people = new People();
  #pool;
  #clock;
  #listener;
  #since;
  #current = Promise.resolve();
  #next = null;
  #reloading = null;

  /** `listener.changed(changes)` hears of each batch applied, and `listener.reloaded()` of a fresh start. */
  constructor(pool, clock, listener) {
    this.#pool = pool;
    this.#clock = clock;
    this.#listener = listener;
  }

  /** Reads everyone who is on. The snapshot comes first, so what changes meanwhile is in the next catch-up. */
  async load() {
    const { rows } = await this.#pool.query('select pg_current_snapshot()::text as snapshot, feed_era() as era');
    const people = new People();
    const read = (lastId) => this.#pool.query('select feed_people_after($1, $2) as batch', [lastId, LOAD_BATCH]);
    for (let reading = read(LOWEST_ID); reading;) {
      const batch = (await reading).rows[0].batch ?? [];
      // The database reads the next batch while this one is applied.
      reading = batch.length === LOAD_BATCH && read(batch.at(-1)[0]);
      await Promise.race([reading, nextTurn()]);
      const now = this.#clock.now().getTime();
      for (const [id, row] of batch) people.apply(id, row, now);
    }
    this.people = people;
    this.#since = rows[0];
  }

  /**
   * Resolves once `people` holds everything that was committed before this call. Callers share one query, which
   * starts after the last of them. Never wait for it inside a transaction: the embedded database would hang.
   */
  catchUp() {
    // Waiting a turn lets requests that arrived together share the query.
    return (this.#next ??= this.#current.then(nextTurn).then(() => {
      const reading = this.#read();
      this.#current = reading.catch(() => {});
      this.#next = null;
      return reading;
    }));
  }

  /** Resolves once nothing is using the database. */
  async settled() {
    await Promise.allSettled([this.#next, this.#current]);
    await Promise.allSettled([this.#reloading]);
  }

  async #read() {
    if (this.#reloading) await this.#waitForReload();
    const { snapshot, era } = this.#since;
    const [[result]] = (await this.#pool.query({ ...CATCH_UP, values: [snapshot, era] })).rows;
    if (result === null) return;

    if (result.reload) {
      this.#reloading = this.load()
        .then(() => this.#listener.reloaded())
        .finally(() => (this.#reloading = null));
      return this.#read();
    }
    const now = this.#clock.now().getTime();
    const changes = result.changes.map(([id, row]) => this.people.apply(id, row, now));
    this.#since = { snapshot: result.snapshot, era };
    this.#listener.changed(changes);
  }

  async #waitForReload() {
    await Promise.race([this.#reloading, pause(WAIT_FOR_RELOAD_MS, undefined, { ref: false })]);
    if (this.#reloading) throw new Refusal(503, 'unavailable', 'The feed is catching up. Try again in a moment.');
  }
}
