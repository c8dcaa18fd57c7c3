export const MIN_RADIUS_KM = 1;
export const DEFAULT_RADIUS_KM = 5;

export const TIERS = {
  silver: { label: 'Silver', maxRadiusKm: 5, pingsPerNight: 15, travel: false, next: 'gold' },
  gold: { label: 'Gold', maxRadiusKm: 15, pingsPerNight: null, travel: true, next: 'platinum' },
  platinum: { label: 'Platinum Black', maxRadiusKm: 50, pingsPerNight: null, travel: true, next: null },
};

export const WIDEST_RADIUS_KM = TIERS.platinum.maxRadiusKm;

/** The highest unexpired tier. Each `…Until` is an instant, or null when never held. */
export function tierAt({ goldUntil, platinumUntil }, now) {
  if (now < platinumUntil) return 'platinum';
  return now < goldUntil ? 'gold' : 'silver';
}

/** Rounds down, because a radius is never widened unasked. */
export function clampRadius(radiusKm, tier) {
  return Math.max(MIN_RADIUS_KM, Math.min(Math.floor(radiusKm), TIERS[tier].maxRadiusKm));
}
