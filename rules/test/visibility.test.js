import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { GENDERS, INTENTS, storedIntents } from '../choices.js';
import { textLength } from '../text.js';
import { clampRadius, tierAt } from '../tiers.js';
import { matchMasks } from '../visibility.js';
import { holds } from './seeded.js';

const anyProfile = fc.record({
  gender: fc.constantFrom(...GENDERS),
  seeGenders: fc.subarray(GENDERS),
  intents: fc.subarray(INTENTS, { minLength: 1 }),
});

it('has masks that meet exactly when intents overlap and each wants to see the other', () => {
  const wants = (a, b) => a.seeGenders.length === 0 || a.seeGenders.includes(b.gender);
  holds(
    [anyProfile, anyProfile],
    (a, b) => {
      const suited = wants(a, b) && wants(b, a) && a.intents.some((intent) => b.intents.includes(intent));
      assert.equal((matchMasks(a).seeks & matchMasks(b).offers) !== 0, suited);
    },
    5000,
  );
});

it('stores "both" as dating and friends', () => {
  assert.deepEqual(storedIntents(['networking', 'both', 'dating']), INTENTS);
});

it('takes the highest unexpired tier, and clamps the radius to it', () => {
  const held = { goldUntil: 200, platinumUntil: 100 };
  assert.deepEqual(
    [99, 100, 200].map((now) => clampRadius(80, tierAt(held, now))),
    [50, 15, 5],
  );
  assert.deepEqual(
    [0.2, 2.9].map((km) => clampRadius(km, 'silver')),
    [1, 2],
  );
});

it('counts code points of the text as it will be stored', () => {
  assert.deepEqual(
    ['🎉🎉', 'Ine\u0302s', '  a   b '].map((text) => textLength(text)),
    [2, 4, 3],
  );
});
