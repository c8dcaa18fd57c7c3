import { chordSquaredOfKm } from '@tonight/rules/grid';
import { LIMITS } from '@tonight/rules/limits';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { canSee } from '@tonight/rules/visibility';

import { RECORD, SPOT, glimpseOf, squaredKmToSpot } from './region.js';

const RING_EDGES = Float64Array.from({ length: WIDEST_RADIUS_KM + 1 }, (_, km) => chordSquaredOfKm(km));
const FULL = LIMITS.countPerKm;

/** Ring `i` is what radius `i + 1` adds. A chord is a little shorter than its arc, hence the correction. */
function ringAt(squaredKm) {
  const ring = Math.sqrt(squaredKm) | 0;
  return ring < WIDEST_RADIUS_KM && squaredKm > RING_EDGES[ring + 1] ? ring + 1 : ring;
}

function hasRingToFill(region, origin, perKm) {
  const last = Math.min(perKm.length - 1, ringAt(region.farthestSquared(origin)));
  for (let ring = ringAt(region.nearestSquared(origin)); ring <= last; ring++) if (perKm[ring] < FULL) return true;
  return false;
}

function countPeople({ spots, records }, viewer, now, perKm) {
  const { spot: origin, seeks } = viewer;
  for (let spot = 0; spot < spots.length; spot += SPOT.size) {
    if ((spots[spot + SPOT.offers] & seeks) === 0) continue;
    const ring = ringAt(squaredKmToSpot(origin, spots, spot));
    if (ring >= perKm.length) continue;
    const end = (spots[spot + SPOT.end] | 0) * RECORD.size;
    for (let at = (spots[spot + SPOT.start] | 0) * RECORD.size; at < end && perKm[ring] < FULL; at += RECORD.size) {
      if ((records[at + RECORD.offers] & seeks) !== 0 && canSee(viewer, glimpseOf(records, at), now)) perKm[ring]++;
    }
  }
}

function countRegions(regions, viewer, now, perKm) {
  for (const region of regions) {
    if ((region.offers & viewer.seeks) === 0 || !hasRingToFill(region, viewer.spot, perKm)) continue;
    if (region.parts) countRegions(region.parts, viewer, now, perKm);
    else countPeople(region, viewer, now, perKm);
  }
}

/** How many people each kilometre of radius adds to the viewer's grid, up to the cap. */
export function countsPerKm(atlas, viewer, { radiusKm, now }) {
  const perKm = new Array(radiusKm).fill(0);
  countRegions(atlas.regionsAround(viewer.spot, radiusKm), viewer, now, perKm);
  return perKm;
}
