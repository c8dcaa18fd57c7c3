import { HOUR_MS } from './durations.js';
import { nextNightEnd } from './night.js';
import { TIERS } from './tiers.js';

const SHORTEST_NIGHT_MS = 23 * HOUR_MS;

/**
 * Tonight's pings so far, and when they refill. Two refills are at least a short night apart,
 * so hopping between zones earns nothing.
 */
export function pingAllowance({ pingsUsed, pingsRefillAt, timezone }, now) {
  if (now < pingsRefillAt) return { pingsUsed, pingsRefillAt };
  const refill = Math.max(nextNightEnd(now, timezone), Number(pingsRefillAt) + SHORTEST_NIGHT_MS);
  return { pingsUsed: 0, pingsRefillAt: new Date(refill) };
}

/** Null when the tier has no cap. */
export function pingsLeftOf({ pingsUsed }, tier) {
  const cap = TIERS[tier].pingsPerNight;
  return cap === null ? null : Math.max(0, cap - pingsUsed);
}
