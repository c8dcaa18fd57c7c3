import { chordSquared, chordSquaredOfKm } from '@tonight/rules/grid';
import { TIERS, WIDEST_RADIUS_KM, tierAt } from '@tonight/rules/tiers';
import { canSee, pingState, unansweredKeys } from '@tonight/rules/visibility';

export const WIDEST_REACH = chordSquaredOfKm(WIDEST_RADIUS_KM);

export const maxRadiusOf = (viewer, now) => TIERS[tierAt(viewer, now)].maxRadiusKm;

/**
 * Whether the viewer is shown someone: in the grid within `reach` (a squared chord), or in "Pinged you", which
 * reaches as far as any tier so that a ping from 50 km can be answered.
 */
export function isShown(viewer, other, reach, now) {
  const squaredKm = chordSquared(viewer.spot, other.spot);
  return (
    squaredKm <= WIDEST_REACH &&
    (squaredKm <= reach || pingState(viewer, other) === 'received') &&
    canSee(viewer, other, now)
  );
}

export function canPing(viewer, other, now) {
  return isShown(viewer, other, chordSquaredOfKm(maxRadiusOf(viewer, now)), now);
}

/** Those with an unanswered ping to the viewer, nearest first. */
export function pingedYou(people, viewer, now) {
  return unansweredKeys(viewer)
    .flatMap((key) => people.withKey(key) ?? [])
    .filter((other) => isShown(viewer, other, -1, now))
    .map((other) => people.asFound(other, viewer))
    .sort((a, b) => a.squaredKm - b.squaredKm);
}
