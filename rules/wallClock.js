// For the server only, like all zone arithmetic.
import { tzOffset } from '@date-fns/tz';

import { MINUTE_MS } from './durations.js';
import { instantAt } from './night.js';

/** What clocks in `zone` show at an instant, and how far ahead of UTC they are then. */
export function wallClockAt(instant, zone) {
  const offsetMinutes = tzOffset(zone, instant);
  const [date, time] = new Date(instant.getTime() + offsetMinutes * MINUTE_MS).toISOString().split('T');
  return { date, time: time.slice(0, 5), offsetMinutes };
}

/** The first instant at which clocks in `zone` show this. A time that they skip moves on by the gap. */
export function instantOfWallClock({ date, time }, zone) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(Math.round(instantAt(date, hours + minutes / 60, zone)));
}
