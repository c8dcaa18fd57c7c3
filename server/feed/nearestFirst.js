import { chordSquared, chordSquaredOfKm } from '@tonight/rules/grid';
import { canSee } from '@tonight/rules/visibility';
import FlatQueue from 'flatqueue';

import { rankOf } from './atlas.js';

const TIE_BREAKS = 1024;
const queue = new FlatQueue();

const placeAt = (squaredKm) => Math.floor(squaredKm * 1e6) * TIE_BREAKS;

/**
 * A number that is a spot's alone in this viewer's order: the distance in square metres, then locals before
 * visitors, then row and side, since only mirror images share a row and a distance.
 */
function placeOf(spot, viewer, squaredKm) {
  const east = viewer.spot.x * spot.y > viewer.spot.y * spot.x ? 1 : 0;
  return placeAt(squaredKm) + (spot.visitors ? 512 : 0) + (((spot.row * 2 + east) ^ viewer.turn) & 511);
}

/** How far round from the viewer's starting point someone stands among those who share their spot. */
const turnOrder = (rank, viewer) => (rank - viewer.turn) >>> 0;

/** Where a person stands in the viewer's order; `nearestFirst` can go on from there. */
export function positionOf(person, viewer) {
  const place = placeOf(person.spot, viewer, chordSquared(viewer.spot, person.spot));
  return { place, order: turnOrder(rankOf(person), viewer) };
}

function takeFromSpot(spot, viewer, afterOrder, now, found, count) {
  const { masks, people, ranks } = spot;
  const { seeks } = viewer;
  let index = people.length === 1 ? 0 : spot.indexOfRank((viewer.turn + afterOrder + 1) | 0);
  for (let left = people.length; left > 0 && found.length < count; left--, index++) {
    if (index === people.length) index = 0;
    if (afterOrder >= 0 && turnOrder(ranks[index], viewer) <= afterOrder) return;
    if ((masks[index] & seeks) !== 0 && canSee(viewer, people[index], now)) found.push(people[index]);
  }
}

/** Up to `count` people whom the viewer can see within the radius, nearest first, from just after `after`. */
export function nearestFirst(atlas, viewer, { radiusKm, after, count, now }) {
  const { spot: origin, seeks } = viewer;
  const reach = chordSquaredOfKm(radiusKm);
  const from = after ? after.place : -1;
  const found = [];

  function queueBlocks(blocks) {
    for (const block of blocks) {
      if ((block.offers & seeks) === 0) continue;
      const nearest = block.nearestSquared(origin);
      if (nearest > reach || (after && placeAt(block.farthestSquared(origin)) + TIE_BREAKS <= from)) continue;
      queue.push(block, placeAt(nearest) - 1);
    }
  }

  function queueSpots(spots) {
    for (const spot of spots) {
      if ((spot.offers & seeks) === 0) continue;
      const squaredKm = chordSquared(origin, spot);
      const place = placeOf(spot, viewer, squaredKm);
      if (squaredKm <= reach && place >= from) queue.push(spot, place);
    }
  }

  queue.clear();
  queueBlocks(atlas.blocksAround(origin, radiusKm));
  while (queue.length > 0 && found.length < count) {
    const place = queue.peekValue();
    const node = queue.pop();
    if (node.people) takeFromSpot(node, viewer, place === from ? after.order : -1, now, found, count);
    else if (node.holdsSpots) queueSpots(node.children);
    else queueBlocks(node.children);
  }
  return found;
}
