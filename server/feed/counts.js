import { chordSquaredOfKm } from '@tonight/rules/grid';
import { LIMITS } from '@tonight/rules/limits';
import { WIDEST_RADIUS_KM } from '@tonight/rules/tiers';
import { canSee } from '@tonight/rules/visibility';

import { CENSUS_DOUBLES, CENSUS_POINT } from './model/census.js';
import { LOWEST_RANK } from './model/records.js';
import { squaredKmTo } from './model/region.js';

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

function countPeople(region, viewer, now, perKm) {
  const { doubles, people } = region;
  // From a year younger, since a birthday may have come.
  const start = region.firstFrom(0, people.length, viewer.minAge - 1, LOWEST_RANK);
  for (let index = start; index < people.length && region.groupAt(index) <= viewer.maxAge; index++) {
    const ring = ringAt(squaredKmTo(viewer.spot, doubles, index * CENSUS_DOUBLES + CENSUS_POINT));
    if (ring >= perKm.length || perKm[ring] === FULL || !canSee(viewer, region.glimpse(index), now)) continue;
    if (++perKm[ring] === FULL && !hasRingToFill(region, viewer.spot, perKm)) return;
  }
}

function countRegions(regions, viewer, now, perKm) {
  for (const region of regions) {
    if (!hasRingToFill(region, viewer.spot, perKm)) continue;
    if (region.parts) countRegions(region.parts, viewer, now, perKm);
    else countPeople(region, viewer, now, perKm);
  }
}

/** How many people each kilometre of radius adds to the viewer's grid, up to the cap. */
export function countsPerKm(census, viewer, { radiusKm, now }) {
  const perKm = new Array(radiusKm).fill(0);
  countRegions(census.regionsAround(viewer, radiusKm), viewer, now, perKm);
  return perKm;
}
