import { TIERS, clampRadius } from '@tonight/rules/tiers';

/** When the tier or the trip next ends by itself, in milliseconds. Infinity when neither will. */
export function nextLapse({ tierEndsAt, trip }) {
  return Math.min(...[tierEndsAt, trip?.endsAt].filter(Boolean).map(Date.parse));
}

/** The least that a member is left with at `now`, for when the server can't be asked. */
export function afterLapses(me, now) {
  const next = { ...me, status: { ...me.status } };
  if (now >= Date.parse(me.tierEndsAt)) {
    Object.assign(next, { tier: 'silver', tierEndsAt: null, maxRadiusKm: TIERS.silver.maxRadiusKm });
    next.status.radiusKm = clampRadius(me.status.radiusKm, 'silver');
  }
  if (now >= Date.parse(me.trip?.endsAt)) {
    next.trip = null;
    if (me.status.active) Object.assign(next.status, { active: false, endsAt: null, note: null, endedBecause: 'trip' });
  }
  return next;
}
