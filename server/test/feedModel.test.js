// Crowds large enough to split regions and fill rings, which would take too long to seed through the database.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { GENDERS, INTENTS } from '@tonight/rules/choices';
import { HOUR_MS } from '@tonight/rules/durations';
import { cellOf, centreOf, destination } from '@tonight/rules/grid';
import { haversineKm } from '@tonight/rules/test/seeded';
import { ageAt, canSee } from '@tonight/rules/visibility';
import * as fc from 'fast-check';

import { cardsJson } from '../feed/cards.js';
import { countsPerKm } from '../feed/counts.js';
import { People } from '../feed/model/people.js';
import { nearestFirst } from '../feed/nearestFirst.js';

const CROWD = 9000;
const EVENING = Date.parse('2027-03-10T22:00Z');
const PAST_MIDNIGHT = EVENING + 3 * HOUR_MS;
const app = { media: { linkTo: (name, now) => `${name} at ${Math.floor(now / HOUR_MS)}` } };

const between = (min, max) => fc.integer({ min, max });
const mostly = (usual, rare, weight = 4) => fc.oneof({ arbitrary: fc.constant(usual), weight }, rare);
const anyMember = fc.record({
  metres: fc.oneof(fc.constant(0), between(0, 6000), between(0, 56_000), between(0, 56_000)),
  bearing: between(0, 359),
  age: between(18, 30),
  // Some have a birthday at midnight, and some have had one today.
  birthday: mostly('06-15', fc.constantFrom('03-11', '03-10'), 2),
  gender: mostly('woman', fc.constantFrom(...GENDERS)),
  intents: mostly(INTENTS, fc.subarray(INTENTS, { minLength: 1 })),
  seeGenders: mostly([], fc.subarray(GENDERS)),
  minAge: mostly(null, between(18, 30), 2),
  hours: mostly(6, fc.constant(2)),
  visiting: mostly(null, fc.constant({ from: '2027-03-10', to: '2027-03-12' }), 20),
  hidden: fc.uniqueArray(between(1, CROWD), { maxLength: 3 }),
});

function rowOf(key, centre, { metres, bearing, age, birthday, hours, ...member }) {
  return {
    ...member,
    ...{ key, id: `id ${key}`, name: 'Sample', photoKey: `photo ${key}`, note: null, pinged: [], pingedBy: [] },
    ...{ birthDate: `${2026 - age}-${birthday}`, timezone: 'UTC', night: '2027-03-10' },
    maxAge: member.minAge && member.minAge + 1,
    cell: cellOf(destination(centre, metres / 1000, bearing)),
    visibleUntil: EVENING + hours * HOUR_MS,
  };
}

function everyCard({ atlas }, viewer, now) {
  const cards = [];
  let after = null;
  do {
    const { found, next } = nearestFirst(atlas, viewer, { radiusKm: 50, after, count: 250, now });
    cards.push(...JSON.parse(cardsJson(app, viewer, found, now)));
    after = next;
  } while (after);
  return cards;
}

/** Holds the pages and the counts of some viewers to a look at everyone, and gives the counts. */
function checkAt(people, now) {
  const everyone = Array.from({ length: CROWD }, (_, index) => people.withKey(index + 1)).filter(Boolean);
  return everyone.slice(0, 16).flatMap((viewer) => {
    const kmTo = ({ spot }) => haversineKm(centreOf(viewer.spot.cell), centreOf(spot.cell));
    const visible = everyone.filter((other) => canSee(viewer, other, now) && kmTo(other) <= 50);

    const cards = everyCard(people, viewer, now);
    assert.deepEqual(cards.map(({ id }) => id).sort(), visible.map(({ id }) => id).sort());
    let lastKm = 0;
    for (const { id, age, photoUrl, visiting } of cards) {
      const other = people.withId(id);
      assert.equal(age, ageAt(other, now));
      assert.equal(photoUrl, app.media.linkTo(`${other.photoKey}.webp`, now));
      assert.deepEqual(visiting, other.visiting);
      assert.ok(lastKm ** 2 <= kmTo(other) ** 2 + 2e-6);
      lastKm = kmTo(other);
    }

    const perKm = new Array(50).fill(0);
    for (const other of visible) perKm[Math.max(1, Math.ceil(kmTo(other))) - 1]++;
    const capped = perKm.map((count) => Math.min(99, count));
    assert.deepEqual(countsPerKm(people.census, viewer, { radiusKm: 50, now }), capped);
    return capped;
  });
}

describe('the read model with a crowd in it', () => {
  for (const [seed, centre] of [
    { lat: 51.5, lon: -0.1 },
    { lat: -89.9, lon: 180 },
  ].entries()) {
    it(`agrees with a look at everyone as people come, move and go, at latitude ${centre.lat}`, () => {
      const people = new People();
      const drawn = fc.sample(fc.noBias(anyMember), { seed, numRuns: CROWD * 1.5 });
      const put = (key, member) => people.apply(`id ${key}`, member && rowOf(key, centre, member), EVENING);

      for (let key = 1; key <= CROWD; key++) put(key, drawn[key - 1]);
      const counts = checkAt(people, EVENING);
      assert.ok(counts.includes(99) && counts.some((count) => count > 0 && count < 99));

      for (let key = 2; key <= CROWD; key += 2) put(key, key % 6 ? drawn[CROWD + key / 2 - 1] : null);
      checkAt(people, EVENING);
      checkAt(people, PAST_MIDNIGHT);

      people.expire(EVENING + 6 * HOUR_MS, Infinity);
      assert.equal(people.size, 0);
      put(1, drawn[0]);
      const alone = people.withKey(1);
      assert.equal(people.atlas.regionOf(alone).parent, null);
      assert.equal(people.census.regionsAround({ spot: alone.spot, seeks: -1 }, 50).length, 1);
    });
  }
});
