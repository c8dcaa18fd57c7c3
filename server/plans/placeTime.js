// A plan's time is read and picked on the clocks of its place. Phones can't do zone arithmetic, so it is done here.
import { DAY_MS } from '@tonight/rules/durations';
import { PLAN_LIMITS } from '@tonight/rules/plans';
import { instantOfWallClock, wallClockAt } from '@tonight/rules/wallClock';

import { invalid } from '../platform/refusal.js';

function instantOf(localStart, timezone, before) {
  // A time that the clocks pass twice keeps the meaning that it had.
  const shown = before?.timezone === timezone && wallClockAt(before.startsAt, timezone);
  const unchanged = shown && shown.date === localStart.date && shown.time === localStart.time;
  return unchanged ? before.startsAt : instantOfWallClock(localStart, timezone);
}

/** The start that a request asks for. `before` is the plan being edited, which may keep a start that has passed. */
export function checkedStart({ startsAt, localStart }, { timezone, now, before }) {
  const start = startsAt ? new Date(startsAt) : instantOf(localStart, timezone, before);
  const field = startsAt ? 'startsAt' : 'localStart';
  if (start.getTime() === before?.startsAt.getTime()) return start;
  if (!(start > now)) throw invalid('Pick a start that is still to come at that place.', field);
  if (start - now > PLAN_LIMITS.daysAhead * DAY_MS) throw invalid('A plan can start up to a year from now.', field);
  return start;
}
