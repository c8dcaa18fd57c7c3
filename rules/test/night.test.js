import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { ageOn, dateOfTurning } from '../age.js';
import { HOUR_MS } from '../durations.js';
import { instantAt, localDate, nextNightEnd, nightKey } from '../night.js';
import { pingAllowance } from '../pings.js';
import { cappedEnd } from '../status.js';
import { holds } from './seeded.js';

const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const anyInstant = fc
  .integer({ min: Date.parse('2024-01-01') / 1000, max: Date.parse('2031-01-01') / 1000 })
  .map((s) => s * 1000);
const wallClock = (instant, timeZone) => new Date(instant).toLocaleString('sv', { timeZone });

it('ends the night at 05:00 on the wall when the clocks change', () => {
  assert.equal(
    nextNightEnd(Date.parse('2027-03-14T04:30Z'), 'America/New_York').toISOString(),
    '2027-03-14T09:00:00.000Z',
  );
  assert.equal(
    nextNightEnd(Date.parse('2027-11-07T03:30Z'), 'America/New_York').toISOString(),
    '2027-11-07T10:00:00.000Z',
  );
});

for (const serverZone of ['UTC', 'Europe/Helsinki', 'Pacific/Auckland']) {
  it(`gives Chicago the same night on a server in ${serverZone}`, () => {
    process.env.TZ = serverZone;
    const now = new Date('2022-03-27T04:00Z');
    assert.equal(nightKey(now, 'America/Chicago'), '2022-03-26');
    assert.equal(nextNightEnd(now, 'America/Chicago').toISOString(), '2022-03-27T10:00:00.000Z');
  });
}

it('ends every night at the next 05:00, in any zone', () => {
  holds([anyInstant, anyZone], (now, zone) => {
    const end = nextNightEnd(now, zone).getTime();
    assert.match(wallClock(end, zone), / 05:00:00$/);
    assert.ok(end > now && end - now <= 26 * HOUR_MS);
    assert.equal(nightKey(end - 1, zone), nightKey(now, zone));
    assert.equal(nightKey(end, zone), localDate(end, zone));
  });
});

it('starts a day whose midnight is skipped at 01:00', () => {
  assert.equal(wallClock(instantAt('2027-09-05', 0, 'America/Santiago'), 'America/Santiago'), '2027-09-05 01:00:00');
});

it('ends a status after four hours, at the time picked, or at the cap', () => {
  const latestEndsAt = '2027-01-07T05:00:00.000Z';
  const end = (now, wanted) => cappedEnd({ now: new Date(now), wanted, latestEndsAt }).toISOString();
  assert.equal(end('2027-01-06T21:30Z'), '2027-01-07T01:30:00.000Z');
  assert.equal(end('2027-01-07T02:00Z'), latestEndsAt);
  assert.equal(end('2027-01-07T04:58Z', '2027-01-07T07:00Z'), latestEndsAt);
  assert.equal(end('2027-01-06T21:30Z', '2027-01-06T22:00Z'), '2027-01-06T22:00:00.000Z');
});

it('never refills pings twice within 23 hours, however the zone hops', () => {
  const hop = fc.record({ timezone: anyZone, hours: fc.integer({ min: 0, max: 12 }) });
  holds(
    [anyInstant, fc.array(hop, { minLength: 10, maxLength: 30 })],
    (start, hops) => {
      let now = start;
      let allowance = { pingsUsed: 0, pingsRefillAt: null };
      for (const { timezone, hours } of hops) {
        now += hours * HOUR_MS;
        const next = pingAllowance({ ...allowance, timezone }, now);
        if (now < allowance.pingsRefillAt) assert.deepEqual(next, allowance);
        else assert.ok(next.pingsRefillAt - allowance.pingsRefillAt >= 23 * HOUR_MS);
        allowance = { ...next, pingsUsed: 15 };
      }
    },
    100,
  );
});

it('turns someone born on 29 February a year older on 1 March', () => {
  assert.equal(ageOn('2008-02-29', '2026-02-28'), 17);
  assert.equal(ageOn('2008-02-29', '2026-03-01'), 18);
  assert.equal(dateOfTurning('2008-02-29', 18), '2026-03-01');
  assert.equal(dateOfTurning('2008-02-29', 20), '2028-02-29');
});
