import { HOUR_MS } from './durations.js';

export const PLAN_CATEGORIES = ['drinks', 'dinner', 'walk', 'music', 'activity', 'other'];
export const PLAN_LIMITS = { titleLength: 60, placeLength: 80, fewestSeats: 2, mostSeats: 20, daysAhead: 365 };
export const PLAN_LASTS_MS = 3 * HOUR_MS;

const hasStarted = ({ startsAt }, now) => Number(now) >= new Date(startsAt).getTime();
export const isOver = (plan, now) => hasStarted(plan, now - PLAN_LASTS_MS);

/** Worked out on every read, so that no job has to keep it true. */
export function planStateAt({ cancelled, startsAt, spotsLeft }, now) {
  if (cancelled) return 'cancelled';
  if (isOver({ startsAt }, now)) return 'past';
  return spotsLeft > 0 ? 'open' : 'full';
}

/** Why a plan can't be joined: 'cancelled', 'past', 'started' or 'full'. Null when it can. */
export function joinObstacle(plan, now) {
  if (plan.state === 'cancelled') return 'cancelled';
  if (isOver(plan, now)) return 'past';
  if (hasStarted(plan, now)) return 'started';
  return plan.spotsLeft > 0 ? null : 'full';
}
