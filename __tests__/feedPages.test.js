/** @server none */
import * as fc from 'fast-check';

import { extendedEnd, nextOccurrence } from '@/src/utils/endTime';
import { holdStill, loadedReachKm, placesOf, rereadPages } from '@/src/utils/feedPages';
import { headcountOf, headcountText, nearestWithPeople } from '@/src/utils/feedWords';
import { paced } from '@/src/utils/paced';
import { withoutPerson } from '@/src/utils/withoutPerson';

const PAGE = 5;
const SEEDED = { seed: 4, numRuns: 300 };
const crowds = fc
  .uniqueArray(fc.integer({ min: 1, max: 120 }), { maxLength: 90, size: 'max' })
  .map((ids) => ids.sort((a, b) => a - b));
const idsOf = (places) => places.map(({ id }) => id);
const placesFor = (ids) => placesOf([{ people: ids.map((id) => ({ id })) }]);

/** A feed ordered by id, whose cursor is a place in that order, as the server's is. */
const feedOf = (ids) =>
  jest.fn(async (cursor = 0) => {
    const rest = ids.filter((id) => id > cursor);
    return {
      people: rest.slice(0, PAGE).map((id) => ({ id })),
      nextCursor: rest.length > PAGE ? rest[PAGE - 1] : null,
    };
  });

test('however many pages are loaded, a change costs at most four reads and leaves the pages in sight right', () =>
  fc.assert(
    fc.asyncProperty(crowds, crowds, fc.nat(20), async (before, after, from) => {
      const everything = () => ({ from: 0, to: Infinity });
      const { pages: known } = await rereadPages(Array(99).fill({}), everything, feedOf(before));
      expect(idsOf(placesOf(known))).toEqual(before);

      const read = feedOf(after);
      const { pages, freshFrom } = await rereadPages(known, () => ({ from, to: from + 1 }), read);
      expect(read.mock.calls.length).toBeLessThanOrEqual(4);
      const [start = 0, end] = [pages[freshFrom].cursor, pages.at(-1).nextCursor ?? Infinity];
      expect(idsOf(placesOf(pages))).toEqual([
        ...before.filter((id) => id <= start),
        ...after.filter((id) => id > start && id <= end),
      ]);
    }),
    SEEDED,
  ));

test('a held grid moves no card, doubles none, and shows nobody who has left', () =>
  fc.assert(
    fc.property(crowds, crowds, (before, after) => {
      const held = holdStill(placesFor(before), placesFor(after));
      before.forEach((id, index) => after.includes(id) && expect(held[index].person).toEqual({ id }));
      for (const { id, person } of held) expect(Boolean(person)).toBe(after.includes(id));
      expect(new Set(idsOf(held)).size).toBe(held.length);
    }),
    SEEDED,
  ));

test('the next page joins a held grid, while a nearer arrival waits', () => {
  expect(idsOf(holdStill(placesFor([2, 4]), placesFor([1, 2, 3, 4, 5, 6])))).toEqual([2, 4, 5, 6]);
});

test('the watch reaches past the rounding of the last card, or the whole radius', () => {
  const reach = (distanceKm, nextCursor) => loadedReachKm([{ people: [{ distanceKm }], nextCursor, radiusKm: 15 }]);
  expect([reach(2, 'more'), reach(15, 'more'), reach(2, null), reach(null, 'more')]).toEqual([2.25, 15, 15, 15]);
});

test('counts say when the server stopped counting, and widening looks only outward', () => {
  expect([[1], [3, 99]].map((rings) => headcountText(headcountOf(rings)))).toEqual(['1 person', '102+ people']);
  expect(nearestWithPeople([1, 0, 0, 2, 5], 2)).toMatchObject({ radiusKm: 4, count: 2 });
  expect(nearestWithPeople([1, 0], 1)).toBeNull();
});

test('a picked time is its next occurrence, and an extension stops at the end of the night', () => {
  const now = new Date(2027, 0, 6, 22, 0).getTime();
  expect(nextOccurrence('23:30', now)).toBe(new Date(2027, 0, 6, 23, 30).getTime());
  expect(nextOccurrence('22:00', now)).toBe(new Date(2027, 0, 7, 22, 0).getTime());
  const latestEndsAt = '2027-01-07T05:00:00Z';
  expect(extendedEnd({ endsAt: '2027-01-07T04:30:00Z', latestEndsAt })).toEqual(new Date(latestEndsAt));
  expect(extendedEnd({ endsAt: latestEndsAt, latestEndsAt })).toBeNull();
});

test('a burst of signals makes one run at once and one after the gap', async () => {
  jest.useFakeTimers();
  const work = jest.fn();
  const { ask } = paced(work, 3000);
  for (let signal = 0; signal < 10; signal++) ask();
  await jest.advanceTimersByTimeAsync(2999);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(work).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});

test('a hidden person leaves lists, chats, messages and plans, and the rest is untouched', () => {
  const [bea, cleo] = [{ id: 'bea' }, { id: 'cleo' }];
  const untouched = { people: [cleo] };
  const reply = {
    pages: [{ people: [bea, cleo] }, untouched],
    chats: [{ person: bea }, { person: null, lastMessage: { senderId: 'bea' } }],
    plans: [{ host: bea }, { host: cleo, attendees: [cleo, bea] }],
  };
  expect(withoutPerson(reply, 'bea')).toEqual({
    pages: [untouched, untouched],
    chats: [{ person: null, lastMessage: null }],
    plans: [{ host: cleo, attendees: [cleo] }],
  });
  expect(withoutPerson(untouched, 'bea')).toBe(untouched);
});
