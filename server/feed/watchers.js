import { chordSquared, chordSquaredOfKm } from '@tonight/rules/grid';
import { pingState } from '@tonight/rules/visibility';

import { WIDEST_REACH, isShown, maxRadiusOf } from './reach.js';

const QUIET_MS = 1000;
const WATCHERS_A_MS_OF_REST = 25;

const looksOf = ({ spot, firstName, photoKey, intents, note, visiting }) =>
  JSON.stringify([spot.cell, firstName, photoKey, intents, note, visiting]);

/** What the viewer's screen holds of someone: nothing, or their ping mark. */
function sightOf(viewer, other, reach, now) {
  return viewer && other && isShown(viewer, other, reach, now) ? pingState(viewer, other) : null;
}

const isNear = (viewer, other) => other !== undefined && chordSquared(viewer.spot, other.spot) <= WIDEST_REACH;

/**
 * Tells this process's sockets when their feed has changed. A signal is itself information, so one is sent only
 * when what that watcher is shown differs.
 */
export class Watchers {
  #bySocket = new Map();
  #viewerOf;
  #waiting = [];
  #restUntil = 0;

  /** `viewerOf(memberId)` gives the member as they are now, or nothing while they are off. */
  constructor(viewerOf) {
    this.#viewerOf = viewerOf;
  }

  get size() {
    return this.#bySocket.size;
  }

  watch(socket, withinKm) {
    const watcher = this.#bySocket.get(socket) ?? { socket, quietUntil: 0, timer: null, withinKm };
    watcher.withinKm = withinKm;
    this.#bySocket.set(socket, watcher);
  }

  unwatch(socket) {
    clearTimeout(this.#bySocket.get(socket)?.timer);
    this.#bySocket.delete(socket);
  }

  #signal(watcher) {
    if (watcher.timer || !this.#viewerOf(watcher.socket.data.memberId)) return;
    const wait = watcher.quietUntil - performance.now();
    if (wait > 0) {
      watcher.timer = setTimeout(() => {
        watcher.timer = null;
        this.#signal(watcher);
      }, Math.ceil(wait));
    } else {
      watcher.quietUntil = performance.now() + QUIET_MS;
      watcher.socket.emit('feed:changed');
    }
  }

  signalAll() {
    for (const watcher of this.#bySocket.values()) this.#signal(watcher);
  }

  /**
   * Each change is `{ before, after }`. Going through the watchers costs about as much for twenty changes as for one,
   * so the more watchers there are, the longer changes wait for company. A later call sends what is waiting.
   */
  signalAbout(changes, now) {
    for (const change of changes) if (this.size > 0 && (change.before || change.after)) this.#waiting.push(change);
    if (this.#waiting.length === 0 || performance.now() < this.#restUntil) return;
    this.#compare(this.#waiting.splice(0), now);
    this.#restUntil = performance.now() + Math.floor(this.size / WATCHERS_A_MS_OF_REST);
  }

  #compare(changes, now) {
    const earlier = new Map(changes.toReversed().map(({ before, after }) => [(before ?? after).key, before]));

    for (const watcher of this.#bySocket.values()) {
      const viewer = watcher.timer ? undefined : this.#viewerOf(watcher.socket.data.memberId);
      if (!viewer) continue;
      const viewerBefore = earlier.has(viewer.key) ? earlier.get(viewer.key) : viewer;
      const reach = chordSquaredOfKm(Math.min(watcher.withinKm, maxRadiusOf(viewer, now)));

      for (const { before, after } of changes) {
        if (!isNear(viewer, before) && !isNear(viewer, after)) continue;
        // Someone whose time is up is judged as they were at their last moment.
        const was = sightOf(viewerBefore, before, reach, Math.min(now, before?.visibleUntil - 1));
        const is = sightOf(viewer, after, reach, now);
        if (was === is && (!is || looksOf(before) === looksOf(after))) continue;
        this.#signal(watcher);
        break;
      }
    }
  }
}
