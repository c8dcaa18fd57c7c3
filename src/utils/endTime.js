import { HOUR_MS, MINUTE_MS } from '@tonight/rules/durations';
import { cappedEnd } from '@tonight/rules/status';

import { calendarDate, localInstant } from './time';

export const REMINDER_MS = 15 * MINUTE_MS;

/** The next instant after `now` at which this device's clock shows `time` (HH:mm). */
export function nextOccurrence(time, now) {
  const today = localInstant(calendarDate(now), time);
  if (today > now) return today.getTime();
  const tomorrow = localInstant(calendarDate(now)).getTime() + 24 * HOUR_MS;
  return localInstant(calendarDate(tomorrow), time).getTime();
}

/** The end an hour later, as far as the night allows, or null if it ends with the night already. */
export function extendedEnd({ endsAt, latestEndsAt }) {
  const later = cappedEnd({ wanted: Date.parse(endsAt) + HOUR_MS, latestEndsAt });
  return later > Date.parse(endsAt) ? later : null;
}
