import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { instantField } from '../schemas/fields.js';
import { firstNameOf, tidyText } from '../text.js';
import { holds } from './seeded.js';

it('finds the first name in a pasted name, and keeps joiners', () => {
  for (const pasted of ['\u200b Ana Silva', '\u202aAna Silva\u202c', '\u202eAna', '\ufeffAna\u00a0Silva']) {
    assert.equal(firstNameOf(tidyText(pasted)), 'Ana');
  }
  for (const kept of ['👩‍👩‍👧 night', 'علی‌رضا']) assert.equal(tidyText(kept), kept);
});

it('leaves tidy text as it is, so the form and the server agree', () => {
  const unit = fc.constantFrom('e', '\u0301', ' ', '\r', '\n', '\u200b', '\u202e', '😀');
  holds([fc.string({ unit }), fc.boolean()], (text, multiline) => {
    const tidied = tidyText(text, { multiline });
    assert.equal(tidyText(tidied, { multiline }), tidied);
  });
});

it('takes an instant with or without seconds, but never without a zone', () => {
  const field = instantField('The end');
  for (const instant of ['2027-01-06T23:30Z', '2027-01-07T00:30+01:00', '2027-01-06T23:30:00.000123Z']) {
    assert.equal(new Date(field.parse(instant)).toISOString(), '2027-01-06T23:30:00.000Z');
  }
  for (const bad of ['2027-01-06T23:30', '2027-02-30T23:30Z', 'tonight', 7]) {
    assert.match(field.safeParse(bad).error.issues[0].message, /^The end must be/);
  }
});
