import { LIMITS } from '@tonight/rules/limits';

import { datesText } from './time';

/** "1 person", "12 people" or, where the server stopped counting, "99+ people". */
export function headcountText({ count, orMore }) {
  return `${count}${orMore ? '+' : ''} ${count === 1 ? 'person' : 'people'}`;
}

/** `{ count, orMore }` for some of the server's counts per kilometre. */
export function headcountOf(rings) {
  return { count: rings.reduce((sum, count) => sum + count, 0), orMore: rings.includes(LIMITS.countPerKm) };
}

/** The nearest radius past `radiusKm` that adds anyone, as `{ radiusKm, count, orMore }`, or null. */
export function nearestWithPeople(perKm, radiusKm) {
  const ring = perKm.findIndex((count, index) => index >= radiusKm && count > 0);
  return ring < 0 ? null : { radiusKm: ring + 1, ...headcountOf([perKm[ring]]) };
}

/** Where a card's person is: "1.5 km away", or "Visiting Jan 6 – Jan 9". */
export function whereText({ distanceKm, visiting }) {
  return visiting ? `Visiting ${datesText(visiting)}` : distanceKm && `${distanceKm} km away`;
}
