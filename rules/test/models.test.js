import assert from 'node:assert/strict';
import { test } from 'node:test';

import { translationRoute } from '../models.js';

test('a translation goes through English unless it starts or ends there', () => {
  assert.deepEqual(translationRoute('es', 'en'), ['es-en']);
  assert.deepEqual(translationRoute('en', 'de'), ['en-de']);
  assert.deepEqual(translationRoute('es', 'de'), ['es-en', 'en-de']);
  assert.deepEqual(translationRoute('es', 'es'), []);
});
