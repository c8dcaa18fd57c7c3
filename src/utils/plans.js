import { DAY_MS, MINUTE_MS } from '@tonight/rules/durations';
import { PHRASES } from '@tonight/rules/phrases';
import { joinObstacle } from '@tonight/rules/plans';

import { localInstant, twelveHour } from './time';

export const OBSTACLE_LABELS = { full: PHRASES.planFull, started: 'Started', past: 'Over', cancelled: 'Cancelled' };

export function seatsText(plan, now) {
  return (
    OBSTACLE_LABELS[joinObstacle(plan, now)] ?? `${plan.spotsLeft} ${plan.spotsLeft === 1 ? 'spot' : 'spots'} left`
  );
}

/** "Today, 9:30 PM" on the clocks of the plan's place, and "local time" where the device's differ. */
export function startText({ startsAt, localStart: { date, time, offsetMinutes } }, now) {
  const daysAhead = Date.parse(date) / DAY_MS - Math.floor((now + offsetMinutes * MINUTE_MS) / DAY_MS);
  const day =
    ['Today', 'Tomorrow'][daysAhead] ??
    localInstant(date).toLocaleDateString('en-US', { weekday: 'short', month: 'short', day: 'numeric' });
  const elsewhere = -new Date(startsAt).getTimezoneOffset() !== offsetMinutes;
  return `${day}, ${twelveHour(time)}${elsewhere ? ' local time' : ''}`;
}
