import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { joinObstacle, planStateAt } from '../plans.js';
import { inviteCodeSchema } from '../schemas/squads.js';
import { instantOfWallClock, wallClockAt } from '../wallClock.js';

const SEEDED = { seed: 7, numRuns: 500 };
const YEAR_START = Date.parse('2027-01-01T00:00:00Z');

test('a plan can be joined exactly while it is open and still to start', () => {
  const plans = fc.record({
    cancelled: fc.boolean(),
    spotsLeft: fc.nat(2),
    startsAt: fc.constant(new Date(YEAR_START)),
  });
  const joinable = (plan, hours) => {
    const now = YEAR_START + hours * HOUR_MS;
    const state = planStateAt(plan, now);
    assert.equal(state === 'past', !plan.cancelled && hours >= 3);
    assert.equal(joinObstacle({ ...plan, state }, now) === null, state === 'open' && hours < 0);
  };
  fc.assert(fc.property(plans, fc.integer({ min: -2, max: 4 }), joinable), SEEDED);
});

test("a place's wall clock reads back as the same wall clock, and never as a later instant", () => {
  const zones = fc.constantFrom(
    'Europe/Lisbon',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Etc/GMT+12',
  );
  const roundTrip = (minute, zone) => {
    const instant = new Date(YEAR_START + minute * MINUTE_MS);
    const { date, time } = wallClockAt(instant, zone);
    const back = instantOfWallClock({ date, time }, zone);
    const shown = wallClockAt(back, zone);
    assert.deepEqual([shown.date, shown.time, back <= instant], [date, time, true]);
  };
  fc.assert(fc.property(fc.nat(525_600), zones, roundTrip), SEEDED);
});

test('an invite code ignores case, spaces and hyphens', () => {
  for (const typed of ['k7mq2x', ' K7M Q2X\n', 'k7m-q2x']) {
    assert.equal(inviteCodeSchema.parse({ inviteCode: typed }).inviteCode, 'K7MQ2X');
  }
});
