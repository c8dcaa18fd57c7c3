import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

const DEFAULT_STAY_HOURS = 4;

/** When a status ends: at the wanted instant, or in four hours, but never after the next 05:00. */
export function cappedEnd({ wanted, now, latestEndsAt }) {
  return min([wanted || addHours(now, DEFAULT_STAY_HOURS), latestEndsAt]);
}
