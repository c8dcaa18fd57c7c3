import { chordSquaredOfKm } from '@tonight/rules/grid';
import { canSee } from '@tonight/rules/visibility';
import FlatQueue from 'flatqueue';

import { MOST_IN_A_REGION } from './atlas.js';
import { RECORD, SPOT, glimpseOf, indexOfRank, rankOf, squaredKmToSpot } from './region.js';

const TIE_BREAKS = 1024;
const TABLE_SIZE = MOST_IN_A_REGION * SPOT.size;
// It holds whole numbers only: a region is `~index` in the walk's list, a spot is `index * TABLE_SIZE + offset`.
const queue = new FlatQueue();

const placeAt = (squaredKm) => Math.floor(squaredKm * 1e6) * TIE_BREAKS;

/** How far round from the viewer's starting point someone stands among those who share their spot. */
const turnOrder = (key, viewer) => (rankOf(key) - viewer.turn) >>> 0;

/** One search outward from a viewer. `place` and `order` say where the last person found stands. */
class Walk {
  found = [];
  regions = [];
  place = -1;
  order = -1;

  constructor(viewer, { radiusKm, after, now }) {
    this.viewer = viewer;
    this.reach = chordSquaredOfKm(radiusKm);
    this.from = after ? after.place : -1;
    this.now = now;
  }

  queueRegions(regions) {
    const { spot: origin, seeks } = this.viewer;
    for (const region of regions) {
      if ((region.offers & seeks) === 0) continue;
      const nearest = region.nearestSquared(origin);
      if (nearest > this.reach) continue;
      if (this.from >= 0 && placeAt(region.farthestSquared(origin)) + TIE_BREAKS <= this.from) continue;
      queue.push(~(this.regions.push(region) - 1), placeAt(nearest) - 1);
    }
  }

  /**
   * A spot's place is its alone in this viewer's order: the distance in square metres, then locals before visitors,
   * then row and side, since only mirror images share a row and a distance.
   */
  queueSpots(index) {
    const { spot: origin, seeks, turn } = this.viewer;
    const { spots } = this.regions[index];
    for (let at = 0; at < spots.length; at += SPOT.size) {
      if ((spots[at + SPOT.offers] & seeks) === 0) continue;
      const squaredKm = squaredKmToSpot(origin, spots, at);
      const east = origin.x * spots[at + SPOT.y] > origin.y * spots[at + SPOT.x] ? 1 : 0;
      const place = placeAt(squaredKm) + ((spots[at + SPOT.tieBreak] | east) ^ (turn & 511));
      if (squaredKm <= this.reach && place >= this.from) queue.push(index * TABLE_SIZE + at, place);
    }
  }

  /** Returns true on meeting someone for whom the page has no room. */
  takeFromSpot(entry, place, afterOrder, count) {
    const { viewer, found, now } = this;
    const { spots, records, people } = this.regions[(entry / TABLE_SIZE) | 0];
    const start = spots[(entry % TABLE_SIZE) + SPOT.start] | 0;
    const end = spots[(entry % TABLE_SIZE) + SPOT.end] | 0;
    const spotId = records[start * RECORD.size + RECORD.spotId];
    let index = indexOfRank(records, start, end, spotId, (viewer.turn + afterOrder + 1) | 0);

    for (let left = end - start; left > 0; left--, index++) {
      if (index === end) index = start;
      const at = index * RECORD.size;
      if ((records[at + RECORD.offers] & viewer.seeks) === 0) continue;
      const other = glimpseOf(records, at);
      const order = turnOrder(other.key, viewer);
      if (order <= afterOrder) break;
      if (!canSee(viewer, other, now)) continue;
      if (found.length === count) return true;
      found.push(people[index]);
      this.place = place;
      this.order = order;
    }
    return false;
  }
}

/**
 * Up to `count` people whom the viewer can see within the radius, nearest first, from just past `after`.
 * `next` is the `after` of the following page, or null if there is none.
 */
export function nearestFirst(atlas, viewer, query) {
  const walk = new Walk(viewer, query);
  queue.clear();
  walk.queueRegions(atlas.regionsAround(viewer.spot, query.radiusKm));
  while (queue.length > 0) {
    const place = queue.peekValue();
    const entry = queue.pop();
    if (entry < 0) {
      const { parts } = walk.regions[~entry];
      if (parts) walk.queueRegions(parts);
      else walk.queueSpots(~entry);
    } else if (walk.takeFromSpot(entry, place, place === walk.from ? query.after.order : -1, query.count)) {
      return { people: walk.found, next: { place: walk.place, order: walk.order } };
    }
  }
  return { people: walk.found, next: null };
}
