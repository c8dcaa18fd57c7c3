// Zone arithmetic runs on the server only: Hermes rejects some valid zones.
import { tzOffset } from '@date-fns/tz';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';

const NIGHT_END_HOUR = 5;

const offsetMs = (instant, zone) => tzOffset(zone, new Date(instant)) * MINUTE_MS;
const dateOfWallClock = (wallClock) => new Date(wallClock).toISOString().slice(0, 10);

/** The first instant at which clocks in `zone` show `hour` o'clock on `date`, or have skipped it. */
export function instantAt(date, hour, zone) {
  const wallClock = Date.parse(date) + hour * HOUR_MS;
  const candidates = [-DAY_MS, DAY_MS].map((shift) => wallClock - offsetMs(wallClock + shift, zone));
  return Math.min(...candidates.filter((instant) => instant + offsetMs(instant, zone) >= wallClock));
}

export function localDate(instant, zone) {
  return dateOfWallClock(Number(instant) + offsetMs(instant, zone));
}

/** The date on which the night holding `instant` began. A night runs from 05:00 to 05:00. */
export function nightKey(instant, zone) {
  return dateOfWallClock(Number(instant) + offsetMs(instant, zone) - NIGHT_END_HOUR * HOUR_MS);
}

/** 05:00 on the morning after `date`. */
export function endOfNight(date, zone) {
  return new Date(instantAt(date, 24 + NIGHT_END_HOUR, zone));
}

export function nextNightEnd(instant, zone) {
  return endOfNight(nightKey(instant, zone), zone);
}
