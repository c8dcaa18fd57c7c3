import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { GENDERS, INTENTS } from '@tonight/rules/choices';
import { destination, roughPosition } from '@tonight/rules/grid';
import { anyPoint, haversineKm } from '@tonight/rules/test/seeded';
import * as fc from 'fast-check';

import { allPages } from './support/feed.js';
import { seedMembers } from './support/seed.js';
import { serverForFile } from './support/server.js';

const CROWD = 160;
const MAX_RADIUS = { silver: 5, gold: 15, platinum: 50 };
const mostly = (usual, rare, weight = 6) => fc.oneof({ arbitrary: fc.constant(usual), weight }, rare);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));

const anyMember = fc.record({
  metres: fc.oneof(between(0, 900), between(0, 6000), between(0, 56_000)),
  bearing: between(0, 359),
  state: mostly('on', fc.constantFrom('off', 'expired', 'visiting', 'suspended', 'deleted'), 4),
  tier: fc.constantFrom('silver', 'gold', 'platinum'),
  age: between(18, 50),
  gender: fc.constantFrom(...GENDERS),
  intents: mostly(INTENTS, fc.subarray(INTENTS, { minLength: 1 }), 1),
  seeGenders: mostly([], fc.subarray(GENDERS), 2),
  seeAges: mostly(
    null,
    fc.tuple(between(18, 35), between(0, 20)).map(([min, span]) => ({ min, max: min + span })),
  ),
  radiusKm: mostly(50, between(1, 60), 1),
  // Members to block, by index; the first few members are the viewers.
  blocks: mostly([], fc.uniqueArray(between(0, 20), { maxLength: 3 }), 2),
});
const anyWorld = fc.tuple(anyPoint, fc.array(anyMember, { minLength: CROWD, maxLength: CROWD }));
const AWKWARD_CENTRES = [
  { lat: 90, lon: 0 },
  { lat: -89.9, lon: 77 },
  { lat: -16.8, lon: 180 },
  { lat: 0, lon: 0 },
];

/** The rules, read plainly: everyone the viewer may see, with their distance. */
function expectedFor(viewer, members) {
  const isOn = ({ state, tier }) => state === 'on' || (state === 'visiting' && tier !== 'silver');
  const accepts = (a, b) =>
    (a.seeGenders.length === 0 || a.seeGenders.includes(b.gender)) &&
    (!a.seeAges || (b.age >= a.seeAges.min && b.age <= a.seeAges.max)) &&
    !a.blocks.includes(b.index);
  if (!isOn(viewer)) return null;
  return members
    .filter((other) => other !== viewer && isOn(other) && accepts(viewer, other) && accepts(other, viewer))
    .filter((other) => other.intents.some((intent) => viewer.intents.includes(intent)))
    .map((other) => ({ ...other, km: haversineKm(roughPosition(viewer.place), roughPosition(other.place)) }));
}

describe('the paged feed, anywhere on Earth', () => {
  const server = serverForFile();

  async function populate(centre, drawn) {
    const { db } = server.app();
    const now = server.clock.now();
    await db.deleteFrom('users').execute();
    const members = drawn.map((member, index) => {
      const place = destination(centre, member.metres / 1000, member.bearing);
      const whereabouts = {
        off: {},
        visiting: { at: { lat: 12, lon: 34 }, tripTo: place },
        expired: { at: place, endsAt: now },
      };
      return {
        ...member,
        index,
        place,
        birthDate: `${2026 - member.age}-06-15`,
        ...(whereabouts[member.state] ?? { at: place }),
      };
    });
    (await seedMembers(server, members)).forEach((client, index) =>
      Object.assign(members[index], { client, id: client.id }),
    );

    for (const { id, state, blocks, index } of members) {
      if (state === 'suspended' || state === 'deleted')
        await db.updateTable('users').set(`${state}At`, now).where('id', '=', id).execute();
      const rows = blocks
        .filter((other) => other !== index)
        .map((other) => ({ blockerId: id, blockedId: members[other].id, createdAt: now }));
      if (rows.length) await db.insertInto('blocks').values(rows).execute();
    }
    return members;
  }

  async function checkViewer(viewer, members) {
    const visible = expectedFor(viewer, members);
    if (!visible) return assert.ok([401, 403, 409].includes((await viewer.client.get('/feed')).status));

    const radiusKm = Math.min(viewer.radiusKm, MAX_RADIUS[viewer.tier]);
    const expected = new Map(visible.filter(({ km }) => km <= radiusKm).map((other) => [other.id, other]));
    const cards = await allPages(viewer.client, viewer.radiusKm);
    assert.deepEqual(cards.map(({ id }) => id).sort(), [...expected.keys()].sort());

    cards.forEach((card, position) => {
      const { km, state, age } = expected.get(card.id);
      assert.equal(card.distanceKm, state === 'visiting' ? null : Math.max(0.5, Math.round(km * 2) / 2));
      assert.equal(card.age, age);
      const previous = expected.get(cards[position - 1]?.id);
      // Squared distances within a square metre of each other count as a tie.
      if (previous) assert.ok(previous.km ** 2 <= km ** 2 + 2e-6);
      if (previous?.km === km && previous.state === 'visiting') assert.equal(state, 'visiting');
    });

    const perKm = Array.from({ length: MAX_RADIUS[viewer.tier] }, (_, ring) =>
      Math.min(99, visible.filter(({ km }) => Math.max(1, Math.ceil(km)) === ring + 1).length),
    );
    assert.deepEqual(await viewer.client.ok.get('/feed/counts'), { perKm });
    return cards.length;
  }

  it('equals a brute-force reading of the rules', async () => {
    let longest = 0;
    const worlds = fc.sample(fc.noBias(anyWorld), { seed: 2027, numRuns: 14 });
    for (const [number, [centre, drawn]] of worlds.entries()) {
      const members = await populate(AWKWARD_CENTRES[number] ?? centre, drawn);
      for (const viewer of members.slice(0, 20)) longest = Math.max(longest, (await checkViewer(viewer, members)) ?? 0);
    }
    assert.ok(longest > 60, 'some feeds run to a third page');
  });
});
