import { HOUR_MS } from './durations.js';

const DEFAULT_STAY_MS = 4 * HOUR_MS;

/** When a status ends: at the wanted instant, or in four hours, but never after the next 05:00. */
export function cappedEnd({ wanted, now, latestEndsAt }) {
  const end = wanted ? new Date(wanted).getTime() : Number(now) + DEFAULT_STAY_MS;
  return new Date(Math.min(end, new Date(latestEndsAt).getTime()));
}
