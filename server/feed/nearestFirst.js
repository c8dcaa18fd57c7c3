import { chordSquaredOfKm } from '@tonight/rules/grid';
import { canSee } from '@tonight/rules/visibility';
import FlatQueue from 'flatqueue';

import { GRID_INTS, MOST_IN_A_GRID_REGION, SPOT } from './model/gridRegion.js';
import { INT, rankOf } from './model/records.js';
import { squaredKmTo } from './model/region.js';

const TIE_BREAKS = 1024;
const TABLE_SIZE = MOST_IN_A_GRID_REGION * SPOT.size;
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
      const squaredKm = squaredKmTo(origin, spots, at + SPOT.point);
      const east = origin.x * spots[at + SPOT.y] > origin.y * spots[at + SPOT.x] ? 1 : 0;
      const place = placeAt(squaredKm) + ((spots[at + SPOT.tieBreak] | east) ^ (turn & 511));
      if (squaredKm <= this.reach && place >= this.from) queue.push(index * TABLE_SIZE + at, place);
    }
  }

  /** Returns true on meeting someone for whom the page has no room. */
  takeFromSpot(entry, place, afterOrder, count) {
    const { viewer, found, now } = this;
    const region = this.regions[(entry / TABLE_SIZE) | 0];
    const { spots, ints } = region;
    const at = entry % TABLE_SIZE;
    const start = spots[at + SPOT.start] | 0;
    const end = spots[at + SPOT.end] | 0;
    const squaredKm = squaredKmTo(viewer.spot, spots, at + SPOT.point);
    let index = region.firstFrom(start, end, region.groupAt(start), (viewer.turn + afterOrder + 1) | 0);

    for (let left = end - start; left > 0; left--, index++) {
      if (index === end) index = start;
      if ((ints[index * GRID_INTS + INT.offers] & viewer.seeks) === 0) continue;
      const other = region.glimpse(index);
      const order = turnOrder(other.key, viewer);
      if (order <= afterOrder) break;
      if (!canSee(viewer, other, now)) continue;
      if (found.length === count) return true;
      found.push({ region, index, squaredKm });
      this.place = place;
      this.order = order;
    }
    return false;
  }
}

/**
 * Up to `count` people whom the viewer can see within the radius, nearest first, from just past `after`. Each is
 * found as `{ region, index, squaredKm }`. `next` is the `after` of the following page, or null if there is none.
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
      return { found: walk.found, next: { place: walk.place, order: walk.order } };
    }
  }
  return { found: walk.found, next: null };
}
