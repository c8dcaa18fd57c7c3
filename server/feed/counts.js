import { chordSquared, chordSquaredOfKm } from '@tonight/rules/grid';
import { LIMITS } from '@tonight/rules/limits';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { canSee } from '@tonight/rules/visibility';

const RING_EDGES = Array.from({ length: WIDEST_RADIUS_KM + 1 }, (_, km) => chordSquaredOfKm(km));

/** Ring `i` is what radius `i + 1` adds. A chord is a little shorter than its arc, hence the correction. */
function ringAt(squaredKm) {
  const ring = Math.floor(Math.sqrt(squaredKm));
  return ring < WIDEST_RADIUS_KM && squaredKm > RING_EDGES[ring + 1] ? ring + 1 : ring;
}

/** How many people each kilometre of radius adds to the viewer's grid, up to the cap. */
export function countsPerKm(atlas, viewer, { radiusKm, now }) {
  const { spot: origin, seeks } = viewer;
  const perKm = new Array(radiusKm).fill(0);

  function hasRingToFill(block) {
    const last = Math.min(radiusKm - 1, ringAt(block.farthestSquared(origin)));
    for (let ring = ringAt(block.nearestSquared(origin)); ring <= last; ring++) {
      if (perKm[ring] < LIMITS.countPerKm) return true;
    }
    return false;
  }

  function countSpot(spot) {
    const ring = ringAt(chordSquared(origin, spot));
    if (ring >= radiusKm || perKm[ring] === LIMITS.countPerKm) return;
    const { masks, people } = spot;
    let count = perKm[ring];
    for (let index = 0; index < masks.length && count < LIMITS.countPerKm; index++) {
      if ((masks[index] & seeks) !== 0 && canSee(viewer, people[index], now)) count++;
    }
    perKm[ring] = count;
  }

  function countBlock(block) {
    if ((block.offers & seeks) === 0 || !hasRingToFill(block)) return;
    if (!block.holdsSpots) block.children.forEach(countBlock);
    else for (const spot of block.children) if ((spot.offers & seeks) !== 0) countSpot(spot);
  }

  atlas.blocksAround(origin, radiusKm).forEach(countBlock);
  return perKm;
}
